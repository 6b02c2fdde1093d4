import * as z from 'zod';
import { Refusal } from '../http/refusal.js';
import { gatherHints } from './hints.js';
import { createHub } from './hub.js';
import { openRelay } from './relay.js';
import { serveSocket } from './socket.js';

/** @type {import('../app.js').Routes} */
export function liveRoutes(api, context) {
  const hub = createHub();
  /** @type {Awaited<ReturnType<typeof openRelay>> | undefined} */
  let relay;

  const stopGathering = gatherHints(context, (hints) => {
    relay?.publish(hints);
    hub.deliver(hints);
  });
  api.addHook('onReady', async () => {
    relay = await openRelay(context.database, hub.deliver, api.log);
  });
  api.addHook('onClose', async () => {
    stopGathering();
    await relay?.close();
  });

  api.route({
    method: 'GET',
    url: '/live',
    // A browser's WebSocket cannot send headers, so the token comes in the first message.
    config: { access: 'public' },
    schema: { summary: 'A WebSocket of hints to refetch', response: { 101: z.null() } },
    wsHandler: (socket) => serveSocket(context, hub, socket),
    handler() {
      throw new Refusal(426, 'upgrade_required', { message: 'Open this address as a WebSocket.' });
    },
  });
}
