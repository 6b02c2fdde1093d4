/** @import { ExportScope } from '../../domain/exports/export-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Tables } from '../db/tables.js' */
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
    creditors: ['creditors', 'creditors-my-cases'],
    cases: ['cases', 'my-cases'],
    tasks: ['tasks', 'my-tasks'],
    reports: ['visit-reports', 'visit-reports'],
  },
  fr: {
    finance: ['finances', 'finances-mes-dossiers'],
    creditors: ['creanciers', 'creanciers-mes-dossiers'],
    cases: ['dossiers', 'mes-dossiers'],
    tasks: ['taches', 'mes-taches'],
    reports: ['rapports-de-visite', 'rapports-de-visite'],
  },
};

const LIST_NAMES = { en: 'list', fr: 'liste' };
const DIALECT_NAMES = { comma: 'excel-en', semicolon: 'excel-fr' };

/**
 * The person's flags that shape a file, as an export's row stores them.
 * @type {(actor: Member, scope: ExportScope) => string}
 */
export const shapingFlagsOf = (actor, scope) =>
  JSON.stringify(SHAPING_FLAGS[scope].filter((flag) => can(actor, flag)));

/** @param {Tables['exports']} job */
export const isOwnOnly = ({ permissions, scope }) =>
  exportsOwnOnly({ permissions: JSON.parse(permissions) }, scope);

/** @param {Tables['exports']} job */
export function contentNameOf(job) {
  const [ofOffice, ofPerson] = NAMES[job.language][job.scope];
  const name = isOwnOnly(job) ? ofPerson : ofOffice;
  return job.filter ? `${name}-${LIST_NAMES[job.language]}` : name;
}

/**
 * Two files of one period have one name only if they have the same coverage, language and format,
 * or are both of a list: its search may be a party's name, which has no place there.
 * @param {Tables['exports']} job
 */
export function fileNameOf(job) {
  const { from, to, language, dialect, format } = job;
  if (job.scope === 'reports') return `${NAMES[language].reports[0]}_${from}.${format}`;
  const isUsual = format !== 'csv' || dialect === DIALECT_OF_LANGUAGE[language];
  const ending = isUsual ? '' : `_${DIALECT_NAMES[dialect]}`;
  return `${contentNameOf(job)}_${from}_${to}${ending}.${format}`;
}
