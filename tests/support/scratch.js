import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function run(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty PostgreSQL database when a server is named. */
export async function makeScratch(serverUrl = process.env.TEST_DATABASE_URL) {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'owm-')) };
  const name = `owm_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) {
    await run(serverUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      if (serverUrl) await run(serverUrl, `drop database ${name} with (force)`);
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
