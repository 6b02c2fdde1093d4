// What `owm serve` makes sure of before it listens.
/** @import { FastifyInstance } from 'fastify' */
/** @import { Settings } from '../settings.js' */
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '../http/refusal.js';
import { isLoopback } from '../loopback.js';
import { wrongSettings } from '../settings.js';

export const NO_WEB_APP =
  'The web app is not built, so only the API answers. Run `npm run build:web` in the checkout.';

/** @param {Settings} settings */
export const hasWebApp = ({ webRoot }) => existsSync(path.join(webRoot, 'index.html'));

/** @param {Settings} settings */
const facesNetwork = ({ host, trustedProxies, publicUrl }) =>
  !isLoopback(host) ||
  trustedProxies !== undefined ||
  (publicUrl !== '' && !isLoopback(new URL(publicUrl).hostname));

/** @type {((settings: Settings) => Promise<string | undefined>)[]} */
const CHECKS = [
  async function https(settings) {
    if (!facesNetwork(settings) || settings.publicUrl.startsWith('https:')) return;
    return 'PUBLIC_URL: a server that faces a network needs its https address';
  },

  async function mail(settings) {
    if (!facesNetwork(settings) || settings.smtpUrl) return;
    return 'SMTP_URL: a server that faces a network needs it to send codes';
  },

  async function firebase({ firebaseCredentials }) {
    if (!firebaseCredentials) return;
    const account = await readFile(firebaseCredentials, 'utf8')
      .then(JSON.parse)
      .catch(() => null);
    if (account?.project_id && account.client_email && account.private_key) return;
    return "FIREBASE_CREDENTIALS: give the path of a service account's JSON key that this user can read";
  },
];

/** @param {Settings} settings */
export async function checkSettings(settings) {
  const verdicts = await Promise.all(CHECKS.map((check) => check(settings)));
  const problems = verdicts.filter((verdict) => verdict !== undefined);
  if (problems.length > 0) throw wrongSettings(problems);
}

/**
 * A proxy that the settings do not mention would put a trial server on a network unchecked, or
 * give a whole country one sign-in throttle.
 * @param {FastifyInstance} app
 */
export function refuseProxies(app) {
  const message =
    'This server is behind a proxy. Its operator must set TRUST_PROXY and PUBLIC_URL.';
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const isForwarded = headers['x-forwarded-for'] ?? headers.forwarded;
    done(isForwarded ? new Refusal(503, 'proxy_not_set', { message }) : undefined);
  });
}
