/** @import { Entry, KeptPhoto } from '../../data/outbox/outbox-entry.js' */
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Muted } from '../../components/text/Muted';
import { radius, space } from '../../components/theme/theme';
import { recordedAt } from '../../data/outbox/outbox-entry.js';
import { usePhotoUri } from '../../data/outbox/photos';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{photo: KeptPhoto}} props */
function Thumbnail({ photo }) {
  const t = useT();
  const uri = usePhotoUri(photo);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      accessibilityLabel={t('offline.kind.photo')}
      style={styles.photo}
    />
  );
}

/**
 * What was recorded, on which task and when, with everything that the person typed.
 * @param {{entry: Entry}} props
 */
export function EntrySummary({ entry }) {
  const t = useT();
  const format = useFormat();
  const { task, body } = entry;
  const status = entry.kind === 'status' ? t(`common.taskStatus.${entry.body.status}`) : null;
  const outcome = entry.kind === 'visit' ? t(`tasks.outcome.${entry.body.outcome}`) : null;
  const recipient =
    entry.kind === 'visit' && entry.body.outcome === 'handed_to_other'
      ? `${entry.body.recipientName}, ${entry.body.recipientCapacity}`
      : null;
  const typed = [recipient, 'note' in body && body.note].filter(Boolean).join('\n');
  return (
    <>
      <Text variant="titleMedium">{t(`offline.kind.${entry.kind}`, { status, outcome })}</Text>
      <Muted>
        {t(`common.taskType.${task.type}`)} · {task.caseReference} · {format.due(recordedAt(entry))}
      </Muted>
      {typed ? (
        <Text variant="bodyLarge" selectable={Boolean(entry.refusal)}>
          {typed}
        </Text>
      ) : null}
      {entry.kind === 'photo' && <Thumbnail photo={entry.photo} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 120, height: 90, marginTop: space.xs, borderRadius: radius.control },
});
