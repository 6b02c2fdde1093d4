/** @import { Work } from '../http/write.js' */
import { isRestrictedField } from '../../domain/cases/case-fields.js';
import { overRefusal } from '../../domain/tasks/task-steps.js';
import { conflict, refuse, refuseIf } from '../http/refusal.js';
import { refuseIfChanged } from '../http/seen.js';
import { lockVisibleTasks } from './lock.js';
import { saveOfficeEvents } from './save-events.js';

/**
 * It raises no version, so the changes that wait on the agent's phone still apply.
 * @param {Work} work
 * @param {string} id
 * @param {{ instructions?: string | null, version?: number, seen?: object }} change
 */
export async function changeInstructions(work, id, { version, seen, ...change }) {
  const [task] = await lockVisibleTasks(work, [id]);
  if (isRestrictedField(work.actor, 'instructions')) throw refuse('not_allowed');
  refuseIf(overRefusal(task));
  if (version && version !== task.version) throw conflict();
  refuseIfChanged(task, seen);
  const instructions = change.instructions || null;
  if (instructions === task.instructions) return;
  await work.db
    .updateTable('tasks')
    .set({ instructions, updatedAt: work.now })
    .where('id', '=', id)
    .execute();
  await saveOfficeEvents(work, [{ task, facts: { kind: 'instructions_changed' } }]);
}
