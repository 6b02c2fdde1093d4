import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { inspect } from './installed-office.js';
import { owm, ROOT } from './program.js';

export const RELEASES = ['1.0.0', '1.1.0'];

/** A backup of a small made-up office, as a release wrote it. */
export const sampleOf = (release) => `${ROOT}tests/ops/samples/release-${release}`;

export const SAMPLE = sampleOf(RELEASES[0]);

export async function restoreSample(env, release = RELEASES[0]) {
  await owm(['restore', sampleOf(release)], env);
  return env;
}

/** Every record of a stored office, in a form that is the same on both databases and after any restore. */
export const rowsOf = (env) =>
  inspect(env, async ({ db }) => {
    const tables = {};
    for (const { name, schema = 'public' } of await db.introspection.getTables()) {
      if (schema !== 'public') continue;
      const rows = await db.selectFrom(name).selectAll().execute();
      tables[name] = sortBy(
        rows.map((row) => omit(row, 'seq', 'epoch')),
        JSON.stringify,
      );
    }
    return tables;
  });
