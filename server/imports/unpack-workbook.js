import { CFB } from '@e965/xlsx';
import yauzl from 'yauzl';
import { UnreadableFile } from './problems.js';
import { MAX_FILLED_ROWS, tooManyRows } from './sheet.js';

/** These bytes are held up to three times, outside the heap that the thread's ceiling bounds. */
export const MAX_UNPACKED_BYTES = 50 * 2 ** 20;
/** Borders on 40 columns, down to the last row, come to about this much. */
const MAX_SCANNED_BYTES = 2 ** 30;

const HOLDS_NO_CELLS = /\/$|\.(?:png|jpe?g|gif|emf|wmf|tiff?|bmp|svg)$|pivotCacheRecords/i;
const WORKSHEET = /worksheets\/[^/]+\.xml$/i;
// Only a row that states its number can go: the others are counted by their place.
const EMPTY_ROW =
  /<(?:\w+:)?row r="[^<>]*(?:\/>|>(?:\s*<(?:\w+:)?c\b[^<>]*(?:\/>|><\/(?:\w+:)?c>))*\s*<\/(?:\w+:)?row>)/g;
const HOLDS_A_VALUE = /[^>]<\/(?:\w+:)?[vt]>/;

const tooLarge = () =>
  new UnreadableFile('import_unpacks_too_large', { limit: MAX_UNPACKED_BYTES / 2 ** 20 });

/**
 * A sheet's XML without its empty rows. A sheet that is plainly too long is refused on the way.
 * @param {AsyncIterable<Buffer>} xml
 */
async function* withoutEmptyRows(xml) {
  let rest = '';
  let filledRows = 0;
  for await (const chunk of xml) {
    const text = rest + chunk.toString('latin1');
    // The last row may go on in the next chunk.
    const lastRow = Math.max(text.lastIndexOf('<row '), text.lastIndexOf(':row '));
    const end = lastRow > 0 ? text.lastIndexOf('<', lastRow) || text.length : text.length;
    rest = text.slice(end);
    const kept = text.slice(0, end).replace(EMPTY_ROW, '');
    const endedRows = kept.split('row>').slice(0, -1);
    filledRows += endedRows.filter((row) => HOLDS_A_VALUE.test(row)).length;
    if (filledRows > MAX_FILLED_ROWS) throw tooManyRows();
    if (kept) yield Buffer.from(kept, 'latin1');
  }
  yield Buffer.from(rest, 'latin1');
}

/**
 * The same workbook without pictures and empty rows, and of a bounded size. SheetJS holds a whole
 * sheet in memory, and borders drawn on whole columns make it a million rows long.
 * yauzl stops an entry that outgrows the size it declares.
 * @param {Buffer} bytes
 * @returns {Promise<Buffer>}
 */
export async function unpackWorkbook(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const unpacked = CFB.utils.cfb_new();
  let scanned = 0;
  let kept = 0;
  for await (const entry of zip.eachEntry()) {
    if (HOLDS_NO_CELLS.test(entry.fileName)) continue;
    const isSheet = WORKSHEET.test(entry.fileName);
    scanned += entry.uncompressedSize;
    if (scanned > MAX_SCANNED_BYTES) throw tooLarge();
    if (!isSheet && kept + entry.uncompressedSize > MAX_UNPACKED_BYTES) throw tooLarge();
    const content = await zip.openReadStreamPromise(entry);
    // Only the pages that are written to take memory.
    const part = Buffer.alloc(Math.min(entry.uncompressedSize, MAX_UNPACKED_BYTES - kept));
    let length = 0;
    for await (const chunk of isSheet ? withoutEmptyRows(content) : content) {
      kept += chunk.length;
      if (kept > MAX_UNPACKED_BYTES) throw tooLarge();
      length += chunk.copy(part, length);
    }
    CFB.utils.cfb_add(unpacked, entry.fileName, part.subarray(0, length), { unsafe: true });
  }
  return CFB.write(unpacked, { fileType: 'zip', type: 'buffer' });
}
