import { councilInput } from '../../domain/accounts/account-schemas.js';
import { email, gender, name } from '../../domain/fields.js';
import { regionRefusal } from '../admin/region-choices.js';
import { audit } from '../audit/record.js';
import { openContext } from '../context.js';
import { createCouncil } from '../councils/councils.js';
import { transact } from '../db/transact.js';
import { addMember } from '../people/members.js';
import { readSettings } from '../settings.js';
import { refuseDemoFolder } from './data-folder.js';
import { readOptions } from './options.js';

const initOptions = councilInput.extend({ council: name, email, gender });

/** @param {Record<string, string>} options */
export async function init(options) {
  const { council, name: fullName, email, gender, ...region } = readOptions(initOptions, options);
  const refusal = regionRefusal(region);
  if (refusal) throw new Error(`--${refusal.message}`);
  const settings = readSettings(process.env);
  refuseDemoFolder(settings);
  const context = await openContext(settings);
  await transact(context, async (transaction) => {
    const councils = transaction.db.selectFrom('councils').select('id');
    if (await councils.where('name', '=', council).executeTakeFirst()) {
      throw new Error(`There is already a council named "${council}".`);
    }
    const { id: councilId, roleIds } = await createCouncil(transaction, {
      ...region,
      name: council,
    });
    const administrator = { councilId, email, fullName, gender, roleId: roleIds.administrator };
    const targetId = await addMember(transaction, administrator);
    await audit({ ...transaction, actor: { id: null, councilId } }, 'council.created', {
      targetId,
    });
  }).finally(context.database.close);
  console.log(`Created "${council}". Run \`owm serve\`, then sign in as ${email}.`);
}
