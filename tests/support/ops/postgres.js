import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from './program.js';

const DEBIAN = '/usr/lib/postgresql';

function tool(name) {
  if (!existsSync(DEBIAN)) return name;
  return path.join(DEBIAN, String(Math.max(...readdirSync(DEBIAN))), 'bin', name);
}

/** PostgreSQL will not run as root. */
function owner() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL server of the test's own, which it may stop. It ends with the process. */
export async function startPostgres() {
  const folder = mkdtempSync(path.join(tmpdir(), 'owm-pg-'));
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (name, ...args) =>
    execFileSync(tool(name), ['-D', `${folder}/data`, ...args], { ...user, cwd: folder });
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`;
  const server = {
    url: `postgres://owm@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', '-l', `${folder}/log`, '-o', options, 'start'),
    stop: (mode) => run('pg_ctl', '-m', mode, 'stop'),
  };
  run('initdb', '-U', 'owm', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  server.start();
  process.on('exit', () => {
    if (existsSync(`${folder}/data/postmaster.pid`)) server.stop('immediate');
    rmSync(folder, { recursive: true });
  });
  return server;
}

/** What `makeScratch` takes for each database. */
export const databaseServers = async () => ({
  SQLite: '',
  PostgreSQL: process.env.TEST_DATABASE_URL || (await startPostgres()).url,
});
