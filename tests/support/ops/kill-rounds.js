import { checkSqlite } from '../../../server/db/sqlite-file.js';
import { installOffice } from './installed-office.js';
import { assertExactlyOnce, startLoad } from './load.js';
import { serve } from './program.js';

/** Kills a busy server this many times, and fails unless every answered write is stored once. */
export async function killRounds(env, rounds) {
  const office = await installOffice(env);
  let server = await serve(env);
  const load = startLoad(office, () => server.url);
  try {
    for (let round = 0; round < rounds; round += 1) {
      await load.advances(1 + ((round * 17) % 40));
      await server.stop('SIGKILL');
      server = await serve(env);
    }
    await load.finish();
    await assertExactlyOnce(load, office, env, server.url);
  } finally {
    await server.stop();
  }
  if (!env.DATABASE_URL) checkSqlite(`${env.DATA_DIR}/office.sqlite`);
  return load;
}
