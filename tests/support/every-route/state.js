import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** What a refused status change leaves on purpose: its entry, receipt and notification. */
const isKeptRefusal = (row) => Boolean(row.refusal) || row.eventType === 'change_not_applied';

/** Answers a function that reads every table, and the list of stored files, as text by name. */
export async function stateReader({ db, env }) {
  const tables = (await db.introspection.getTables())
    .map(({ name }) => name)
    // SQLite's search index follows `cases`.
    .filter((name) => !name.startsWith('case_search'));

  return async function readState({ withKeptRefusals = true } = {}) {
    const contents = tables.map(async (name) => {
      const rows = await db.selectFrom(name).selectAll().execute();
      return [name, withKeptRefusals ? rows : rows.filter((row) => !isKeptRefusal(row))];
    });
    const stored = await readdir(path.join(env.DATA_DIR, 'files'), { recursive: true });
    const entries = [
      ...(await Promise.all(contents)),
      ['files', stored.filter((key) => /\w{40}/.test(key))],
    ];
    return Object.fromEntries(entries.map(([name, rows]) => [name, JSON.stringify(rows)]));
  };
}

export const changedBetween = (before, after) =>
  Object.keys(before).filter((name) => before[name] !== after[name]);
