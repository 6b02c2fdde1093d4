import * as z from 'zod';
import { gatherHints } from './hints.js';
import { createHub } from './hub.js';
import { openRelay } from './relay.js';
import { serveSocket } from './socket.js';

/** @type {import('../app.js').Routes} */
export function liveRoutes(api, context) {
  const { databaseUrl } = context.settings;
  const hub = createHub();
  /** @type {Awaited<ReturnType<typeof openRelay>> | undefined} */
  let relay;

  const stopGathering = gatherHints(context, (hints) => {
    relay?.publish(hints);
    hub.deliver(hints);
  });
  api.addHook('onReady', async () => {
    if (databaseUrl) relay = await openRelay(databaseUrl, hub.deliver, api.log);
  });
  api.addHook('onClose', async () => {
    stopGathering();
    await relay?.close();
  });

  api.get(
    '/live',
    {
      websocket: true,
      // A browser's WebSocket cannot send headers, so the token comes in the first message.
      config: { access: 'public' },
      schema: { summary: 'A WebSocket of hints to refetch', response: { 101: z.null() } },
    },
    (socket) => serveSocket(context, hub, socket),
  );
}
