/**
 * @typedef {object} Tables
 * @property {{ choices: string }} import_previews
 *   JSON: what was chosen for the preview besides its columns.
 * @property {{ councilId: string, headingsKey: string, columns: string }} import_matchings
 *   How a council last matched a set of headings by hand. It holds no text from the file.
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ uuid }) => [
  `alter table import_previews add column choices text not null default '{}'`,
  `create table import_matchings (
    "councilId" ${uuid} not null references councils (id), "headingsKey" text not null,
    columns text not null, primary key ("councilId", "headingsKey"))`,
];
