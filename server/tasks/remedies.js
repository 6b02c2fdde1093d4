// A manager's two remedies for a check-in that cannot pass. Neither raises the task's version, so
// the changes that wait on the agent's phone still apply.
/** @import { Point } from '../../domain/tasks/check-in.js' */
/** @import { Work } from '../http/write.js' */
import { isFinished } from '../../domain/tasks/task-filter.js';
import { overRefusal } from '../../domain/tasks/task-steps.js';
import { audit } from '../audit/record.js';
import { moveAddress } from '../cases/addresses.js';
import { markPositionCorrected } from '../cases/history.js';
import { refuseIf } from '../http/refusal.js';
import { refuseIfChanged } from '../http/seen.js';
import { announceCases } from '../notifications/announce.js';
import { lockVisibleTasks } from './lock.js';
import { readTasksUnchecked } from './read.js';
import { saveOfficeEvents } from './save-events.js';

/** @type {(work: Work, id: string, correction: Point & { reason: string, seen?: object }) => Promise<void>} */
export async function correctPosition(work, id, { reason, seen, ...point }) {
  const { db, actor } = work;
  const [task] = await lockVisibleTasks(work, [id]);
  refuseIf(overRefusal(task));
  refuseIfChanged(task.address, seen);
  const { caseId, caseReference: reference } = task;
  await moveAddress(work, caseId, {
    ...point,
    text: task.address.text,
    verified: true,
    approximate: false,
  });
  await markPositionCorrected(work, caseId, reason);
  await announceCases(work, 'changed', [{ id: caseId, reference }]);

  const onCase = await readTasksUnchecked(db, actor, 't.caseId', [caseId]);
  await saveOfficeEvents(
    work,
    onCase
      .filter(({ status }) => !isFinished(status))
      .map((moved) => ({
        task: moved,
        facts: { kind: 'position_corrected', note: reason },
      })),
  );
  await audit(work, 'task.position_corrected', {
    targetId: id,
    details: { reference },
    note: reason,
  });
}

/** @type {(work: Work, id: string, input: { reason: string }) => Promise<void>} */
export async function liftLocation(work, id, { reason }) {
  const [task] = await lockVisibleTasks(work, [id]);
  refuseIf(overRefusal(task));
  if (!task.requiresLocation) return;
  await work.db
    .updateTable('tasks')
    .set({ requiresLocation: 0, updatedAt: work.now })
    .where('id', '=', id)
    .execute();
  await saveOfficeEvents(work, [{ task, facts: { kind: 'location_lifted', note: reason } }]);
  const details = { reference: task.caseReference };
  await audit(work, 'task.location_lifted', { targetId: id, details, note: reason });
}
