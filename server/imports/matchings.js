// A council's memory of the columns that it matched by hand.
/** @import { ImportColumns } from '../../domain/imports/import-schemas.js' */
/** @import { Work } from '../http/write.js' */

/** @type {(work: Work, headingsKey: string) => Promise<ImportColumns | null>} */
export async function recallMatching({ db, actor }, headingsKey) {
  const row = await db
    .selectFrom('import_matchings')
    .select('columns')
    .where('councilId', '=', actor.councilId)
    .where('headingsKey', '=', headingsKey)
    .executeTakeFirst();
  return row ? JSON.parse(row.columns) : null;
}

/** @type {(work: Work, headingsKey: string, columns: ImportColumns) => Promise<unknown>} */
export function rememberMatching({ db, actor }, headingsKey, matched) {
  const columns = JSON.stringify(matched);
  return db
    .insertInto('import_matchings')
    .values({ councilId: actor.councilId, headingsKey, columns })
    .onConflict((clash) => clash.columns(['councilId', 'headingsKey']).doUpdateSet({ columns }))
    .execute();
}
