/** @import { ColumnType } from 'kysely' */
/** @import { CsvDialect, ExportScope, ExportStatus } from '../../../domain/exports/export-schemas.js' */
/** @import { Language } from '../../../domain/fields.js' */
/** @import { LineKind } from '../../../domain/finance/finance-schemas.js' */

/**
 * A sum of cents can pass 2^53, so it is written as a bigint and read only through a cast to text.
 * @typedef {ColumnType<unknown, bigint, bigint>} Sum
 */

/**
 * `finance_sums`, `outstanding_changes` and `case_outstanding` are derived: see `rebuildFinance`.
 * @typedef {object} Tables
 * @property {{ id: string, councilId: string, caseId: string, kind: LineKind, amount: number,
 *   date: string, agentId: string | null, reversesId: string | null, reason: string | null,
 *   createdBy: string, createdAt: number }} finance_lines
 *   A reversal has the kind and agent of the line that it reverses, and the opposite amount.
 * @property {{ councilId: string, span: 'month' | 'day', period: string, agentId: string,
 *   billed: Sum, costs: Sum, collected: Sum }} finance_sums
 *   `period` is YYYY-MM or YYYY-MM-DD. Lines without an agent are under the nil UUID.
 * @property {{ councilId: string, span: 'month' | 'day', period: string, change: Sum }} outstanding_changes
 * @property {{ caseId: string, changes: string }} case_outstanding
 *   What this case has added to `outstanding_changes`, as JSON: `[[date, cents], ...]`.
 * @property {{ id: string, councilId: string, userId: string, scope: ExportScope, from: string,
 *   to: string, language: Language, dialect: CsvDialect, status: ExportStatus,
 *   failure: string | null, rowsWritten: number, rowCount: number | null, permissions: string,
 *   fileKey: string, createdAt: number, expiresAt: number | null }} exports
 *   `permissions` is a JSON array of the flags that shaped the file.
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => {
  const clustered = kind === 'sqlite' ? 'without rowid' : '';
  const date = kind === 'sqlite' ? 'text' : 'text collate "C"';
  return [
    `create table finance_lines (
      id ${uuid} primary key, "councilId" ${uuid} not null,
      "caseId" ${uuid} not null references cases (id), kind text not null, amount bigint not null,
      date ${date} not null, "agentId" ${uuid}, "reversesId" ${uuid}, reason text,
      "createdBy" ${uuid} not null, "createdAt" bigint not null,
      foreign key ("councilId", "agentId") references memberships ("councilId", "userId"))`,
    `create index finance_lines_by_date on finance_lines ("councilId", date, id)`,
    `create index finance_lines_by_agent on finance_lines ("councilId", "agentId", date, id)`,
    `create index finance_lines_by_case on finance_lines ("caseId", date, id)`,
    `create unique index finance_lines_reversed on finance_lines ("reversesId")
      where "reversesId" is not null`,
    `create table finance_sums (
      "councilId" ${uuid} not null, span text not null, period ${date} not null,
      "agentId" ${uuid} not null, billed bigint not null, costs bigint not null,
      collected bigint not null, primary key ("councilId", span, period, "agentId")) ${clustered}`,
    `create table outstanding_changes (
      "councilId" ${uuid} not null, span text not null, period ${date} not null,
      change bigint not null, primary key ("councilId", span, period)) ${clustered}`,
    `create table case_outstanding (
      "caseId" ${uuid} primary key references cases (id), changes text not null) ${clustered}`,
    `create table exports (
      id ${uuid} primary key, "councilId" ${uuid} not null references councils (id),
      "userId" ${uuid} not null, scope text not null, "from" text not null, "to" text not null,
      language text not null, dialect text not null, status text not null, failure text,
      "rowsWritten" integer not null, "rowCount" integer, permissions text not null,
      "fileKey" text not null, "createdAt" bigint not null, "expiresAt" bigint)`,
    `create index exports_by_user on exports ("userId", "councilId", id)`,
  ];
};
