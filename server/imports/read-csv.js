/** @import { Row, Sheet } from './sheet.js' */
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { unescapeFormula } from '../../domain/exports/csv-formula.js';
import { UnreadableFile } from './problems.js';
import {
  HEADER_SEARCH_ROWS,
  MAX_FILLED_ROWS,
  findHeader,
  hasContent,
  splitAtHeader,
  tooManyRows,
  withinColumnLimit,
} from './sheet.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 256 * 1024;

/** @param {Buffer} bytes */
function decode(bytes) {
  // Reading 20 MB would take the library seconds, and plain ASCII tells it nothing.
  const firstAccent = bytes.findIndex((byte) => byte > 127);
  const start = firstAccent < SAMPLE_BYTES / 2 ? 0 : firstAccent;
  const encoding = chardet.detect(bytes.subarray(start, start + SAMPLE_BYTES)) ?? '';
  if (!iconv.encodingExists(encoding)) throw new UnreadableFile('import_wrong_format');
  return iconv.decode(bytes, encoding);
}

/**
 * Only the headings are shown to the library: titles and decimal commas would mislead it.
 * @param {string} text
 */
function separatorOf(text) {
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROWS);
  const headings = lines[findHeader(lines.map((line) => line.split(/[,;\t|]/)))];
  const sample = headings ?? lines.join('\n');
  return Papa.parse(sample, { delimitersToGuess: SEPARATORS, skipEmptyLines: true }).meta.delimiter;
}

/**
 * Excel writes formatted empty rows as bare separators, a million of them at times. The library
 * passes over an empty line at once, but builds an Error for each row of another width.
 * @param {string} text
 * @param {string} separator
 */
function withoutBareSeparators(text, separator) {
  let inCell = false;
  let read = 0;
  return text.replace(new RegExp(`^[${separator} \\t\\r\\n]+$`, 'gm'), (lines, start) => {
    for (; read < start; read += 1) if (text[read] === '"') inCell = !inCell;
    if (inCell) return lines;
    return start + lines.length === text.length ? '' : lines.replace(/[^\r\n]+/g, '');
  });
}

/**
 * Lines are numbered as a spreadsheet shows them: a line break inside a cell does not count.
 * @param {Buffer} bytes
 * @returns {Sheet}
 */
export function readCsv(bytes) {
  const text = decode(bytes);
  const separator = separatorOf(text);
  /** @type {Row[]} */
  const rows = [];
  let records = 0;
  try {
    parse(withoutBareSeparators(text, separator).trimEnd(), {
      delimiter: separator,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record: (cells, { empty_lines: emptyLines }) => {
        records += 1;
        if (records > MAX_FILLED_ROWS) throw tooManyRows();
        if (!hasContent(cells)) return null;
        const line = records + emptyLines;
        rows.push({ line, cells: withinColumnLimit(cells).map(unescapeFormula) });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFile('import_open_quote', {
      line: records + Number(error.empty_lines) + 1,
    });
  }
  return { name: null, otherSheets: [], ...splitAtHeader(rows) };
}
