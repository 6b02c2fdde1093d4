import { mdiEyeOffOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { mayDirect } from '../../../domain/task-steps.js';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { EmptyState, QueryState } from '../../components/States';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useActor } from '../../data/actor';
import { isFailure } from '../../data/failure';
import { useTask } from '../../data/tasks';
import { useT } from '../../i18n/translate';
import { TaskFacts } from './TaskFacts';
import { CheckInNotice, DraftNotice, RefusedNotice } from './TaskNotices';
import { Timeline } from './Timeline';
import { useTaskActions } from './useTaskActions';
import { WaysOut } from './WaysOut';

/** @param {{ route: { params: { id: string } } }} props */
export function TaskDetailScreen({ route }) {
  const t = useT();
  const navigation = useNavigation();
  const actor = useActor();
  const isWide = useIsWide();
  const query = useTask(route.params.id);
  const task = query.data;
  const { next, others, addNote, problem, dialog } = useTaskActions(task);

  const gone = isFailure(query.error, 'not_found', 'refused') && (
    <EmptyState
      icon={mdiEyeOffOutline}
      title={t('tasks.detail.gone')}
      body={t('tasks.detail.goneHint')}
      action={{
        label: t('tasks.detail.backToTasks'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true }),
      }}
    />
  );

  return (
    <Screen
      wide
      title={t(task ? `common.taskType.${task.type}` : 'tasks.task')}
      subtitle={task?.caseReference}
      onRefresh={query.refetch}
      mainAction={next[0]}
      secondaryAction={next[1]}
      footer={problem}
    >
      {query.refused.map((entry) => (
        <RefusedNotice key={entry.key} entry={entry} onDismiss={() => query.dismiss(entry.key)} />
      ))}
      {gone || (
        <QueryState query={query}>
          {(shown) => (
            <View style={[styles.stack, isWide && styles.columns]}>
              <View style={[styles.stack, isWide && styles.column]}>
                <DraftNotice taskId={shown.id} />
                <CheckInNotice task={shown} />
                <TaskFacts task={shown} />
                {others.length > 0 && (
                  <View style={styles.actions}>
                    {others.map((action) => (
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
                {shown.requiresLocation && mayDirect(shown, actor) && <WaysOut task={shown} />}
              </View>
              <View style={isWide && styles.column}>
                <Timeline task={shown} waitingPhotos={query.photos} action={addNote} />
              </View>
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
