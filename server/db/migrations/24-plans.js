/** @import { ExportFormat } from '../../../domain/exports/export-schemas.js' */

/**
 * @typedef {object} Tables
 * @property {{ format: ExportFormat, filter: string | null }} exports
 *   `filter` is the query of the exported list, as JSON.
 */

/** @type {import('../tables.js').Statements} */
export const statements = () => [
  `alter table exports add column format text not null default 'csv'`,
  `alter table exports add column filter text`,
];
