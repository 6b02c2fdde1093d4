/**
 * @typedef {object} Tables
 * @property {{ id: 1, secretKey: string }} installation
 *   One row. `secretKey` is where the file store keeps the server's secret.
 */

/** @type {import('../tables.js').Statements} */
export const statements = () => [
  `create table installation (id smallint primary key check (id = 1), "secretKey" text not null)`,
];
