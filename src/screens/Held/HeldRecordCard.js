/** @import { HeldRecord } from '../../../domain/held/held-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isWithAgent, mayVoidPayment } from '../../../domain/finance/payment-rules.js';
import { HELD_KINDS } from '../../../domain/held/held-schemas.js';
import { FileGrid } from '../../components/attachments/FileGrid';
import { ActionButton } from '../../components/controls/ActionButton';
import { PaymentLine } from '../../components/finance/PaymentSummary';
import { DetailRow, Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Muted } from '../../components/text/Muted';
import { Restricted } from '../../components/text/Restricted';
import { space } from '../../components/theme/theme';
import { useActor } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { useAttachmentTile } from '../attachments/useAttachmentTile';

/** @param {{ entry: HeldRecord['entries'][number] }} props */
function HeldEntry({ entry }) {
  const t = useT();
  const format = useFormat();
  const { kind, status, outcome, recipientName, recipientCapacity, note } = entry;
  const recipient = [recipientName, recipientCapacity].filter(Boolean).join(', ');
  const draftedOutcome = kind === 'draft' && outcome && t(`tasks.outcome.${outcome}`);
  const amountTyped = entry.amountTyped && t('payments.typed', { amount: entry.amountTyped });
  const typed = [draftedOutcome, recipient, amountTyped, note].filter(Boolean).join('\n');
  const time = [
    format.dateTime(entry.at),
    entry.timeUnconfirmed && t('tasks.event.timeUnconfirmed'),
  ];
  return (
    <Row>
      <Text variant="titleSmall">
        {t(HELD_KINDS.includes(kind) ? `offline.kind.${kind}` : 'phones.unknownEntry', {
          status: status && t(`common.taskStatus.${status}`),
          outcome: outcome && t(`tasks.outcome.${outcome}`),
        })}
      </Text>
      <Muted>{time.filter(Boolean).join(' · ')}</Muted>
      {entry.payment && <PaymentLine payment={entry.payment} numbered />}
      {typed ? (
        <Text variant="bodyLarge" selectable>
          {typed}
        </Text>
      ) : null}
      {entry.restricted && <Restricted />}
    </Row>
  );
}

/** @param {{ record: HeldRecord, onFile: () => void, onDismiss: () => void }} props */
export function HeldRecordCard({ record, onFile, onDismiss }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const tileOf = useAttachmentTile();
  const actor = useActor();
  const { status, taskId, user } = record;
  const withAgent = record.entries.some(({ payment }) => payment && isWithAgent(payment));
  const [photos, others] = partition(record.entries, ({ name }) => name !== null);
  const tiles = photos.map(({ id, name, at }) =>
    tileOf({ id, name: name ?? '', mime: 'image/jpeg', uploadedBy: user, createdAt: at }),
  );

  return (
    <Section title={`${record.caseReference} · ${t(`common.taskType.${record.taskType}`)}`}>
      <Row title={format.person(user)} description={t(`held.cause.${record.cause}`)} />
      {others.map((entry) => (
        <HeldEntry key={entry.id} entry={entry} />
      ))}
      {tiles.length > 0 && (
        <Row>
          <FileGrid tiles={tiles} />
        </Row>
      )}
      {status === 'dismissed' && (
        <DetailRow label={t('common.reason')}>{record.reason ?? <Restricted />}</DetailRow>
      )}
      {status === 'filed' && taskId && (
        <Row
          title={t('offline.openTask')}
          onPress={() => navigation.navigate('TaskDetail', { id: taskId })}
        />
      )}
      {status === 'held' && (
        <View style={styles.actions}>
          {mayVoidPayment(actor, { agentId: user.id, withAgent }) && (
            <ActionButton label={t('held.dismiss')} onPress={onDismiss} />
          )}
          <ActionButton mode="contained" label={t('held.file')} onPress={onFile} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
  },
});
