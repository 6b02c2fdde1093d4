const SWEEP = 50;
const GOODBYE = 1000;
const GOING_AWAY = 1001;

/**
 * Lets a closing server end as soon as its requests have. Left alone, it would wait out each
 * keep-alive connection, and each phone that has gone silent.
 * @param {import('fastify').FastifyInstance} app
 */
export function endConnections({ server, websocketServer }) {
  for (const socket of websocketServer.clients) {
    socket.close(GOING_AWAY);
    setTimeout(() => socket.terminate(), GOODBYE).unref();
  }
  websocketServer.close();
  const sweep = setInterval(() => server.closeIdleConnections(), SWEEP).unref();
  server.once('close', () => clearInterval(sweep));
}
