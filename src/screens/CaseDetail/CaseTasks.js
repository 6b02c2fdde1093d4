/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { VisitOutcomes } from '../../components/cases/VisitOutcomes';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { TaskSummary } from '../../components/TaskSummary';
import { space } from '../../components/theme/theme';
import { TaskEventView } from '../../components/timeline/TaskEventView';
import { useCan } from '../../data/session/actor';
import { useLocalChanges } from '../../data/queries/tasks';
import { useT } from '../../i18n/translate';
import { VisitPhotos } from '../attachments/VisitPhotos';

/** @param {{ theCase: CaseDetail }} props */
export function CaseTasks({ theCase: { tasks, hasHiddenTasks, latestVisits = [], shortened } }) {
  const t = useT();
  const navigation = useNavigation();
  const isManager = useCan('task.assign');
  const withLocalChanges = useLocalChanges();

  // A case that this device knows only from its row in a list may well have tasks.
  if (shortened && tasks.length === 0 && !hasHiddenTasks) return null;
  return (
    <>
      <Section title={t('cases.tasks')}>
        {tasks.length === 0 && (
          <Row description={t(hasHiddenTasks ? 'cases.tasksOfOthers' : 'cases.noTask')} />
        )}
        {tasks.map(({ visits, ...task }) => (
          <View key={task.id}>
            <Row
              testID="case-task"
              trailing={null}
              onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
            >
              <TaskSummary task={{ ...withLocalChanges(task), debtorName: null }} showAssignee />
            </Row>
            {visits.map((visit) => (
              <View key={visit.id} style={styles.visit}>
                <TaskEventView event={visit} showsClockMark={isManager}>
                  <VisitPhotos taskId={task.id} visitId={visit.id} />
                </TaskEventView>
              </View>
            ))}
          </View>
        ))}
      </Section>
      {hasHiddenTasks && <VisitOutcomes visits={latestVisits} />}
    </>
  );
}

const styles = StyleSheet.create({
  visit: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
