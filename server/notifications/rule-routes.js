import * as z from 'zod';
import {
  EVENT_TYPES,
  ruleInput,
  ruleParams,
  ruleSchema,
} from '../../domain/notification-schemas.js';
import { audit } from '../audit/record.js';
import { bit } from '../db/rows.js';
import { write } from '../http/write.js';

/** @type {import('../app.js').Routes} */
export function ruleRoutes(api, context) {
  /** @param {string} councilId */
  async function readRules(councilId) {
    const off = await context.database.db
      .selectFrom('notification_rules')
      .select('eventType')
      .where('councilId', '=', councilId)
      .where('enabled', '=', 0)
      .execute();
    return EVENT_TYPES.map((eventType) => ({
      eventType,
      enabled: !off.some((rule) => rule.eventType === eventType),
    }));
  }

  api.get(
    '/notification-rules',
    {
      config: { flags: ['admin.roles'] },
      schema: {
        summary: 'Which events notify in this council',
        response: { 200: z.object({ items: z.array(ruleSchema) }) },
      },
    },
    async ({ actor }) => ({ items: await readRules(actor.councilId) }),
  );

  api.put(
    '/notification-rules/:eventType',
    {
      config: { flags: ['admin.roles'] },
      schema: {
        summary: 'Switch an event type on or off',
        params: ruleParams,
        body: ruleInput,
        response: { 200: ruleSchema },
      },
    },
    (request) => {
      const { councilId } = request.actor;
      const { eventType } = request.params;
      const enabled = bit(request.body.enabled);
      return write(context, request, {
        async apply(work) {
          await work.db
            .insertInto('notification_rules')
            .values({ councilId, eventType, enabled })
            .onConflict((clash) =>
              clash.columns(['councilId', 'eventType']).doUpdateSet({ enabled }),
            )
            .execute();
          const details = { eventType, ...request.body };
          await audit(work, 'notification_rule.changed', { details });
          return { id: councilId };
        },
        answer: async () => (await readRules(councilId))[EVENT_TYPES.indexOf(eventType)],
      });
    },
  );
}
