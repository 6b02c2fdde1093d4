/** @import { TaskView } from '../../data/outbox/task-view.js' */
import unionBy from 'lodash/unionBy.js';
import { VisitOutcomes } from '../../components/cases/VisitOutcomes';
import { useCase } from '../../data/queries/cases';

/**
 * The visits on the task's case, whoever made them, with the task's own that are not sent yet.
 * @param {{ task: TaskView }} props
 */
export function CaseVisits({ task }) {
  const onCase = useCase(task.caseId).data?.latestVisits;
  const own = task.events.flatMap(({ id, at, visit }) =>
    visit ? { id, at, outcome: visit.outcome } : [],
  );
  return <VisitOutcomes visits={unionBy(own, onCase, 'id')} />;
}
