/** @import { FastifyInstance } from 'fastify' */
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from './refusal.js';

// The bundler puts a hash of the content in these files' names.
const HASHED = /[.-][0-9a-f]{32}(?:@\dx)?\.[\w.]+$/;

/**
 * Serves the web build, and its page for every address that the app's own links own.
 * @param {FastifyInstance} app
 * @param {string} root
 */
export async function serveWebApp(app, root) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, file) =>
      reply.header('cache-control', HASHED.test(file) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const [pathname] = request.url.split('?');
    const isPage = /^(?:GET|HEAD)$/.test(request.method) && !/^\/api(?:\/|$)/.test(pathname);
    if (!isPage || path.extname(pathname)) throw notFound();
    return reply.sendFile('index.html');
  });
}
