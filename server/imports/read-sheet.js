import { fileTypeFromBuffer } from 'file-type';
import { UnreadableFile } from './problems.js';
import { readCsv } from './read-csv.js';

/**
 * Goes by content, since names and declared types are often wrong. Text has no signature.
 * @param {Buffer} bytes
 */
export async function readSheet(bytes) {
  if (bytes.length === 0) throw new UnreadableFile('import_empty');
  const { ext, mime = 'text/csv' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (mime === 'text/csv') return readCsv(bytes);
  if (ext !== 'xlsx' && ext !== 'zip') throw new UnreadableFile('import_wrong_format');
  // Loading the workbook library takes longer than reading a morning's CSV.
  const { readWorkbook } = await import('./read-workbook.js');
  return readWorkbook(bytes);
}
