/** @import { Stop } from '../../../domain/rounds/round.js' */
import { mdiCheck, mdiClockOutline } from '@mdi/js';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isDone } from '../../../domain/rounds/round.js';
import { progressText } from '../../components/cases/progress';
import { TaskMarks } from '../../components/TaskSummary';
import { Muted } from '../../components/text/Muted';
import { StatusChip, TaskStatusChip } from '../../components/text/StatusChip';
import { limitedGrowth, space, useAppTheme } from '../../components/theme/theme';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * One line of the round: the door's number and address, then its tasks.
 * @param {{ stop: Stop, number: number, isNext: boolean, day: string }} props
 */
export function DoorSummary({ stop, number, isNext, day }) {
  const t = useT();
  const format = useFormat();
  const { colors } = useAppTheme();
  const { tasks, left, time, position } = stop;
  const isReturn = left.some(({ returnOn }) => returnOn && returnOn <= day);
  const disc = { borderColor: isNext ? colors.brass : colors.outlineVariant };
  return (
    <View style={styles.door}>
      <View style={[styles.disc, disc]}>
        <Text variant="labelLarge" {...limitedGrowth}>
          {number}
        </Text>
      </View>
      <View style={styles.body}>
        <Text variant="titleMedium" style={isDone(stop) && { color: colors.onSurfaceVariant }}>
          {tasks[0].address.text}
        </Text>
        {tasks.map(({ id, type, caseReference, debtorName, progress }) => (
          <Fragment key={id}>
            <Muted>
              {[t(`common.taskType.${type}`), caseReference, debtorName]
                .filter(Boolean)
                .join(' · ')}
            </Muted>
            {progress.lastOutcome && (
              <Text variant="bodyMedium">{progressText(progress, { t, format })}</Text>
            )}
          </Fragment>
        ))}
        <View style={styles.chips}>
          {isNext && <StatusChip tone="info" label={t('round.next')} />}
          {isDone(stop) && (
            <StatusChip tone="success" icon={mdiCheck} label={t('round.doorDone')} />
          )}
          {time !== null && (
            <StatusChip tone="neutral" icon={mdiClockOutline} label={format.time(time)} />
          )}
          {isReturn && <StatusChip tone="neutral" label={t('round.returning')} />}
          {!position && <StatusChip tone="warning" label={t('round.noPosition')} />}
          {left.some(({ status }) => status === 'blocked') && <TaskStatusChip status="blocked" />}
          <TaskMarks task={left[0] ?? tasks[0]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  door: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: space.xs,
    borderRadius: 16,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1, gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
