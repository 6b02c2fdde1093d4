/** @import { FastifyRequest } from 'fastify' */
/** @import { Flag } from '../../domain/permissions.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
/** @import { Work } from '../http/write.js' */
import { administersFully } from '../../domain/accounts/admin-rules.js';
import { can } from '../../domain/permissions.js';
import { accessDisabled } from '../auth/identify.js';
import { forbidden } from '../http/refusal.js';
import { write } from '../http/write.js';
import { findActiveMember } from '../people/active-member.js';
import { refuseChange } from './refuse.js';

/** @param {Db} db @param {string} councilId */
async function hasAdministrator(db, councilId) {
  const rows = await db
    .selectFrom('memberships as m')
    .innerJoin('roles as r', 'r.id', 'm.roleId')
    .select('r.permissions')
    .distinct()
    .where('m.councilId', '=', councilId)
    .where('m.active', '=', 1)
    .execute();
  return rows.some((row) => administersFully({ permissions: JSON.parse(row.permissions) }));
}

/**
 * Makes a council's administrative changes wait for one another.
 * @type {(transaction: Transaction, councilId: string) => Promise<unknown>}
 */
export const lockCouncil = ({ context, db }, councilId) =>
  context.database.lock(db, `administration ${councilId}`);

/**
 * The change that this one waited for may have taken the actor's rights away.
 * @type {(work: Work, flags: Flag[] | undefined) => Promise<Member>}
 */
async function rereadActor({ db, actor }, flags) {
  const current = await findActiveMember(db, actor.councilId, actor.id);
  if (!current) throw accessDisabled();
  if (flags && !flags.some((flag) => can(current, flag))) throw forbidden();
  return current;
}

/**
 * A `write` to people, roles or settings. It is undone if it removes the last administrator.
 * @template Answer
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {object} steps
 * @param {(work: Work) => Promise<string>} steps.apply Gives the record's id.
 * @param {(id: string) => Answer | Promise<Answer>} steps.answer
 * @param {Buffer} [steps.upload]
 */
export const administer = (context, request, { apply, ...steps }) =>
  write(context, request, {
    ...steps,
    async apply(work) {
      const { councilId } = work.actor;
      await lockCouncil(work, councilId);
      const actor = await rereadActor(work, request.routeOptions.config.flags);
      const hadOne = await hasAdministrator(work.db, councilId);
      const id = await apply({ ...work, actor });
      if (hadOne && !(await hasAdministrator(work.db, councilId))) {
        throw refuseChange('last_administrator');
      }
      return { id };
    },
  });

/**
 * The caller as a manager of users in another of their councils.
 * @type {(request: FastifyRequest, councilId: string | undefined) => Member}
 */
export function administratorIn({ actor, signIn }, councilId) {
  if (!councilId || councilId === actor.councilId) return actor;
  const member = signIn.members.find((candidate) => candidate.councilId === councilId);
  if (!member || !can(member, 'admin.users')) throw refuseChange('council_unknown', 'councilId');
  return member;
}
