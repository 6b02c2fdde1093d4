/** @import { TaskView } from '../../data/outbox/task-view.js' */
import { mdiDirections, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { positionOf } from '../../../domain/tasks/check-in.js';
import { isFinished, isOpen } from '../../../domain/tasks/task-filter.js';
import { AddressChip } from '../../components/cases/AddressChip';
import { Restricted } from '../../components/text/Restricted';
import { DetailRow, Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { StatusChip, TaskStatusChip } from '../../components/text/StatusChip';
import { TaskMarks } from '../../components/TaskSummary';
import { limitedGrowth, space, useAppTheme } from '../../components/theme/theme';
import { Muted } from '../../components/text/Muted';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { optionalFacts } from '../CaseDetail/OptionalFacts';
import { useOpenMap } from './useOpenMap';

/** @param {{ address: TaskView['address'], needsCheckIn: boolean }} props */
function AddressRow({ address, needsCheckIn }) {
  const t = useT();
  const { colors } = useAppTheme();
  const openMap = useOpenMap();
  // A search for the house number lands nearer than the middle of its street.
  const door = address.approximate ? null : positionOf(address);
  return (
    <DetailRow
      label={t('tasks.address')}
      role="link"
      accessibilityLabel={t('tasks.detail.openMap', { address: address.text })}
      onPress={() => openMap(address.text, door)}
      trailing={<Icon source={mdiDirections} size={28} color={colors.primary} />}
    >
      <Text variant="bodyLarge">{address.text}</Text>
      <View style={styles.chips}>
        {needsCheckIn && <StatusChip tone="neutral" label={t('tasks.form.requiresLocation')} />}
        {(!address.verified || address.approximate) && <AddressChip address={address} />}
      </View>
    </DetailRow>
  );
}

/** @param {{ text: string | null, onEdit?: () => void }} props */
function InstructionsRow({ text, onEdit }) {
  const t = useT();
  const { colors } = useAppTheme();
  if (!text) return <Row icon={mdiPlus} title={t('door.instructions.add')} onPress={onEdit} />;
  const editing = onEdit && {
    accessibilityLabel: `${t('door.instructions.edit')}: ${text}`,
    trailing: <Icon source={mdiPencilOutline} size={22} color={colors.primary} />,
    onPress: onEdit,
  };
  return (
    <DetailRow label={t('door.instructions.label')} highlighted {...editing}>
      {text}
    </DetailRow>
  );
}

/** @param {{ balance: string | null }} props */
function BalanceRow({ balance }) {
  const t = useT();
  const format = useFormat();
  return (
    <DetailRow label={t('door.leftToPay')}>
      {balance === null ? (
        <Restricted />
      ) : (
        <Text variant="titleMedium" selectable>
          {Number(balance) > 0 ? format.amount(balance) : t('door.nothingToPay')}
        </Text>
      )}
    </DetailRow>
  );
}

/** @param {{ task: TaskView, onEditInstructions?: () => void }} props */
export function TaskFacts({ task, onEditInstructions }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const half = { flexGrow: 1, flexBasis: 170 * useWindowDimensions().fontScale };
  return (
    <Section>
      <Row>
        <View style={[styles.chips, styles.status]} testID="task-status">
          <TaskStatusChip status={task.status} />
          <TaskMarks task={task} />
          {task.returnOn && isOpen(task) && (
            <StatusChip
              tone="info"
              label={t('door.returnOn', { day: format.date(task.returnOn) })}
            />
          )}
        </View>
        <Muted variant="bodySmall">{t('tasks.debtor')}</Muted>
        {task.debtorName === null ? (
          <Restricted />
        ) : (
          <Text variant="headlineSmall" selectable {...limitedGrowth}>
            {task.debtorName}
          </Text>
        )}
      </Row>
      <AddressRow
        address={task.address}
        needsCheckIn={task.requiresLocation && !isFinished(task.status)}
      />
      {(task.instructions || onEditInstructions) && (
        <InstructionsRow text={task.instructions} onEdit={onEditInstructions} />
      )}
      {optionalFacts(task)}
      {/* A task that 1.1.0 stored has no balance until it is fetched again. */}
      {task.balance !== undefined && <BalanceRow balance={task.balance} />}
      <View style={styles.pair}>
        <View style={half}>
          <DetailRow label={t('tasks.due')}>{format.due(task.dueAt)}</DetailRow>
        </View>
        <View style={half}>
          <DetailRow label={t('tasks.assignee')}>{format.person(task.assignee)}</DetailRow>
        </View>
      </View>
      <View style={styles.pair}>
        <View style={half}>
          <DetailRow label={t('tasks.creditor')}>{task.creditorName ?? <Restricted />}</DetailRow>
        </View>
        <View style={half}>
          <DetailRow
            label={t('tasks.case')}
            onPress={() => navigation.navigate('CaseDetail', { id: task.caseId }, { pop: true })}
          >
            {task.caseReference}
          </DetailRow>
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  status: { marginVertical: space.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap' },
});
