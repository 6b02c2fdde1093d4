import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A way to a database that can go silent, as after a fail-over: what was open stays open, and
 * carries nothing ever again. It ends with the test `t`.
 */
export async function unreliableLink(databaseUrl, t) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const hold = (socket) => (sockets.add(socket), socket.on('error', () => {}));
  let isDown = false;

  const server = createServer({ allowHalfOpen: true }, (near) => {
    hold(near);
    if (!isDown) near.pipe(hold(connect(Number(port), hostname))).pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  const silenceOpenConnections = () => sockets.forEach((socket) => socket.unpipe().pause());
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    silenceOpenConnections,
    goDown() {
      isDown = true;
      silenceOpenConnections();
    },
    comeBack: () => (isDown = false),
  };
}
