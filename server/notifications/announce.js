/** @import { TaskEvent } from '../../domain/task-schemas.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTask } from '../tasks/read.js' */

/**
 * Called inside the transaction for every event on a task, with the task as it then stands.
 * @param {Work} _work
 * @param {{ task: StoredTask, event: TaskEvent, previousAssigneeId?: string }[]} _happenings
 */
export async function announceTaskEvents(_work, _happenings) {}

/**
 * Called inside the transaction when cases are created, or they or their files or money change.
 * @param {Work} _work
 * @param {'created' | 'changed'} _kind
 * @param {{ id: string, reference: string }[]} _cases
 */
export async function announceCases(_work, _kind, _cases) {}
