/** @import { Encoding } from '../../domain/imports/import-schemas.js' */
/** @import { Sheet } from './sheet.js' */
import { fileTypeFromBuffer } from 'file-type';
import { LIMITS } from '../../domain/limits.js';
import { UnreadableFile } from './problems.js';
import { encodingOf, readCsv } from './read-csv.js';

/**
 * What a preview keeps of its file: a workbook's sheet, or a CSV's bytes in base64, so that they
 * can be read in another encoding.
 * @typedef {Sheet | { csv: string, encoding: Encoding }} Source
 */

// Named one by one, since text can start like a short signature: "BMCE" does like a bitmap.
const MISTAKEN_FORMATS = ['docx', 'odt', 'pptx', 'pdf', 'jpg', 'png', 'heic', 'gz'];
const ZIPPED_WORKBOOKS = ['xlsx', 'xlsm', 'ods', 'zip'];
/** The container of XLS, and of any workbook with a password. */
const OLD_WORKBOOK = 'cfb';

/**
 * Goes by content, since names and declared types are often wrong.
 * @param {Buffer} bytes
 * @returns {Promise<Source>}
 */
export async function readSource(bytes) {
  const { ext = '' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (MISTAKEN_FORMATS.includes(ext)) throw new UnreadableFile('import_wrong_format');
  const zipped = ZIPPED_WORKBOOKS.includes(ext);
  if (!zipped && ext !== OLD_WORKBOOK) {
    return { csv: bytes.toString('base64'), encoding: encodingOf(bytes) };
  }
  // Loading the workbook library takes longer than reading a morning's CSV.
  const { readWorkbook } = await import('./read-workbook.js');
  const sheet = await readWorkbook(bytes, zipped);
  // A workbook can repeat one long text in every cell at no cost to its size.
  let storedBytes = 0;
  for (const cell of sheet.rows.flatMap((row) => row.cells)) {
    storedBytes += Buffer.byteLength(JSON.stringify(cell));
    if (storedBytes > LIMITS.importBytes) throw new UnreadableFile('import_too_complex');
  }
  return sheet;
}

/**
 * @param {Source} source
 * @param {Encoding} [chosen] Counts only where the file leaves a doubt.
 */
export function openSource(source, chosen) {
  if (!('csv' in source)) return { sheet: source, encoding: null, encodingGuessed: false };
  const encodingGuessed = !source.encoding.startsWith('utf');
  const encoding = (encodingGuessed && chosen) || source.encoding;
  return { sheet: readCsv(Buffer.from(source.csv, 'base64'), encoding), encoding, encodingGuessed };
}
