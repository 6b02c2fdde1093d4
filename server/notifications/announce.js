/** @import { Transaction } from '../db/transact.js' */
/** @import { Work } from '../http/write.js' */
/** @import { Concern, Happening } from './concerns.js' */
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { audience, hint } from '../live/hints.js';
import { concernsOf } from './concerns.js';
import { notify } from './notify.js';
import { listReferences } from './wording.js';

/**
 * Called inside the transaction for every event on a task, with the task as it then stands.
 * Like events for the same people make one notification.
 * @param {Work} work
 * @param {Happening[]} happenings
 */
export async function announceTaskEvents(work, happenings) {
  const { councilId, id: actorId } = work.actor;
  const watchers = new Set([audience.holders(councilId, 'task.view_all')]);
  /** @type {Map<string, { concern: Concern, tasks: Happening['task'][] }>} */
  const groups = new Map();

  for (const happening of happenings) {
    const { task, event, previousAssigneeId = task.assigneeId } = happening;
    watchers.add(audience.member(councilId, task.assigneeId));
    watchers.add(audience.member(councilId, previousAssigneeId));
    // A case shows whether it has tasks, and starts with the first of them.
    if (event.kind === 'assigned' || event.fromStatus === 'assigned') {
      hint(work, [audience.holders(councilId, 'case.view_all')], ['cases']);
    }
    // Whoever sees a case sees its visits.
    if (event.visit) {
      const people = await peopleOnCases(work, [task.caseId]);
      const members = people.map((userId) => audience.member(councilId, userId));
      hint(work, [...members, audience.holders(councilId, 'case.view_all')], ['cases']);
    }
    for (const concern of concernsOf(happening, work.actor)) {
      const key = Object.values(concern).join();
      const like = groups.get(key);
      if (like) like.tasks.push(task);
      else groups.set(key, { concern, tasks: [task] });
    }
  }

  hint(work, [...watchers], ['tasks', 'cases']);
  for (const { concern, tasks } of groups.values()) {
    await notify(work, {
      ...concern,
      councilId,
      actorId,
      targetType: 'task',
      targetIds: uniq(tasks.map((task) => task.id)),
      ...(concern.detail === 'taken' && {
        caseReferences: listReferences(tasks.map((task) => task.caseReference)),
      }),
    });
  }
}

/**
 * Tells each assignee, once, that a case's unfinished tasks have left her list or come back to it.
 * @param {Work} work
 * @param {'case_closed' | 'case_reopened'} detail
 * @param {{ id: string, assigneeId: string }[]} tasks
 */
export async function announceTasksOfCase(work, detail, tasks) {
  for (const { id, assigneeId } of uniqBy(tasks, 'assigneeId')) {
    await notify(work, {
      councilId: work.actor.councilId,
      actorId: work.actor.id,
      eventType: 'status_changed',
      detail,
      targetType: 'task',
      targetIds: [id],
      assigneeId,
      followerId: null,
      managers: false,
    });
  }
}

/**
 * Those who see these cases without `case.view_all`.
 * @type {(work: Work, ids: string[]) => Promise<string[]>}
 */
async function peopleOnCases({ db }, ids) {
  const rows = await db
    .selectFrom('cases')
    .select('createdBy as userId')
    .where('id', 'in', ids)
    .union(db.selectFrom('tasks').select('assigneeId as userId').where('caseId', 'in', ids))
    .execute();
  return rows.map(({ userId }) => userId);
}

/**
 * Called inside the transaction when cases are created, or they or their files or money change.
 * @param {Work} work
 * @param {'created' | 'changed'} kind
 * @param {{ id: string, reference: string }[]} cases
 */
export async function announceCases(work, kind, cases) {
  if (cases.length === 0) return;
  const { councilId, id: actorId } = work.actor;
  const ids = cases.map(({ id }) => id);
  const people = kind === 'created' ? [actorId] : await peopleOnCases(work, ids);
  const members = people.map((userId) => audience.member(councilId, userId));
  hint(work, [...members, audience.holders(councilId, 'case.view_all')], ['cases', 'attachments']);
  hint(work, [audience.holders(councilId, 'finance.view')], ['finance']);

  if (kind === 'changed') {
    // A task shows its case's reference, parties, address and status.
    const watchers = [...members, audience.holders(councilId, 'task.view_all')];
    return hint(work, watchers, ['tasks', 'attachments']);
  }
  await notify(work, {
    councilId,
    actorId,
    eventType: 'case_created',
    detail: null,
    targetType: 'case',
    targetIds: ids,
    assigneeId: null,
    followerId: null,
    managers: true,
  });
}

/**
 * Called inside the transaction that changes a person's sign-ins, membership or flags, or a whole
 * council's roles or settings. After the commit every process checks the sockets concerned: it
 * closes those that may no longer listen, and tells the others to fetch their account again.
 * @param {Transaction} transaction
 * @param {{ userId: string } | { councilId: string } | { sessionId: string }} whose
 */
export function announceAccess(transaction, whose) {
  const name =
    'sessionId' in whose
      ? audience.signIn(whose.sessionId)
      : 'userId' in whose
        ? audience.person(whose.userId)
        : audience.council(whose.councilId);
  hint(transaction, [name], ['account']);
}

/**
 * Called inside the transaction that adds, renames or deactivates someone, whose name stands in
 * the lists of those who follow the whole office.
 * @param {Work} work
 */
export function announcePeople(work) {
  const { councilId } = work.actor;
  hint(work, [audience.holders(councilId, 'task.view_all')], ['tasks']);
  hint(work, [audience.holders(councilId, 'case.view_all')], ['cases']);
  hint(work, [audience.holders(councilId, 'finance.view')], ['finance']);
}
