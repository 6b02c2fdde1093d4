import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { insertCases } from '../../server/cases/create.js';
import { planSearch } from '../../server/cases/plan-search.js';
import { transact } from '../../server/db/transact.js';
import { openOffice } from '../support/office.js';
import { caseBody } from '../support/records.js';

const office = await openOffice({ startAt: '2026-01-01T09:00:00Z' });
after(office.close);
const actor = {
  id: office.people.secretary.id,
  councilId: office.councils.first.id,
  permissions: ['case.view_parties'],
};

// Over twenty months, Moreau comes up every month and Girard only in the first few.
const references = { moreau: [], girard: [] };
for (let month = 0; month < 20; month += 1) {
  office.clock.advance(30 * DAY);
  const inputs = Array.from({ length: 70 }, (_, number) => {
    const name = ['moreau', ...(month < 5 ? Array(4).fill('girard') : [])][number] ?? 'dupont';
    const reference = `${month}-${number}`;
    references[name]?.unshift(reference);
    return caseBody({ reference, debtorName: name });
  });
  await transact(office.context, (work) => insertCases({ ...work, actor }, inputs));
}
await office.signIn('secretary');

for (const [q, expected] of Object.entries(references)) {
  test(`a search that tries the latest months first finds every ${q}, newest first`, async () => {
    const limit = 2;
    const list = { hasText: false, allBefore: office.clock.now() };
    const plan = await planSearch(office.context.database, actor, { q, limit }, list);
    assert.ok(plan.firstPeriod);

    const found = [];
    let cursor;
    do {
      const query = new URLSearchParams({ q, limit, ...(cursor && { cursor }) });
      const page = await office.as('secretary').ok.get(`/cases?${query}`);
      found.push(...page.items.map(({ reference }) => reference));
      cursor = page.next;
    } while (cursor);
    assert.deepEqual(found, expected);
  });
}
