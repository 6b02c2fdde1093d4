import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Every row of every table, by table, whatever tables there are. */
export async function storedRows({ db }) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = await db.selectFrom(name).selectAll().execute();
  }
  return tables;
}

/** The tables, and the files of the data folder (SQLite's own too), that hold one of these texts. */
export async function placesHolding(office, texts) {
  const contents = Object.entries(await storedRows(office)).map(([name, rows]) => [
    name,
    Buffer.from(JSON.stringify(rows)),
  ]);
  const folder = office.env.DATA_DIR;
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = path.join(entry.parentPath, entry.name);
    contents.push([path.relative(folder, file), await readFile(file)]);
  }
  return contents
    .filter(([, bytes]) => texts.some((text) => bytes.includes(text)))
    .map(([place]) => place);
}
