// Text as format 12 folds it. The rules are repeated here, so that later changes leave this alone.
/** @import { Db, Dialect } from '../tables.js' */
import { sql } from 'kysely';

const BATCH = 1000;

/** @type {Record<string, string>} */
const SPELLINGS = { ٱ: 'ا', ى: 'ي', ة: 'ه', œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', ı: 'i' };

/** @param {string} text */
const asSeen = (text) =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\p{Dash}\u2043]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** @param {string} text */
export const fold = (text) =>
  asSeen(
    text
      .replace(/[’‘‛ʼʻʾʿ`´′]/g, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u0300-\u036f]|[\u0610-\u061a\u064b-\u065f\u0670]|\u0640/g, '')
      .replace(/[ٱىةœæßøłı]/g, (letter) => SPELLINGS[letter]),
  );

/** @param {string} folded */
export const dropPunctuation = (folded) =>
  asSeen(folded.replace(/(?<!\d)[-.,;:/·،؛]|[-.,;:/·،؛](?!\d)/g, '').replace(/['"“”„«»‹›()]/g, ''));

/** @param {string[]} parts */
const searchText = (parts) => dropPunctuation(fold(parts.join(' ')));

/**
 * A case whose new key is taken keeps its old one, so that both still open.
 * @type {(db: Db, stored: { id: string, councilId: string, reference: string, referenceKey: string }) => Promise<void>}
 */
async function renewReferenceKey(db, { id, councilId, reference, referenceKey }) {
  const key = asSeen(reference).normalize('NFC').toLowerCase();
  if (key === referenceKey) return;
  const twin = db
    .selectFrom('cases')
    .select('id')
    .where('councilId', '=', councilId)
    .where('referenceKey', '=', key);
  if (await twin.executeTakeFirst()) return;
  await db.updateTable('cases').set({ referenceKey: key }).where('id', '=', id).execute();
}

/** @param {Db} db @param {Dialect} dialect */
export async function foldCasesAgain(db, { uuid }) {
  const cases = db
    .selectFrom('cases as c')
    .innerJoin('addresses as a', 'a.id', 'c.addressId')
    .select(['c.id', 'c.councilId', 'reference', 'referenceKey', 'creditorName', 'debtorName'])
    .select('a.text')
    .orderBy('c.id')
    .limit(BATCH);
  let rows = await cases.execute();
  while (rows.length > 0) {
    const texts = rows.map(({ id, reference, text, creditorName, debtorName }) => {
      const all = searchText([reference, text, creditorName, debtorName]);
      return sql`(cast(${id} as ${sql.raw(uuid)}), ${all}, ${searchText([reference, text])})`;
    });
    await sql`with texts (id, whole, restricted) as (values ${sql.join(texts)})
      update cases set "searchAll" = whole, "searchRestricted" = restricted
      from texts where cases.id = texts.id`.execute(db);
    for (const row of rows) await renewReferenceKey(db, row);
    rows = await cases.where('c.id', '>', rows[rows.length - 1].id).execute();
  }
}
