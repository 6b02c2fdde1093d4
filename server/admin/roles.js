/** @import { Role, RoleInput, RolePatch } from '../../domain/accounts/admin-schemas.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';
import { GENDERS } from '../../domain/fields.js';
import { fold } from '../../domain/text.js';
import { audit } from '../audit/record.js';
import { insertRows, newId } from '../db/rows.js';
import { found } from '../http/refusal.js';
import { refuseIfChanged } from '../http/seen.js';
import { announceAccess } from '../notifications/announce.js';
import { refuseChange } from './refuse.js';

/** @typedef {Transaction & { actor: { id: string | null, councilId: string } }} Work */

/** @type {(db: Db, councilId: string) => Promise<Role[]>} */
export async function readRoles(db, councilId) {
  const rows = await db
    .selectFrom('roles as r')
    .select(['r.id', 'r.name', 'r.permissions'])
    .select((eb) => {
      const label = eb.selectFrom('title_labels').select('label').whereRef('roleId', '=', 'r.id');
      return [
        label.where('gender', '=', 'male').as('male'),
        label.where('gender', '=', 'female').as('female'),
        eb
          .selectFrom('memberships')
          .select(eb.fn.countAll().as('count'))
          .where('councilId', '=', councilId)
          .whereRef('roleId', '=', 'r.id')
          .as('members'),
      ];
    })
    .where('r.councilId', '=', councilId)
    .execute();
  return sortBy(rows, (row) => fold(row.name)).map(({ male, female, ...row }) => ({
    ...row,
    permissions: JSON.parse(row.permissions),
    titles: { male, female },
    members: Number(row.members),
  }));
}

/** @type {(db: Db, councilId: string, id: string) => Promise<Role>} */
export const readRole = async (db, councilId, id) =>
  found((await readRoles(db, councilId)).find((role) => role.id === id));

/** @param {Work} work @param {string} id @param {string} name */
async function assertNameFree({ db, actor }, id, name) {
  const roles = await readRoles(db, actor.councilId);
  if (roles.some((role) => role.id !== id && fold(role.name) === fold(name))) {
    throw refuseChange('role_name_taken', 'name');
  }
}

/** @param {Db} db @param {string} roleId @param {RoleInput['titles']} titles */
async function saveTitles(db, roleId, titles = {}) {
  await db.deleteFrom('title_labels').where('roleId', '=', roleId).execute();
  const labels = GENDERS.map((gender) => ({ roleId, gender, label: titles[gender] ?? '' }));
  await insertRows(
    db,
    'title_labels',
    labels.filter(({ label }) => label),
  );
}

/** @type {(work: Work, input: RoleInput) => Promise<string>} */
export async function createRole(work, { name, permissions, titles }) {
  const { db, actor } = work;
  const id = newId();
  await assertNameFree(work, id, name);
  await insertRows(db, 'roles', [
    { id, councilId: actor.councilId, name, permissions: JSON.stringify(permissions) },
  ]);
  await saveTitles(db, id, titles);
  await audit(work, 'role.created', { targetId: id, details: { role: name, added: permissions } });
  return id;
}

/** @type {(work: Work, id: string, patch: RolePatch) => Promise<string>} */
export async function changeRole(work, id, { seen, ...patch }) {
  const { db, actor } = work;
  const role = await readRole(db, actor.councilId, id);
  refuseIfChanged(role, seen);
  const { name, permissions } = { ...role, ...patch };
  await assertNameFree(work, id, name);
  await db
    .updateTable('roles')
    .set({ name, permissions: JSON.stringify(permissions) })
    .where('id', '=', id)
    .execute();
  await saveTitles(db, id, { ...role.titles, ...patch.titles });
  const details = {
    role: name,
    previousRole: name === role.name ? undefined : role.name,
    added: difference(permissions, role.permissions),
    removed: difference(role.permissions, permissions),
  };
  announceAccess(work, { councilId: actor.councilId });
  await audit(work, 'role.changed', { targetId: id, details });
  return id;
}

/** @type {(work: Work, id: string) => Promise<string>} */
export async function deleteRole(work, id) {
  const role = await readRole(work.db, work.actor.councilId, id);
  if (role.members > 0) throw refuseChange('role_in_use');
  await work.db.deleteFrom('roles').where('id', '=', id).execute();
  await audit(work, 'role.deleted', { targetId: id, details: { role: role.name } });
  return id;
}
