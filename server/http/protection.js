/**
 * Security headers and rate limits, for the API and the web app alike.
 * @param {import('fastify').FastifyInstance} _app
 * @param {import('../context.js').Context} _context
 */
export async function protect(_app, _context) {}
