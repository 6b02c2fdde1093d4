/** @import { Encoding } from '../../domain/imports/import-schemas.js' */
/** @import { Row, Sheet } from './sheet.js' */
import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { unescapeFormula } from '../../domain/exports/csv-formula.js';
import { UnreadableFile } from './problems.js';
import {
  findKnownHeader,
  hasContent,
  HEADER_SEARCH_ROWS,
  MAX_FILLED_ROWS,
  splitAtHeader,
  tooManyRows,
  withinColumnLimit,
} from './sheet.js';

const SEPARATORS = [',', ';', '\t', '|'];

/**
 * The encodings that our offices use, under the names that chardet gives them.
 * @type {Record<string, Encoding | undefined>}
 */
const DETECTED = {
  'UTF-8': 'utf-8',
  'UTF-16LE': 'utf-16le',
  'UTF-16BE': 'utf-16be',
  'ISO-8859-1': 'windows-1252',
  'windows-1252': 'windows-1252',
  'windows-1256': 'windows-1256',
};

/** @type {(bytes: Buffer) => Encoding} */
export function encodingOf(bytes) {
  // chardet ranks valid UTF-8 with few accents below Latin-1, which would give "ZoÃ©".
  if (isUtf8(bytes)) return 'utf-8';
  const [likeliest] = chardet.analyse(bytes).flatMap(({ name }) => DETECTED[name] ?? []);
  return likeliest ?? 'windows-1252';
}

/**
 * Only the headings are shown to the library: titles and decimal commas would mislead it.
 * @param {string} text
 */
function separatorOf(text) {
  const lines = text.split(/\n+/, HEADER_SEARCH_ROWS);
  const headings = lines[findKnownHeader(lines.map((line) => line.split(/[,;\t|]/)))];
  const sample = headings ?? lines.join('\n');
  return Papa.parse(sample, { delimitersToGuess: SEPARATORS, skipEmptyLines: true }).meta.delimiter;
}

/**
 * `="00123"` is how programs keep Excel from dropping the zeros.
 * @param {string} cell
 */
const withoutEscapes = (cell) => /^\s*="([^"]*)"\s*$/.exec(cell)?.[1] ?? unescapeFormula(cell);

/**
 * Lines are numbered as a spreadsheet shows them: a line break inside a cell does not count.
 * @param {Buffer} bytes
 * @param {Encoding} encoding
 * @returns {Sheet}
 */
export function readCsv(bytes, encoding) {
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n').trimEnd();
  if (text.includes('\0')) throw new UnreadableFile('import_wrong_format');
  const delimiter = separatorOf(text);
  // The library takes a cell as quoted only if the quote is its first character.
  const spacesBeforeQuote = new RegExp(`(^|[${delimiter}]) +(?="(?:"")*(?!"))`, 'gm');
  /** @type {Row[]} */
  const rows = [];
  let line = 0;
  Papa.parse(text.replace(spacesBeforeQuote, '$1'), {
    delimiter,
    newline: '\n',
    // The fast mode holds every line at once, and Excel may write a million empty ones.
    fastMode: false,
    /** @param {Papa.ParseStepResult<string[]>} record */
    step({ data: cells, errors }) {
      line += 1;
      if (errors.length > 0) throw new UnreadableFile('import_open_quote', { line });
      if (!hasContent(cells)) return;
      if (rows.length === MAX_FILLED_ROWS) throw tooManyRows();
      rows.push({ line, cells: withinColumnLimit(cells).map(withoutEscapes) });
    },
  });
  return { name: null, otherSheets: [], ...splitAtHeader(rows) };
}
