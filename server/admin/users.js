/** @import { User, UserInput, UserPatch } from '../../domain/accounts/admin-schemas.js' */
/** @import { Work } from '../http/write.js' */
import compact from 'lodash/compact.js';
import {
  canChangeEmail,
  canChangeMember,
  canGiveRole,
  canUnseat,
} from '../../domain/accounts/admin-rules.js';
import { audit } from '../audit/record.js';
import { endSignIns } from '../auth/sessions.js';
import { isUniqueViolation } from '../db/dialect.js';
import { bit } from '../db/rows.js';
import { refuse } from '../http/refusal.js';
import { refuseIfChanged } from '../http/seen.js';
import { announceAccess, announcePeople } from '../notifications/announce.js';
import { addMember, lockMembers } from '../people/members.js';
import { endSignInsOnLeaving, lockOtherMemberships } from './accounts.js';
import { handOverTasks } from './hand-over.js';
import { invite } from './invitations.js';
import { readUser } from './read-users.js';
import { refuseChange } from './refuse.js';
import { readRoles } from './roles.js';

/** @param {Work} work @param {string} roleId */
async function findRoleToGive({ db, actor }, roleId) {
  const role = (await readRoles(db, actor.councilId)).find(({ id }) => id === roleId);
  if (!role) throw refuseChange('role_unknown', 'roleId');
  if (!canGiveRole(actor, role)) throw refuseChange('role_beyond_own', 'roleId');
  return role;
}

/** @type {(work: Work, user: User) => Promise<void>} */
export async function checkMayUnseat({ db, actor }, { roleId }) {
  const role = (await readRoles(db, actor.councilId)).find(({ id }) => id === roleId);
  if (role && !canUnseat(actor, role)) throw refuseChange('member_above_own');
}

/** @type {(code: 'already_member' | 'email_taken') => (error: unknown) => never} */
const refuseClash = (code) => (error) => {
  throw isUniqueViolation(error) ? refuseChange(code, 'email') : error;
};

/**
 * Answers alike whether or not another council already knows the address.
 * @type {(work: Work, input: UserInput) => Promise<string>}
 */
export async function createUser(work, input) {
  const { councilId } = work.actor;
  const role = await findRoleToGive(work, input.roleId);
  const id = await addMember(work, { ...input, councilId }).catch(refuseClash('already_member'));
  await invite(work, id);
  announceAccess(work, { userId: id });
  announcePeople(work);
  await audit(work, 'user.created', { targetId: id, details: { role: role.name } });
  return id;
}

/** @param {Work} work @param {string} id @param {string} email */
async function changeEmail(work, id, email) {
  const { db, actor } = work;
  if (!canChangeEmail(actor)) throw refuse('not_allowed', 'email');
  const others = await lockOtherMemberships(work, id, actor.councilId);
  if (others.length > 0) throw refuseChange('email_fixed', 'email');
  const account = db.updateTable('users').set({ email }).where('id', '=', id);
  await account.execute().catch(refuseClash('email_taken'));
  await endSignIns(db, id);
  await invite(work, id);
  await audit(work, 'user.email_changed', { targetId: id });
}

/** @param {Work} work @param {User} user @param {string} roleId */
async function changeRole(work, user, roleId) {
  const role = await findRoleToGive(work, roleId);
  const details = { previousRole: user.roleName, role: role.name };
  await audit(work, 'user.role_changed', { targetId: user.id, details });
}

/** @param {Work} work @param {string} id @param {number} tasks How many were handed over. */
async function deactivate(work, id, tasks) {
  await endSignInsOnLeaving(work, id, work.actor.councilId);
  await audit(work, 'user.deactivated', { targetId: id, details: tasks ? { tasks } : {} });
}

/** @param {Work} work @param {User} user */
async function reactivate(work, user) {
  // Bringing someone back gives them their role again.
  await findRoleToGive(work, user.roleId);
  await audit(work, 'user.reactivated', { targetId: user.id });
}

/** @type {(work: Work, id: string, patch: UserPatch) => Promise<string>} */
export async function changeUser(work, id, { handOverTo, seen, ...patch }) {
  const { db, actor } = work;
  const user = await readUser(db, actor.councilId, id);
  if (!canChangeMember(actor, id)) throw refuseChange('own_membership');
  refuseIfChanged(user, seen);
  const next = { ...user, ...patch };
  const { fullName, gender, roleId, active } = next;
  const isLeaving = user.active && !active;
  if (isLeaving || roleId !== user.roleId) await checkMayUnseat(work, user);

  await lockMembers(work, compact([id, handOverTo]));
  const tasks = await handOverTasks(work, id, handOverTo);
  if (next.email !== user.email) await changeEmail(work, id, next.email);
  if (roleId !== user.roleId) await changeRole(work, user, roleId);
  if (fullName !== user.fullName || gender !== user.gender) {
    await audit(work, 'user.edited', { targetId: id });
  }
  if (isLeaving) await deactivate(work, id, tasks);
  if (!user.active && active) await reactivate(work, next);

  await db
    .updateTable('memberships')
    .set({ fullName, gender, roleId, active: bit(active) })
    .where('councilId', '=', actor.councilId)
    .where('userId', '=', id)
    .execute();
  announceAccess(work, { userId: id });
  announcePeople(work);
  return id;
}

/** @type {(work: Work, id: string) => Promise<string>} */
export async function inviteAgain(work, id) {
  const user = await readUser(work.db, work.actor.councilId, id);
  if (!user.active) throw refuseChange('user_deactivated');
  await invite(work, id);
  await audit(work, 'user.invited', { targetId: id });
  return id;
}
