import { acknowledged, idParams, pageOf, pageQuery } from '../../domain/fields.js';
import { councilDeviceSchema, deviceSchema } from '../../domain/accounts/privacy-schemas.js';
import { toIso } from '../../domain/time.js';
import { listDevices } from '../admin/read-devices.js';
import { audit } from '../audit/record.js';
import { liveSessions } from '../auth/sessions.js';
import { found } from '../http/refusal.js';
import { OK } from '../http/schemas.js';
import { write } from '../http/write.js';
import { announceAccess } from '../notifications/announce.js';

/** @type {import('../app.js').Routes} */
export function deviceRoutes(api, context) {
  api.get(
    '/me/devices',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Where the caller is signed in, last used first',
        response: { 200: pageOf(deviceSchema) },
      },
    },
    async ({ signIn }) => {
      const sessions = await liveSessions(context.database.db, context.now())
        .select(['id', 'deviceName as name', 'createdAt', 'lastSeenAt'])
        .where('userId', '=', signIn.userId)
        .orderBy('lastSeenAt', 'desc')
        .execute();
      const items = sessions.map((session) => ({
        ...session,
        current: session.id === signIn.sessionId,
        createdAt: toIso(session.createdAt),
        lastSeenAt: toIso(session.lastSeenAt),
      }));
      return { items, next: null };
    },
  );

  api.get(
    '/devices',
    {
      config: { flags: ['admin.users'] },
      schema: {
        summary: "Where the council's people are signed in, with each app's version",
        querystring: pageQuery,
        response: { 200: pageOf(councilDeviceSchema) },
      },
    },
    ({ actor, query }) => listDevices(context, actor.councilId, query),
  );

  api.delete(
    '/me/devices/:id',
    {
      schema: {
        summary: "End the caller's sign-in on one device",
        params: idParams,
        response: { 200: acknowledged },
      },
    },
    (request) =>
      write(context, request, {
        async apply(work) {
          const ended = await work.db
            .deleteFrom('sessions')
            .where('id', '=', request.params.id)
            .where('userId', '=', work.actor.id)
            .returning('id')
            .executeTakeFirst();
          announceAccess(work, { sessionId: request.params.id });
          await audit(work, 'auth.device_signed_out');
          return found(ended);
        },
        answer: () => OK,
      }),
  );
}
