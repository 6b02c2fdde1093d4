import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Fastify from 'fastify';
import { serveWebApp } from '../../server/http/web-app.js';

test('a browser keeps the bundle for good, and asks again for the page behind any link', async (t) => {
  const root = await mkdtemp(path.join(tmpdir(), 'owm-web-'));
  t.after(() => rm(root, { recursive: true }));
  const bundle = `index-${'0a'.repeat(16)}.js`;
  await writeFile(path.join(root, 'index.html'), 'the page');
  await writeFile(path.join(root, bundle), 'the bundle');
  const app = Fastify();
  await serveWebApp(app, root);

  async function open(url) {
    const { body, headers } = await app.inject(url);
    return [body, headers['cache-control']];
  }
  assert.deepEqual(await open(`/${bundle}`), ['the bundle', 'max-age=31536000, immutable']);
  for (const link of ['/', '/cases/12', '/sign-in?email=a.b%40demo.example'])
    assert.deepEqual(await open(link), ['the page', 'no-cache'], link);
});
