import { spawnSync } from 'node:child_process';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort, launch } from './program.js';

export const hasPgBouncer = spawnSync('pgbouncer', ['--version']).status === 0;

/** Gives the same database's address through a PgBouncer, which ends with the test `t`. */
export async function throughPgBouncer(databaseUrl, settings, t) {
  const { hostname, port, username, password } = new URL(databaseUrl);
  const folder = await mkdtemp(path.join(tmpdir(), 'owm-pgbouncer-'));
  await chmod(folder, 0o755);
  const ownPort = await freePort();
  const file = path.join(folder, 'pgbouncer.ini');
  await writeFile(
    file,
    [
      '[databases]',
      `* = host=${hostname} port=${port} user=${username} ${password && `password=${password}`}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${ownPort}`,
      'unix_socket_dir =',
      'auth_type = any',
      ...settings,
    ].join('\n'),
  );
  // It will not run as root.
  const program = launch('pgbouncer', process.getuid() === 0 ? ['-u', 'nobody', file] : [file]);
  t.after(() => program.stop().then(() => rm(folder, { recursive: true })));
  await program.prints(/process up/);
  return Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${ownPort}` }).href;
}
