import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { WebSocket } from 'ws';

const PATIENCE = 20_000;

/**
 * Opens the live socket and greets it. `hears(topic)` waits for a hint with that topic and uses up
 * what came before it; `closed` gives the close code and reason.
 */
export async function openSocket(url, greeting) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/api/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closed = new Promise((resolve) =>
    socket.on('close', (code, reason) => resolve([code, String(reason)])),
  );
  await once(socket, 'open');
  socket.send(typeof greeting === 'string' ? greeting : JSON.stringify(greeting));

  async function until(matches) {
    const signal = AbortSignal.timeout(PATIENCE);
    while (!messages.some(matches)) await once(socket, 'message', { signal });
    return messages.splice(0, messages.findIndex(matches) + 1);
  }

  return {
    socket,
    messages,
    get closed() {
      return Promise.race([closed, setTimeout(PATIENCE, 'still open', { ref: false })]);
    },
    until,
    hears: (topic) => until(({ topics }) => topics?.includes(topic)),
    close: () => socket.close(),
  };
}

/** A socket for this API client, once the server has admitted it. */
export async function listenAs(url, { token, councilId }) {
  const client = await openSocket(url, { token, councilId });
  await client.until(({ type }) => type === 'ready');
  return client;
}
