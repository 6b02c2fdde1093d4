import { check, read } from '../../server/imports/worker.js';

const OFFICE = { unverifiedReason: 'Imported', country: 'FR', currency: 'EUR' };

/** Reads and checks a file as the import's thread does, for a French council unless told. */
export async function open(content, { columns = null, office, ...choices } = {}) {
  const { problem, sheet } = await read(Buffer.from(content));
  return problem
    ? { problem }
    : check({ sheet, columns, choices, office: { ...OFFICE, ...office } });
}

/** Each row's required fields, or the codes of its errors. */
export const valuesOf = ({ rows }) =>
  rows.map(({ case: row, errors }) =>
    errors.length > 0
      ? errors.map(({ code }) => code).join()
      : [
          row.reference,
          row.court,
          row.creditorName,
          row.debtorName,
          row.address.text,
          row.amountDue,
        ],
  );
