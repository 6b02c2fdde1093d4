import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Answers a function that reads the rows of every table, and the keys of the stored files. */
export async function stateReader({ db, env }) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);

  return async function readState() {
    const rows = tables.map(async (name) => [
      name,
      await db.selectFrom(name).selectAll().execute(),
    ]);
    const stored = await readdir(path.join(env.DATA_DIR, 'files'), { recursive: true });
    const files = stored.filter((key) => /[0-9a-f]{40}/.test(key));
    return { ...Object.fromEntries(await Promise.all(rows)), files };
  };
}

/** What a refused status change leaves on purpose: its entry, receipt and notification. */
const isKeptRefusal = (row) => Boolean(row.refusal) || row.eventType === 'change_not_applied';

export function changedBetween(before, after, { keepsRefusal } = {}) {
  const textOf = (rows) =>
    JSON.stringify(keepsRefusal ? rows.filter((row) => !isKeptRefusal(row)) : rows);
  return Object.keys(before).filter((name) => textOf(before[name]) !== textOf(after[name]));
}
