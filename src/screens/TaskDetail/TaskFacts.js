/** @import { TaskView } from '../../data/core/task-view.js' */
import { mdiDirections } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { positionOf } from '../../../domain/check-in.js';
import { isFinished } from '../../../domain/task-filter.js';
import { AddressChip } from '../../components/cases/AddressChip';
import { Muted } from '../../components/Muted';
import { Restricted } from '../../components/Restricted';
import { DetailRow, Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { StatusChip, TaskStatusChip } from '../../components/StatusChip';
import { TaskMarks } from '../../components/TaskSummary';
import { space, useAppTheme } from '../../components/theme/theme';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { useOpenMap } from './useOpenMap';

/** @param {{ address: TaskView['address'], needsCheckIn: boolean }} props */
function PlainAddressRow({ address, needsCheckIn }) {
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

const AddressRow = memo(PlainAddressRow);

/** @param {{ task: TaskView }} props */
function PlainTaskFacts({ task }) {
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
        </View>
        <Muted variant="bodySmall">{t('tasks.debtor')}</Muted>
        {task.debtorName === null ? (
          <Restricted />
        ) : (
          <Text variant="headlineSmall" selectable>
            {task.debtorName}
          </Text>
        )}
      </Row>
      <AddressRow
        address={task.address}
        needsCheckIn={task.requiresLocation && !isFinished(task.status)}
      />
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

export const TaskFacts = memo(PlainTaskFacts);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  status: { marginVertical: space.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap' },
});
