import { utils, write } from '@e965/xlsx';
import sharp from 'sharp';

/** A multipart body with the one field `file`. */
export function fileForm(content, name = 'file', type = 'application/octet-stream') {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}

export const picture = (background = 'steelblue', width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } });

/** Stored on its side, as a phone held upright saves it, with the position where it was taken. */
export const phonePhoto = (width = 60, height = 40) =>
  picture('steelblue', width, height)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 41/1 31/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

export const PDF_BYTES = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<<>>\n%%EOF\n',
);

export const HEADINGS = ['reference', 'court', 'creditor', 'debtor', 'address', 'amount due'];

/** Made-up cases as rows under HEADINGS. */
export const caseRows = (count, prefix = 'IN') =>
  Array.from({ length: count }, (_, index) => [
    `${prefix}-${String(index + 1).padStart(5, '0')}`,
    'Tribunal judiciaire de Nancy',
    'Banque Exemple',
    `${['Hélène', 'Noël', 'Inès'][index % 3]} Essai ${index + 1}`,
    `${index + 1} rue des Essais, 54000 Nancy`,
    `${100 + index}.50`,
  ]);

export const toCsv = (rows) => rows.map((cells) => `${cells.join(';')}\r\n`).join('');

/**
 * A cell is a value, or one of SheetJS's cell objects. `finish` may format the sheet, or add others
 * to its workbook.
 */
export function toWorkbook(bookType, rows, finish) {
  const sheet = utils.aoa_to_sheet(rows);
  const workbook = utils.book_new(sheet, 'Cases');
  finish?.(sheet, workbook);
  return write(workbook, { type: 'buffer', bookType, bookSST: true, cellStyles: true });
}

export const toXlsx = (rows, finish) => toWorkbook('xlsx', rows, finish);
