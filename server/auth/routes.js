import * as z from 'zod';
import {
  accountSchema,
  signInAnswer,
  signInRequest,
} from '../../domain/accounts/account-schemas.js';
import { acknowledged, language } from '../../domain/fields.js';
import { HOUR } from '../../domain/time.js';
import { transact } from '../db/transact.js';
import { found, Refusal } from '../http/refusal.js';
import { OK } from '../http/schemas.js';
import { announceAccess } from '../notifications/announce.js';
import { readAccount } from '../people/account.js';
import { appVersionOf } from './identify.js';
import { forgetExpired } from './sessions.js';
import { prepareCodeMail, signInWithCode } from './sign-in.js';

/** @type {import('../app.js').Routes} */
export function authRoutes(api, context) {
  context.jobs.every(HOUR, () => transact(context, forgetExpired));

  api.post(
    '/auth/request',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in code',
        body: signInRequest,
        response: { 200: acknowledged },
      },
    },
    async (request) => {
      const mail = await prepareCodeMail(context, request.body, request.ip);
      await context.mail.send(mail).catch(({ code, responseCode }) => {
        // The mail server's own words may quote the address.
        request.log.error({ code, responseCode }, 'mail was not sent: check SMTP_URL');
        throw new Refusal(503, 'mail_failed');
      });
      return OK;
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a code for a token',
        body: signInAnswer,
        response: { 200: z.object({ token: z.string(), user: accountSchema }) },
      },
    },
    (request) =>
      signInWithCode(context, { ...request.body, appVersion: appVersionOf(request) }, request.ip),
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'account' },
      schema: { summary: "End this device's sign-in", response: { 200: acknowledged } },
    },
    async ({ signIn }) => {
      await transact(context, async (transaction) => {
        await transaction.db.deleteFrom('sessions').where('id', '=', signIn.sessionId).execute();
        announceAccess(transaction, { sessionId: signIn.sessionId });
      });
      return OK;
    },
  );

  api.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'The caller and their councils', response: { 200: accountSchema } },
    },
    async ({ signIn }) => found(await readAccount(context.database.db, signIn.userId)),
  );

  api.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: "Set the caller's language",
        body: z.object({ language }),
        response: { 200: accountSchema },
      },
    },
    ({ signIn, body }) =>
      transact(context, async ({ db }) => {
        await db.updateTable('users').set(body).where('id', '=', signIn.userId).execute();
        return found(await readAccount(db, signIn.userId));
      }),
  );
}
