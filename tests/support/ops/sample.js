import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { inspect } from './installed-office.js';
import { owm, ROOT } from './program.js';

/** A backup of a small made-up office, as the first release wrote it. */
export const SAMPLE = `${ROOT}tests/ops/samples/release-1.0.0`;

export async function restoreSample(env) {
  await owm(['restore', SAMPLE], env);
  return env;
}

/** Every record of a stored office, in a form that is the same on both databases. */
export const rowsOf = (env) =>
  inspect(env, async ({ db }) => {
    const tables = {};
    for (const { name, schema = 'public' } of await db.introspection.getTables()) {
      if (schema !== 'public' || name.startsWith('case_search')) continue;
      const rows = await db.selectFrom(name).selectAll().execute();
      tables[name] = sortBy(
        rows.map((row) => omit(row, 'seq')),
        JSON.stringify,
      );
    }
    return tables;
  });
