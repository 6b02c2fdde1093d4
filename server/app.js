/** @import { FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault, RouteOptions } from 'fastify' */
/** @import { ZodTypeProvider } from 'fastify-type-provider-zod' */
/** @import { Context } from './context.js' */
/** @import { RateLimits } from './http/rate-limits.js' */
import fastifyMultipart from '@fastify/multipart';
import fastifySwagger from '@fastify/swagger';
import fastifyWebsocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { LIMITS } from '../domain/limits.js';
import { MINUTE } from '../domain/time.js';
import manifest from '../package.json' with { type: 'json' };
import { adminRoutes } from './admin/routes.js';
import { attachmentRoutes } from './attachments/routes.js';
import { guardRoutes } from './auth/guard.js';
import { authRoutes } from './auth/routes.js';
import { caseRoutes } from './cases/routes.js';
import { councilRoutes } from './councils/routes.js';
import { documentRoutes } from './documents/routes.js';
import { exportRoutes } from './exports/routes.js';
import { financeRoutes } from './finance/routes.js';
import { compressAnswers } from './http/compression.js';
import { leaveOutKnownRows } from './http/digests.js';
import { heldRoutes } from './held/routes.js';
import { endConnections } from './http/end-connections.js';
import { sendError } from './http/errors.js';
import { loggerOptions, logRequests } from './http/logging.js';
import { metaRoutes } from './http/meta-routes.js';
import { receiptRoutes } from './http/receipt-routes.js';
import { protect } from './http/protection.js';
import { enforceSchemas } from './http/schemas.js';
import { refuseUnreadable } from './http/unreadable-request.js';
import { serveWebApp } from './http/web-app.js';
import { importRoutes } from './imports/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { offlineRoutes } from './offline/routes.js';
import { overviewRoutes } from './overview/routes.js';
import { paymentRoutes } from './payments/routes.js';
import { fieldRoutes } from './tasks/field-routes.js';
import { taskRoutes } from './tasks/routes.js';
import { timelineRoutes } from './tasks/timeline-routes.js';
import { uploadRoutes } from './uploads/routes.js';

/**
 * @typedef {FastifyInstance<RawServerDefault, RawRequestDefaultExpression, RawReplyDefaultExpression, FastifyBaseLogger, ZodTypeProvider>} Api
 * @typedef {(api: Api, context: Context) => void | Promise<void>} Routes
 */

/** @type {Routes[]} */
const FEATURES = [
  metaRoutes,
  receiptRoutes,
  authRoutes,
  councilRoutes,
  taskRoutes,
  fieldRoutes,
  heldRoutes,
  timelineRoutes,
  caseRoutes,
  offlineRoutes,
  attachmentRoutes,
  uploadRoutes,
  importRoutes,
  financeRoutes,
  paymentRoutes,
  exportRoutes,
  documentRoutes,
  notificationRoutes,
  overviewRoutes,
  adminRoutes,
];

/**
 * Closing the app finishes its requests and jobs, and then closes the database.
 * @param {Context} context
 * @param {{ logStream?: import('node:stream').Writable, rateLimits?: RateLimits }} [options]
 */
export async function buildApp(context, { logStream, rateLimits } = {}) {
  const { settings } = context;
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    // Counts from the last byte either way, so a transfer that moves is never cut.
    connectionTimeout: 2 * MINUTE,
    trustProxy: settings.trustedProxies ?? false,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
    // A request that a proxy has already sent here is served, not refused, while the server stops.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  app.addHook('onReady', async () => context.jobs.start(context, app.log));
  app.addHook('onClose', async () => {
    await context.jobs.stop();
    await context.database.close();
  });

  await protect(app, context, rateLimits);
  await app.register(fastifyWebsocket, {
    options: { maxPayload: 4096 },
    // Anyone can send a bad frame, so it is no error of ours to log.
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: async () => endConnections(app),
  });
  await app.register(fastifyMultipart);
  await app.register(fastifySwagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Organization Workflow Management', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });

  /** @type {RouteOptions[]} */
  const routes = [];
  await app.register(
    async (api) => {
      await compressAnswers(api);
      leaveOutKnownRows(api);
      enforceSchemas(api, routes);
      guardRoutes(api, context);
      logRequests(api);
      for (const feature of FEATURES) await feature(api.withTypeProvider(), context);
    },
    { prefix: '/api' },
  );
  await serveWebApp(app, settings.webRoot);
  return { app, routes };
}

/** @type {(app: FastifyInstance, settings: Context['settings']) => Promise<string>} */
export async function listen(app, settings) {
  const { host, port } = settings;
  const url = await app.listen({ host, port }).catch(async (error) => {
    await app.close();
    const problem = {
      EADDRINUSE: `PORT: ${port} is in use on ${host}. Stop what listens there, or choose another.`,
      EACCES: `PORT: this user may not listen on ${port}. Choose one above 1023.`,
      EADDRNOTAVAIL: `HOST: ${host} is not an address of this machine.`,
    }[String(error.code)];
    throw problem ? new Error(problem) : error;
  });
  settings.publicUrl ||= url;
  return url;
}

/**
 * @param {Context} context
 * @param {Parameters<typeof buildApp>[1]} [options]
 */
export async function startServer(context, options) {
  const built = await buildApp(context, options);
  return { ...built, url: await listen(built.app, context.settings) };
}
