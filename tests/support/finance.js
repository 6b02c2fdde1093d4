import assert from 'node:assert/strict';
import Papa from 'papaparse';
import { readStatement } from '../../server/finance/statement.js';

export const lineBody = (record, changes = {}) => ({
  caseId: record.id,
  kind: 'fee',
  amount: '100.00',
  date: '2027-03-10',
  ...changes,
});

/** Every item of a paged list, read a few at a time. */
export async function allPages(client, path, limit = 7) {
  const items = [];
  let next;
  do {
    const page = await client.ok.get(`${path}&limit=${limit}${next ? `&cursor=${next}` : ''}`);
    items.push(...page.items);
    next = page.next;
  } while (next);
  return items;
}

/** The data of a creditor's statement, as a member of the first council would get it. */
export async function statementFor(office, name, query, limits) {
  const { id, memberships } = await office.as(name).ok.get('/me');
  const [{ council, permissions }] = memberships;
  return readStatement(office.db, { id, councilId: council.id, permissions }, query, limits);
}

/** An export's rows by heading. */
export function readCsv(bytes, delimiter = ',') {
  const options = { delimiter, header: true, skipEmptyLines: true };
  const { data, errors } = Papa.parse(Buffer.from(bytes).toString(), options);
  assert.deepEqual(errors, []);
  return data;
}

export const cents = (amount) => BigInt(amount.replace(/[.,]/, ''));

export const sumOf = (rows, column) => rows.reduce((sum, row) => sum + cents(row[column]), 0n);

/** Asks for an export and waits until it has been built. */
export async function builtExport(office, client, body) {
  const { id } = await client.ok.post('/exports', body);
  await office.context.jobs.catchUp();
  return client.ok.get(`/exports/${id}`);
}

/** The bytes of an export, fetched from its link without any sign-in. */
export async function exportedFile(office, client, body) {
  const response = await fetch((await builtExport(office, client, body)).fileUrl);
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}
