/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */
import { isOlder } from '../../domain/accounts/app-versions.js';
import { can, FLAGS } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { identifySender } from '../held/sender.js';
import { forbidden } from '../http/refusal.js';
import { appVersionOf, identify, memberOf } from './identify.js';

/**
 * Every route needs an active member unless its `config.access` says otherwise.
 * @type {(api: FastifyInstance, context: Context) => void}
 */
export function guardRoutes(api, context) {
  api.decorateRequest('signIn');
  api.decorateRequest('actor');
  api.decorateRequest('sender');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-server-time', toIso(context.now()));
    // An old app is told, and never refused: it may hold work that exists nowhere else.
    const appVersion = appVersionOf(request);
    const { minAppVersion } = context.settings;
    if (appVersion && isOlder(appVersion, minAppVersion))
      reply.header('x-app-update', minAppVersion);
    const { access, flags } = request.routeOptions.config;
    if (access === 'public') return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (access === 'sender') return identifySender(context, request, token);
    request.signIn = await identify(context, token, appVersion);
    if (access === 'account') return;

    const actor = memberOf(request.signIn, request.headers['x-council-id']);
    request.actor = actor;
    // The app drops its cache when this changes.
    reply.header('x-rights', FLAGS.map((flag) => Number(can(actor, flag))).join(''));
    if (flags && !flags.some((flag) => can(actor, flag))) throw forbidden();
  });
}
