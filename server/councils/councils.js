/** @import * as z from 'zod' */
/** @import { Council, councilInput } from '../../domain/accounts/account-schemas.js' */
/** @import { DefaultRole } from '../../domain/accounts/default-roles.js' */
/** @import { Transaction } from '../db/transact.js' */
import mapValues from 'lodash/mapValues.js';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { GENDERS } from '../../domain/fields.js';
import { insertRows, newId } from '../db/rows.js';

/** @type {(row: Omit<Council, 'logoUrl'> & { logoKey: string | null }) => Council} */
export const presentCouncil = (row) => ({ ...row, logoUrl: row.logoKey && `/api/${row.logoKey}` });

/**
 * Makes a council with the default roles and their titles.
 * @param {Transaction} transaction
 * @param {z.output<typeof councilInput> & { logoKey?: string }} council
 * @returns {Promise<{ id: string, roleIds: Record<DefaultRole, string> }>}
 */
export async function createCouncil({ db, now }, council) {
  const id = newId();
  await insertRows(db, 'councils', [{ ...council, id, active: 1, createdAt: now }]);
  const roles = mapValues(DEFAULT_ROLES, (role) => ({
    id: newId(),
    permissions: JSON.stringify([...role.permissions].sort()),
    words: role[council.language],
  }));
  for (const { words, ...role } of Object.values(roles)) {
    await insertRows(db, 'roles', [{ ...role, councilId: id, name: words.name }]);
    const labels = GENDERS.map((gender) => ({ roleId: role.id, gender, label: words[gender] }));
    await insertRows(db, 'title_labels', labels);
  }
  return { id, roleIds: mapValues(roles, (role) => role.id) };
}
