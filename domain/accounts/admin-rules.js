/** @import { Actor, Flag } from '../permissions.js' */
import { can } from '../permissions.js';

/** @typedef {{ permissions: readonly Flag[] }} Rights */

/**
 * Whether a member has both administration flags. A council must keep one who is active.
 * @param {Rights} role
 */
export const administersFully = (role) => can(role, 'admin.users') && can(role, 'admin.roles');

/** @type {(actor: Rights, role: Rights) => boolean} */
export const canGiveRole = (actor, role) =>
  can(actor, 'admin.roles') || role.permissions.every((flag) => can(actor, flag));

/** @type {(actor: Actor, memberId: string) => boolean} */
export const canChangeMember = (actor, memberId) =>
  can(actor, 'admin.roles') || memberId !== actor.id;

/**
 * Whether the actor may take a role away from someone: by another role, deactivation or deletion.
 * @type {(actor: Rights, role: Rights) => boolean}
 */
export const canUnseat = (actor, role) => can(actor, 'admin.roles') || !can(role, 'admin.roles');

/**
 * Whoever sets an address can sign in with it, so this takes full trust.
 * @param {Rights} actor
 */
export const canChangeEmail = (actor) => can(actor, 'admin.roles');

/** @param {Rights} actor */
export const canHandOver = (actor) => can(actor, 'task.assign') && can(actor, 'task.view_all');
