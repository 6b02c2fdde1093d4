/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Settings } from '../settings.js' */
/** @import { RateLimits } from './rate-limits.js' */
import helmet from 'helmet';
import { limitRates } from './rate-limits.js';

const SELF = "'self'";
const NONE = "'none'";

/** @param {Settings} settings */
function securityHeaders({ publicUrl, stadiaApiKey, geocoderUrl }) {
  const secure = publicUrl.startsWith('https:');
  // Older Safari does not count the page's own WebSocket as 'self'.
  const socket = publicUrl ? [new URL(publicUrl).origin.replace(/^http/, 'ws')] : [];
  const geocoder = stadiaApiKey ? [new URL(geocoderUrl).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        // react-native-web writes its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        fontSrc: [SELF],
        // Photos are shown and sent from the browser's own storage.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', ...socket, ...geocoder],
        manifestSrc: [SELF],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // These speak to browsers and plug-ins that cannot run the app.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}

/**
 * Security headers and rate limits, for the API and the web app alike.
 * @type {(app: FastifyInstance, context: Context, rateLimits?: RateLimits) => Promise<void>}
 */
export async function protect(app, { settings }, rateLimits) {
  // Built once: @fastify/helmet would build the policy again for every request.
  const setHeaders = securityHeaders(settings);
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  await limitRates(app, rateLimits);
}
