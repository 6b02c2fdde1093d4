/** @import { ExportScope } from '../../domain/exports/export-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Reader } from './sheet.js' */
import {
  DIALECT_OF_LANGUAGE,
  exportsOwnOnly,
  SHAPING_FLAGS,
} from '../../domain/exports/export-rules.js';
import { can } from '../../domain/permissions.js';

/** What a file is called when it covers the whole office, and when it covers one person's work. */
const NAMES = {
  en: {
    finance: ['finance', 'finance-my-cases'],
    cases: ['cases', 'my-cases'],
    tasks: ['tasks', 'my-tasks'],
  },
  fr: {
    finance: ['finances', 'finances-mes-dossiers'],
    cases: ['dossiers', 'mes-dossiers'],
    tasks: ['taches', 'mes-taches'],
  },
};

const FORMAT_NAMES = { comma: 'excel-en', semicolon: 'excel-fr' };

/**
 * The person's flags that shape a file, as an export's row stores them.
 * @type {(actor: Reader, scope: ExportScope) => string}
 */
export const shapingFlagsOf = (actor, scope) =>
  JSON.stringify(SHAPING_FLAGS[scope].filter((flag) => can(actor, flag)));

/** @param {Tables['exports']} job */
export const isOwnOnly = ({ permissions, scope }) =>
  exportsOwnOnly({ permissions: JSON.parse(permissions) }, scope);

/**
 * Two files of one period have one name only if they have the same coverage, language and format.
 * @param {Tables['exports']} job
 */
export function fileNameOf(job) {
  const { scope, from, to, language, dialect } = job;
  const [ofOffice, ofPerson] = NAMES[language][scope];
  const format = dialect === DIALECT_OF_LANGUAGE[language] ? '' : `_${FORMAT_NAMES[dialect]}`;
  return `${isOwnOnly(job) ? ofPerson : ofOffice}_${from}_${to}${format}.csv`;
}
