/** @import { Entry, KeptPhoto } from '../../data/outbox/outbox-entry.js' */
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { PDF } from '../../../domain/cases/attachment-schemas.js';
import { PaymentLine } from '../../components/finance/PaymentSummary';
import { Muted } from '../../components/text/Muted';
import { radius, space } from '../../components/theme/theme';
import { kindOf } from '../../data/outbox/kinds.js';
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
  const { status, outcome, payment, typed: lines = [] } = kindOf(entry).summary(entry);
  const typed = lines.filter(Boolean).join('\n');
  const subject = entry.task
    ? [t(`common.taskType.${entry.task.type}`), entry.task.caseReference]
    : [entry.body.reference];
  return (
    <>
      <Text variant="titleMedium">
        {t(`offline.kind.${entry.kind}`, {
          status: status && t(`common.taskStatus.${status}`),
          outcome: outcome && t(`tasks.outcome.${outcome}`),
          name: 'photo' in entry ? entry.photo.name : null,
        })}
      </Text>
      <Muted>{[...subject, format.due(recordedAt(entry))].filter(Boolean).join(' · ')}</Muted>
      {payment && <PaymentLine payment={payment} numbered />}
      {typed ? (
        <Text variant="bodyLarge" selectable={Boolean(entry.refusal)}>
          {typed}
        </Text>
      ) : null}
      {'photo' in entry && entry.photo.mimeType !== PDF && <Thumbnail photo={entry.photo} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 120, height: 90, marginTop: space.xs, borderRadius: radius.control },
});
