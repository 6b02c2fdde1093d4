/** @import { Language } from '../../domain/fields.js' */
/** @import { FastifyBaseLogger } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Transaction } from '../db/transact.js' */
import * as z from 'zod';
import { enqueue } from '../jobs/queue.js';
import { backOff } from '../jobs/runner.js';
import { readCouncil } from './council.js';
import { readUsers } from './read-users.js';

const JOB = 'invitation';
const payloadSchema = z.object({ councilId: z.string(), userId: z.string() });

/** About a day of retries. The account works without the mail, and it can be sent again. */
const MAX_ATTEMPTS = 30;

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

/** @type {(work: Transaction & { actor: { councilId: string } }, userId: string) => Promise<unknown>} */
export const invite = (work, userId) =>
  enqueue(work, JOB, { councilId: work.actor.councilId, userId });

/** @type {(context: Context, log: FastifyBaseLogger) => void} */
export function sendInvitations({ database, jobs, mail, settings }, log) {
  jobs.handle(JOB, async (payload, { attempts }) => {
    const { councilId, userId } = payloadSchema.parse(payload);
    const [user] = await readUsers(database.db, councilId, userId);
    if (!user?.active) return undefined;
    const { name, language } = await readCouncil(database.db, councilId);
    const link = `${settings.publicUrl}/sign-in?${new URLSearchParams({ email: user.email })}`;
    const { subject, lines } = WORDS[language](oneLine(user.fullName), oneLine(name), link);
    return mail.send({ to: user.email, language, subject, text: lines.join('\n\n') }).then(
      () => undefined,
      ({ code, responseCode }) => {
        // The mail server's own words may quote the address.
        log.error({ code, responseCode }, 'an invitation was not sent');
        return attempts < MAX_ATTEMPTS ? { retryIn: backOff(attempts) } : undefined;
      },
    );
  });
}
