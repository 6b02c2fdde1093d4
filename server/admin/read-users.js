/** @import { User, UserFilter } from '../../domain/accounts/admin-schemas.js' */
/** @import { Db } from '../db/tables.js' */
import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';
import { fold, matchesWords, searchText, searchWords } from '../../domain/text.js';
import { toIso } from '../../domain/time.js';
import { readCursor, toPage } from '../http/paging.js';
import { found } from '../http/refusal.js';
import { selectMembers } from '../people/members.js';

/** Keeps a cursor short whatever the length of a name. */
const SORTED_LETTERS = 60;

/** @param {string} fullName */
export const sortedName = (fullName) => fold(fullName).slice(0, SORTED_LETTERS);

/** @type {(db: Db, councilId: string, id?: string) => Promise<User[]>} */
export async function readUsers(db, councilId, id) {
  const members = selectMembers(db)
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select((eb) => [eb.ref('u.email').$notNull().as('email'), 'm.active', 'm.createdAt'])
    .select('m.invitation')
    .where('m.councilId', '=', councilId);
  const rows = await (id ? members.where('m.userId', '=', id) : members).execute();
  return rows.map((row) => ({
    ...row,
    active: Boolean(row.active),
    createdAt: toIso(row.createdAt),
  }));
}

/** @type {(db: Db, councilId: string, id: string) => Promise<User>} */
export const readUser = async (db, councilId, id) => found((await readUsers(db, councilId, id))[0]);

/** @param {User} user */
const positionOf = ({ active, fullName, id }) => `${active ? 0 : 1}${sortedName(fullName)}\t${id}`;

/**
 * Active people first, by name. A council's people are few enough to be searched in memory.
 * @param {Db} db
 * @param {string} councilId
 * @param {UserFilter & { cursor?: string, limit: number }} query
 */
export async function listUsers(db, councilId, { q, status, roleId, cursor, limit }) {
  const words = searchWords(q);
  const after = readCursor(cursor, z.string()) ?? '';
  const matches = (await readUsers(db, councilId)).filter(
    (user) =>
      (!status || user.active === (status === 'active')) &&
      (!roleId || user.roleId === roleId) &&
      matchesWords(searchText([user.fullName, user.email, user.title, user.roleName]), words) &&
      positionOf(user) > after,
  );
  return toPage(sortBy(matches, positionOf), limit, positionOf);
}
