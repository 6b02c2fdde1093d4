/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import * as z from 'zod';
import { administersFully } from '../../domain/accounts/admin-rules.js';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { email, gender, name } from '../../domain/fields.js';
import { fold } from '../../domain/text.js';
import { lockCouncil } from '../admin/administer.js';
import { readUsers } from '../admin/read-users.js';
import { createRole, readRoles } from '../admin/roles.js';
import { audit } from '../audit/record.js';
import { openContext } from '../context.js';
import { transact } from '../db/transact.js';
import { addMember } from '../people/members.js';
import { readSettings } from '../settings.js';
import { readOptions } from './options.js';

/** @typedef {Transaction & { actor: { id: null, councilId: string } }} OperatorWork */

const recoverOptions = z.object({
  council: name,
  email,
  name: name.optional(),
  gender: gender.optional(),
});

/** @param {Db} db @param {string} wanted */
async function findCouncil(db, wanted) {
  const councils = await db.selectFrom('councils').select(['id', 'name', 'language']).execute();
  const matches = councils.filter(({ id, name }) => id === wanted || fold(name) === fold(wanted));
  if (matches.length === 1) return matches[0];
  const list = councils.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
  throw new Error(`--council: give the name or id of exactly one of these.${list}`);
}

/**
 * Makes a role where none will do: widening one would promote everyone who has it.
 * @param {OperatorWork} work
 * @param {'en' | 'fr'} language
 */
async function administratorRoleId(work, language) {
  const roles = await readRoles(work.db, work.actor.councilId);
  const suitable = roles.find(administersFully);
  if (suitable) return suitable.id;
  const { permissions, [language]: words } = DEFAULT_ROLES.administrator;
  const taken = roles.map((role) => fold(role.name));
  let roleName = words.name;
  for (let number = 2; taken.includes(fold(roleName)); number += 1) {
    roleName = `${words.name} ${number}`;
  }
  return createRole(work, { name: roleName, permissions: [...permissions].sort(), titles: words });
}

/** @type {(work: OperatorWork, person: z.output<typeof recoverOptions>, roleId: string) => Promise<string>} */
async function appoint(work, { email, name: fullName, gender }, roleId) {
  const { councilId } = work.actor;
  const member = (await readUsers(work.db, councilId)).find((user) => user.email === email);
  if (!member) {
    if (!fullName || !gender) throw new Error(`${email} is not a member: add --name and --gender.`);
    return addMember(work, { councilId, email, fullName, gender, roleId });
  }
  await work.db
    .updateTable('memberships')
    .set({ roleId, active: 1 })
    .where('councilId', '=', councilId)
    .where('userId', '=', member.id)
    .execute();
  return member.id;
}

/** @param {Record<string, string>} options */
export async function recover(options) {
  const wanted = readOptions(recoverOptions, options);
  const context = await openContext(readSettings(process.env));
  const council = await transact(context, async (transaction) => {
    const { id: councilId, name, language } = await findCouncil(transaction.db, wanted.council);
    await lockCouncil(transaction, councilId);
    const work = { ...transaction, actor: { id: null, councilId } };
    const targetId = await appoint(work, wanted, await administratorRoleId(work, language));
    await audit(work, 'council.recovered', { targetId });
    return name;
  }).finally(context.database.close);
  console.log(`${wanted.email} now administers "${council}", and can sign in.`);
}
