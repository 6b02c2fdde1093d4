/** @import { ExportFormat } from '../../../domain/exports/export-schemas.js' */

/**
 * @typedef {object} Tables
 * @property {{ format: ExportFormat, filter: string | null }} exports
 *   `filter` is the query of the exported list, as JSON.
 * @property {{ withdrawn: 0 | 1 }} tasks
 * @property {{ fromDueAt: number | null, toDueAt: number | null }} task_events
 */

/** @type {import('../tables.js').Statements} */
export const statements = () => [
  `alter table exports add column format text not null default 'csv'`,
  `alter table exports add column filter text`,
  `alter table tasks add column withdrawn smallint not null default 0`,
  `alter table task_events add column "fromDueAt" bigint`,
  `alter table task_events add column "toDueAt" bigint`,
];
