/** @import { CsvDialect, ExportFormat, ExportScope, SheetScope } from './export-schemas.js' */
/** @import { Language } from '../fields.js' */
/** @import { Actor, Flag } from '../permissions.js' */
import { PDF } from '../cases/attachment-schemas.js';
import { canHaveDocuments } from '../documents/document-rules.js';
import { XLSX_TYPE } from '../imports/import-schemas.js';
import { can } from '../permissions.js';

/**
 * Everyone may read some cases and tasks; an export holds just those.
 * @type {Record<SheetScope, Flag[]>}
 */
const NEEDED_FLAGS = {
  finance: ['data.export', 'finance.view'],
  creditors: ['data.export', 'finance.view', 'case.view_parties'],
  cases: ['data.export'],
  tasks: ['data.export'],
};

/** @type {(actor: Pick<Actor, 'permissions'>, scope: ExportScope) => boolean} */
export const canExport = (actor, scope) =>
  scope === 'reports'
    ? canHaveDocuments(actor)
    : NEEDED_FLAGS[scope].every((flag) => can(actor, flag));

/** @param {ExportScope | undefined} scope */
export const isOfMoney = (scope) => scope === 'finance' || scope === 'creditors';

/**
 * The flags that decide which rows and columns a file holds.
 * @type {Record<ExportScope, Flag[]>}
 */
export const SHAPING_FLAGS = {
  finance: ['case.view_all', 'case.view_parties'],
  creditors: ['case.view_all'],
  cases: ['case.view_all', 'case.view_parties', 'finance.view'],
  tasks: ['task.view_all', 'case.view_parties', 'finance.view'],
  reports: ['task.view_all', 'case.view_all'],
};

/**
 * Whether a file holds only the person's own tasks, or the cases that they created or have a task on.
 * @type {(actor: Pick<Actor, 'permissions'>, scope: ExportScope) => boolean}
 */
export const exportsOwnOnly = (actor, scope) =>
  !can(actor, scope === 'tasks' ? 'task.view_all' : 'case.view_all');

/**
 * What Excel expects in each language.
 * @type {Record<Language, CsvDialect>}
 */
export const DIALECT_OF_LANGUAGE = { en: 'comma', fr: 'semicolon' };

/** @type {Record<ExportFormat, string>} */
export const EXPORT_MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: XLSX_TYPE,
  pdf: PDF,
};
