/** @import { Language } from '../../domain/fields.js' */
/** @import { Context } from '../context.js' */
/** @import { Transaction } from '../db/transact.js' */
import { audit } from '../audit/record.js';
import { transact } from '../db/transact.js';
import { findLaterHandIns, startHandIn } from '../held/hand-ins.js';
import { Refusal, refuse } from '../http/refusal.js';
import { readAccount } from '../people/account.js';
import { codeMail } from './code-mail.js';
import { issueCode, spendCode } from './codes.js';
import { accessDisabled } from './identify.js';
import { startSession } from './sessions.js';
import { checkAllowances, countAttempt } from './throttle.js';

/**
 * Holds the account, so that a change of address or a deactivation made at the same moment also
 * ends the code or sign-in that this transaction makes.
 * @type {(transaction: Transaction, email: string) => Promise<string | undefined>}
 */
async function lockAccount({ context, db }, email) {
  const account = db.selectFrom('users').select('id').where('email', '=', email);
  return (await context.database.forUpdate(account).executeTakeFirst())?.id;
}

/**
 * A leaver's code opens nothing. While she may hand in, `params` holds a token that can do only that.
 * @type {(transaction: Transaction, userId: string) => Promise<Refusal>}
 */
async function refuseLeaver(transaction, userId) {
  const handIn = await startHandIn(transaction, userId);
  const epoch = String(transaction.context.epoch);
  return Object.assign(accessDisabled(), handIn && { params: { handIn, userId, epoch } });
}

// Both steps return their refusal from the transaction, so that the attempt stays counted.

/**
 * @param {Context} context
 * @param {{ email: string, language?: Language, handIn?: boolean }} input
 * @param {string} client
 */
export async function prepareCodeMail(context, { email, language, handIn }, client) {
  const outcome = await transact(context, async (transaction) => {
    const requests = { requestsFromClient: client, requestsForAddress: email };
    const probing = { unknownAddressesFromClient: client };
    // Once a client has probed too much, known addresses are refused too, or that would tell.
    await checkAllowances(transaction, { ...requests, ...probing });
    const userId = await lockAccount(transaction, email);
    const account = userId ? await readAccount(transaction.db, userId) : undefined;
    await countAttempt(transaction, account ? requests : { ...requests, ...probing });
    if (!userId) return new Refusal(404, 'no_account');
    const isWanted =
      account || (handIn && (await findLaterHandIns(transaction, userId)).length > 0);
    if (!isWanted) return accessDisabled();

    const code = await issueCode(transaction, userId);
    const spoken =
      language ?? account?.language ?? account?.memberships[0].council.language ?? 'en';
    return codeMail(context.settings.publicUrl, email, code, spoken);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/**
 * @param {Context} context
 * @param {{ email: string, code: string, deviceName?: string | null, appVersion?: string }} input
 * @param {string} client
 */
export async function signInWithCode(context, { email, code, deviceName, appVersion }, client) {
  const outcome = await transact(context, async (transaction) => {
    const failures = { failuresFromClient: client, failuresForAddress: email };
    await checkAllowances(transaction, failures);
    const userId = await lockAccount(transaction, email);
    if (!userId || !(await spendCode(transaction, userId, code))) {
      await countAttempt(transaction, failures);
      return refuse('code_invalid');
    }
    const user = await readAccount(transaction.db, userId);
    if (!user) return refuseLeaver(transaction, userId);
    for (const councilId of user.councilIds) {
      await audit({ ...transaction, actor: { id: userId, councilId } }, 'auth.signed_in');
    }
    return { token: await startSession(transaction, userId, deviceName, appVersion), user };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
