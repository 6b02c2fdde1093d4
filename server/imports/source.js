/** @import { Encoding } from '../../domain/imports/import-schemas.js' */
/** @import { Sheet } from './sheet.js' */
import { deflateSync, inflateSync } from 'node:zlib';
import { fileTypeFromBuffer } from 'file-type';
import { LIMITS } from '../../domain/limits.js';
import { UnreadableFile } from './problems.js';
import { encodingOf, readCsv } from './read-csv.js';

/**
 * What a preview keeps of its file: a workbook's sheet, or a CSV's bytes, so that they can be read
 * in another encoding. Both are packed. Release 1.1.0 stored a plain sheet.
 * @typedef {Sheet | { workbook: string } | { csv: string, encoding: Encoding }} Source
 */

// Named one by one, since text can start like a short signature: "BMCE" does like a bitmap.
const MISTAKEN_FORMATS = ['docx', 'odt', 'pptx', 'pdf', 'jpg', 'png', 'heic', 'gz'];
const ZIPPED_WORKBOOKS = ['xlsx', 'xlsm', 'ods', 'zip'];
/** The container of XLS, and of any workbook with a password. */
const OLD_WORKBOOK = 'cfb';
const MAX_PACKED_BYTES = 8 * 2 ** 20;

/**
 * The threads and the database each copy a stored sheet several times, so it must be small.
 * @param {Buffer | string} content
 */
function pack(content) {
  const packed = deflateSync(content, { level: 1 });
  if (packed.length > MAX_PACKED_BYTES) throw new UnreadableFile('import_too_complex');
  return packed.toString('base64');
}

/** @param {string} packed */
const unpack = (packed) => inflateSync(Buffer.from(packed, 'base64'));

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
    return { csv: pack(bytes), encoding: encodingOf(bytes) };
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
  return { workbook: pack(JSON.stringify(sheet)) };
}

/**
 * @param {Source} source
 * @param {Encoding} [chosen] Counts only where the file leaves a doubt.
 */
export function openSource(source, chosen) {
  if (!('csv' in source)) {
    /** @type {Sheet} */
    const sheet = 'workbook' in source ? JSON.parse(unpack(source.workbook).toString()) : source;
    return { sheet, encoding: null, encodingGuessed: false };
  }
  const encodingGuessed = !source.encoding.startsWith('utf');
  const encoding = (encodingGuessed && chosen) || source.encoding;
  return { sheet: readCsv(unpack(source.csv), encoding), encoding, encodingGuessed };
}
