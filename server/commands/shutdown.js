/** @param {import('fastify').FastifyInstance} app */
export function closeOnSignal(app) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
}
