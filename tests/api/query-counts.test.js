import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { FLAGS } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { openOffice } from '../support/office.js';

const office = await openOffice();
after(office.close);
const owner = await office.addPerson('owner', FLAGS);
const today = toIso(Date.now()).slice(0, 10);

for (let index = 0; index < 12; index += 1) {
  const task = await office.newTask({ assignee: 'owner' });
  await owner.ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there' });
  await owner.ok.post('/finance/lines', {
    caseId: task.caseId,
    kind: 'fee',
    amount: '10',
    date: today,
  });
  const leaver = await office.addPerson(`leaver${index}`, []);
  await leaver.ok.post('/deletion-requests');
}

const { id: taskId } = await office.newTask({ assignee: 'owner' });
const lists = office.routes.filter(
  ({ method, schema }) => method === 'GET' && schema.querystring?.shape.cursor,
);

test('no list makes more queries for a longer page', async (t) => {
  const { mock } = t.mock.method(office.db.getExecutor(), 'executeQuery');
  const grown = [];
  for (const { url } of lists) {
    const period = url.includes('finance') ? `&from=${today}&to=${today}` : '';
    const path = url.slice('/api'.length).replace(':id', taskId);
    const pages = [];
    for (const limit of [2, 10]) {
      mock.resetCalls();
      const { items } = await owner.ok.get(`${path}?limit=${limit}${period}`);
      const queries = mock.calls.filter(({ arguments: [query] }) => !query.sql.includes('"jobs"'));
      pages.push({ items: items.length, queries: queries.length });
    }
    assert.ok(
      pages[0].queries > 0 && pages[1].queries <= pages[0].queries,
      `${url}: ${JSON.stringify(pages)}`,
    );
    if (pages[1].items > pages[0].items) grown.push(url);
  }
  assert.ok(grown.length >= 9, `Only these had a longer page: ${grown}`);
});
