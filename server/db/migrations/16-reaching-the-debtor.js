/**
 * @typedef {object} Tables
 * @property {{ debtorPhone: string | null, accessNotes: string | null }} cases
 */

/** @type {import('../tables.js').Statements} */
export const statements = () => [
  'alter table cases add column "debtorPhone" text',
  'alter table cases add column "accessNotes" text',
];
