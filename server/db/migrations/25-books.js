/** @import { PaymentMethod } from '../../../domain/finance/finance-schemas.js' */

/**
 * @typedef {object} Tables
 * @property {{ method: PaymentMethod | null, label: string | null }} finance_lines
 * @property {{ bookedOn: string | null }} case_events
 *   The day on which it counts in the books, where that is not the day of `at`.
 * @property {{ councilId: string, through: string }} closed_books
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => {
  const date = kind === 'sqlite' ? 'text' : 'text collate "C"';
  return [
    `alter table finance_lines add column method text`,
    `alter table finance_lines add column label text`,
    `alter table case_events add column "bookedOn" text`,
    `create table closed_books (
      "councilId" ${uuid} primary key references councils (id), through ${date} not null)`,
  ];
};
