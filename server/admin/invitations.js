/** @import { User } from '../../domain/accounts/admin-schemas.js' */
/** @import { Language } from '../../domain/fields.js' */
/** @import { FastifyBaseLogger } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import { transact } from '../db/transact.js';
import { enqueue } from '../jobs/queue.js';
import { backOff } from '../jobs/runner.js';
import { readCouncil } from './council.js';
import { readUser, readUsers } from './read-users.js';

const JOB = 'invitation';
const payloadSchema = z.object({ councilId: z.string(), userId: z.string() });

/** About a day of retries. The account works without the mail, and it can be sent again. */
const MAX_ATTEMPTS = 30;
/** How long an administrator waits to hear of the first attempt. */
const PATIENCE = 3000;

/** @type {Record<Language, (name: string, council: string, link: string) => { subject: string, lines: string[] }>} */
const WORDS = {
  en: (name, council, link) => ({
    subject: `Your account at ${council}`,
    lines: [
      `Hello ${name},`,
      `${council} has given you an account. There is no password: enter this e-mail address in the app, and you will be sent a code.`,
      `Sign in here:\n${link}`,
    ],
  }),
  fr: (name, council, link) => ({
    subject: `Votre compte auprès de ${council}`,
    lines: [
      `Bonjour ${name},`,
      `${council} vous a ouvert un compte. Il n’y a pas de mot de passe : saisissez cette adresse e-mail dans l’application, et vous recevrez un code.`,
      `Pour vous connecter :\n${link}`,
    ],
  }),
};

/** @param {string} name */
const oneLine = (name) => name.replace(/\s+/g, ' ');

/** @type {(db: Db, councilId: string, userId: string, invitation: User['invitation']) => Promise<unknown>} */
const noteOutcome = (db, councilId, userId, invitation) =>
  db
    .updateTable('memberships')
    .set({ invitation })
    .where('councilId', '=', councilId)
    .where('userId', '=', userId)
    .execute();

/** @type {(work: Transaction & { actor: { councilId: string } }, userId: string) => Promise<void>} */
export async function invite(work, userId) {
  const { councilId } = work.actor;
  await noteOutcome(work.db, councilId, userId, 'sending');
  await enqueue(work, JOB, { councilId, userId });
}

/**
 * Reads a person once their invitation has had its first attempt, which any process may make.
 * @type {(db: Db, councilId: string, userId: string) => Promise<User>}
 */
export async function readInvited(db, councilId, userId) {
  const limit = AbortSignal.timeout(PATIENCE);
  let user = await readUser(db, councilId, userId);
  while (user.invitation === 'sending' && !limit.aborted) {
    await setTimeout(50);
    user = await readUser(db, councilId, userId);
  }
  return user;
}

/**
 * A final answer about this address or message. A refused login or sender is the operator's to mend.
 * @param {{ responseCode?: number, command?: string }} failure
 */
const isFinal = ({ responseCode = 0, command = '' }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

/** @type {(context: Context, log: FastifyBaseLogger) => void} */
export function sendInvitations(context, log) {
  const { database, jobs, mail, settings } = context;

  /** @type {(councilId: string, user: User, attempts: number) => Promise<User['invitation']>} */
  async function send(councilId, user, attempts) {
    const { name, language } = await readCouncil(database.db, councilId);
    const link = `${settings.publicUrl}/sign-in?${new URLSearchParams({ email: user.email })}`;
    const { subject, lines } = WORDS[language](oneLine(user.fullName), oneLine(name), link);
    return mail.send({ to: user.email, language, subject, text: lines.join('\n\n') }).then(
      () => 'sent',
      (failure) => {
        // The mail server's own words may quote the address.
        const { code, responseCode } = failure;
        log.error({ code, responseCode }, 'an invitation was not sent');
        return isFinal(failure) || attempts >= MAX_ATTEMPTS ? 'failed' : 'delayed';
      },
    );
  }

  jobs.handle(JOB, async (payload, { attempts }) => {
    const { councilId, userId } = payloadSchema.parse(payload);
    const [user] = await readUsers(database.db, councilId, userId);
    const outcome = user?.active ? await send(councilId, user, attempts) : null;
    await transact(context, ({ db }) => noteOutcome(db, councilId, userId, outcome));
    return outcome === 'delayed' ? { retryIn: backOff(attempts) } : undefined;
  });
}
