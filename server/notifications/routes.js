/** @import { Work } from '../http/write.js' */
import { sql } from 'kysely';
import * as z from 'zod';
import { acknowledged, idParams } from '../../domain/fields.js';
import * as schemas from '../../domain/notification-schemas.js';
import { MINUTE } from '../../domain/time.js';
import { bit } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { found } from '../http/refusal.js';
import { OK } from '../http/schemas.js';
import { write } from '../http/write.js';
import { audience, hint } from '../live/hints.js';
import { liveRoutes } from '../live/routes.js';
import { registerDevice } from './devices.js';
import { sendPushes } from './push.js';
import {
  countUnread,
  listNotifications,
  presentNotifications,
  selectNotifications,
} from './read.js';
import { sendReminders } from './reminders.js';
import { ruleRoutes } from './rule-routes.js';

/** @param {Work} work @param {boolean} read */
function markOwn(work, read) {
  const { id, councilId } = work.actor;
  // The badge on the person's other devices follows.
  hint(work, [audience.member(councilId, id)], ['notifications']);
  return work.db
    .updateTable('notifications')
    .set({ read: bit(read) })
    .where('userId', '=', id)
    .where('councilId', '=', councilId);
}

/** @type {import('../app.js').Routes} */
export function notificationRoutes(api, context) {
  const { db } = context.database;
  liveRoutes(api, context);
  ruleRoutes(api, context);
  sendPushes(api, context);
  context.jobs.every(MINUTE, () => sendReminders(context));

  api.get(
    '/notifications',
    {
      schema: {
        summary: "The caller's notifications, newest first",
        querystring: schemas.notificationQuery,
        response: { 200: schemas.notificationPage },
      },
    },
    ({ actor, query }) => listNotifications(context, actor, query),
  );

  api.patch(
    '/notifications/:id',
    {
      schema: {
        summary: 'Mark a notification read or unread',
        params: idParams,
        body: schemas.readInput,
        response: { 200: schemas.notificationSchema },
      },
    },
    (request) => {
      const { actor, body, params } = request;
      return write(context, request, {
        async apply(work) {
          const marked = markOwn(work, body.read).where('id', '=', params.id).returning('id');
          return found(await marked.executeTakeFirst());
        },
        async answer(id) {
          const rows = await selectNotifications(context, actor).where('n.id', '=', id).execute();
          return found((await presentNotifications(db, actor, rows)).at(0));
        },
      });
    },
  );

  api.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark all notifications read',
        body: schemas.readAllInput,
        response: { 200: z.object({ unread: z.number() }) },
      },
    },
    (request) =>
      write(context, request, {
        async apply(work) {
          const { upTo } = request.body;
          const unread = markOwn(work, true).where('read', '=', sql.lit(0));
          await (upTo ? unread.where('id', '<=', upTo) : unread).execute();
          return { id: work.actor.id };
        },
        answer: async () => ({ unread: await countUnread(db, request.actor) }),
      }),
  );

  api.put(
    '/me/device',
    {
      config: { access: 'account' },
      schema: {
        summary: "Register this sign-in's device for push",
        body: schemas.deviceInput,
        response: { 200: acknowledged },
      },
    },
    async ({ signIn, body }) => {
      await transact(context, (work) => registerDevice(work, signIn.sessionId, body.pushToken));
      return OK;
    },
  );
}
