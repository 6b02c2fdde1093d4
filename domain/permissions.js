export const FLAGS = /** @type {const} */ ([
  'task.view_all',
  'task.assign',
  'case.view_all',
  'case.create',
  'case.view_parties',
  'finance.view',
  'finance.edit',
  'finance.collect',
  'data.export',
  'admin.users',
  'admin.roles',
]);

/** @typedef {(typeof FLAGS)[number]} Flag */
/** @typedef {{ id: string, permissions: readonly Flag[] }} Actor */

/** @type {(actor: Pick<Actor, 'permissions'>, flag: Flag) => boolean} */
export const can = (actor, flag) => actor.permissions.includes(flag);

/** @type {(actor: Actor, task: { assigneeId: string }) => boolean} */
export const canSeeTask = (actor, task) =>
  task.assigneeId === actor.id || can(actor, 'task.view_all');

/** @type {(actor: Pick<Actor, 'permissions'>) => boolean} */
export const canSeeAmountDue = (actor) =>
  can(actor, 'finance.view') || can(actor, 'case.view_parties');

/**
 * Notes, reasons and files may name a party, so they are as restricted as the names.
 * @type {(actor: Actor, authorId: string | null) => boolean}
 */
export const canReadWorkOf = (actor, authorId) =>
  authorId === actor.id || can(actor, 'case.view_parties');
