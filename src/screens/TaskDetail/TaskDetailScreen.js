/** @import { Entry } from '../../data/outbox/outbox-entry.js' */
import { mdiEyeOffOutline } from '@mdi/js';
import partition from 'lodash/partition.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRestrictedField } from '../../../domain/cases/case-fields.js';
import { isStuckAtCheckIn, mayDirect } from '../../../domain/tasks/task-steps.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { AfterFirstPaint } from '../../components/layout/AfterFirstPaint';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, QueryState } from '../../components/layout/States';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useActor } from '../../data/session/actor';
import { isFailure } from '../../data/http/failure';
import { useTask } from '../../data/queries/tasks';
import { useT } from '../../i18n/translate';
import { useReportAction } from '../documents/documentActions';
import { WithdrawnNotice } from '../Plan/WithdrawnNotice';
import { useOpenTab } from '../useOpenTab';
import { CaseDocuments } from './CaseDocuments';
import { CaseVisits } from './CaseVisits';
import { TaskFacts } from './TaskFacts';
import { CheckInNotice, DraftNotices, RefusedNotice } from './TaskNotices';
import { Timeline } from './Timeline';
import { useTaskActions } from './useTaskActions';
import { Remedies } from './Remedies';

/** @param {{ route: { params: { id: string } } }} props */
export function TaskDetailScreen({ route }) {
  const t = useT();
  const openTab = useOpenTab();
  const actor = useActor();
  const isWide = useIsWide();
  const query = useTask(route.params.id);
  const task = query.data;
  // Stays in the masthead if the task is reassigned while it is open.
  const [reference, setReference] = useState(task?.caseReference);
  if (task && task.caseReference !== reference) setReference(task.caseReference);
  const { next, others, addNote, take, continueNote, problem, needsCheckIn, dialog } =
    useTaskActions(task);
  const report = useReportAction(task);
  const buttons = report ? [...others, report] : others;

  // A refused status change answers a tap, so it stands by the buttons, where it cannot scroll away.
  const [refusedChanges, refusedRecords] = partition(query.refused, { kind: 'status' });
  /** @param {Entry} entry */
  const refusal = (entry) => (
    <RefusedNotice
      key={entry.key}
      entry={entry}
      needsCheckIn={needsCheckIn}
      onDismiss={() => query.dismiss(entry.key)}
    />
  );

  const remedyList = task?.requiresLocation && mayDirect(task, actor) && (
    <Remedies onChoose={(remedy) => take(remedy, task)} />
  );
  const editInstructions =
    task && mayDirect(task, actor) && !isRestrictedField(actor, 'instructions')
      ? () => take('instructions', task)
      : undefined;
  const remediesFirst = isWide || (task && isStuckAtCheckIn(task));

  const gone = isFailure(query.error, 'not_found', 'refused') && (
    <EmptyState
      icon={mdiEyeOffOutline}
      title={t('tasks.detail.gone')}
      body={t('tasks.detail.goneHint')}
      action={{
        label: t('tasks.detail.backToTasks'),
        onPress: () => openTab('Tasks'),
      }}
    />
  );

  return (
    <Screen
      wide
      title={t(task ? `common.taskType.${task.type}` : 'tasks.task')}
      subtitle={reference}
      stage={[task?.status, next[0]?.label].join()}
      onRefresh={query.refetch}
      mainAction={next[0]}
      secondaryAction={next[1]}
      footer={problem ?? refusedChanges.map(refusal).at(0)}
    >
      {refusedRecords.map(refusal)}
      {!dialog && !query.isPending && (
        <DraftNotices taskId={route.params.id} onContinueNote={continueNote} />
      )}
      {gone || (
        <QueryState query={query}>
          {(shown) => (
            <View style={[styles.stack, isWide && styles.columns]}>
              <View style={[styles.stack, isWide && styles.column]}>
                <WithdrawnNotice task={shown} />
                <CheckInNotice task={shown} />
                <TaskFacts task={shown} onEditInstructions={editInstructions} />
                <AfterFirstPaint>
                  <CaseDocuments task={shown} />
                  <CaseVisits task={shown} />
                  {buttons.length > 0 && (
                    <View style={styles.actions}>
                      {buttons.map((action) => (
                        <ActionButton
                          key={action.label}
                          mode="outlined"
                          compact
                          style={styles.action}
                          {...action}
                        />
                      ))}
                    </View>
                  )}
                  {remediesFirst && remedyList}
                </AfterFirstPaint>
              </View>
              <View style={isWide && styles.column}>
                <AfterFirstPaint>
                  <Timeline task={shown} waitingPhotos={query.photos} action={addNote} />
                </AfterFirstPaint>
              </View>
              {!remediesFirst && <AfterFirstPaint>{remedyList}</AfterFirstPaint>}
            </View>
          )}
        </QueryState>
      )}
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  columns: { flexDirection: 'row', gap: space.xl },
  column: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
