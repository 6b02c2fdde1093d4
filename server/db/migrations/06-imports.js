/**
 * @typedef {object} Tables
 * @property {{ id: string, councilId: string, userId: string, fileName: string, sheet: string,
 *   columns: string, expiresAt: number }} import_previews
 *   `sheet` and `columns` are JSON. A preview holds party names, so it goes once saved or expired.
 * @property {{ id: string, councilId: string, userId: string, caseIds: string, skipped: number }} imports
 *   What saving the preview with the same id came to. `caseIds` is a JSON array.
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ uuid }) => [
  `create table import_previews (
    id ${uuid} primary key, "councilId" ${uuid} not null references councils (id),
    "userId" ${uuid} not null, "expiresAt" bigint not null, "fileName" text not null,
    columns text not null, sheet text not null)`,
  `create table imports (
    id ${uuid} primary key, "councilId" ${uuid} not null references councils (id),
    "userId" ${uuid} not null, skipped integer not null, "caseIds" text not null)`,
];
