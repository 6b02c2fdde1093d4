import { fileTypeFromBuffer } from 'file-type';
import { UnreadableFile } from './problems.js';
import { readCsv } from './read-csv.js';

// Named one by one, since text can start like a short signature: "BMCE" does like a bitmap.
// `cfb` is the old XLS, and any workbook with a password.
const MISTAKEN_FORMATS = ['cfb', 'ods', 'xlsm', 'docx', 'odt', 'pdf', 'jpg', 'png', 'heic', 'gz'];

/**
 * Goes by content, since names and declared types are often wrong.
 * @param {Buffer} bytes
 */
export async function readSheet(bytes) {
  if (bytes.length === 0) throw new UnreadableFile('import_empty');
  const { ext = '' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (MISTAKEN_FORMATS.includes(ext)) throw new UnreadableFile('import_wrong_format');
  if (ext !== 'xlsx' && ext !== 'zip') return readCsv(bytes);
  // Loading the workbook library takes longer than reading a morning's CSV.
  const { readWorkbook } = await import('./read-workbook.js');
  return readWorkbook(bytes);
}
