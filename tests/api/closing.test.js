import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { lockCases } from '../../server/cases/access.js';
import { transact } from '../../server/db/transact.js';
import { bookOnOpenDay } from '../../server/finance/lines.js';
import { rebuildFinance } from '../../server/finance/rebuild.js';
import { assertRefused } from '../support/client.js';
import { lineBody } from '../support/finance.js';
import { openOffice } from '../support/office.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

let office, accountant, record, fee;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  accountant = office.as('accountant');
  record = await office.newCase({ amountDue: '1000.00' });
  fee = await accountant.ok.post('/finance/lines', lineBody(record));
  office.clock.set('2027-04-05T10:00:00Z');
});
afterEach(() => office.close());

const MARCH = 'from=2027-03-01&to=2027-03-31';
const APRIL = 'from=2027-04-01&to=2027-04-30';
const reason = 'A fee was forgotten.';
const close = (through = '2027-03-31') => accountant.post('/finance/close', { through });
const reopen = (from) => accountant.post('/finance/reopen', { from, reason });
const addOn = (date) => accountant.post('/finance/lines', lineBody(record, { date }));
const report = (period) => accountant.ok.get(`/finance?${period}`);
const changeCouncil = (changes) => office.as('admin').patch('/council', changes);
async function edit(changes, { id } = record) {
  const { version } = await accountant.ok.get(`/cases/${id}`);
  await office.as('manager').ok.patch(`/cases/${id}`, { version, ...changes });
}

/** Closes March, and gives a check that it still reads as it did then, also when derived afresh. */
async function closeMarch() {
  const read = () => Promise.all([MARCH, 'from=2027-03-31&to=2027-03-31'].map(report));
  assert.deepEqual((await close()).body, { closedThrough: '2027-03-31' });
  const reported = await read();
  return async () => {
    assert.deepEqual(await read(), reported);
    await transact(office.context, (work) => rebuildFinance(work, office.councils.first.id));
    assert.deepEqual(await read(), reported);
  };
}

test('only a day that has ended can be closed, and closing never goes backwards', async () => {
  assert.deepEqual(await accountant.ok.get('/finance/books'), { closedThrough: null });
  assertRefused(await close('2027-04-05'), 422, 'day_not_over');
  office.clock.set('2027-04-05T22:00:00Z');
  assert.equal((await close('2027-04-05')).status, 200);
  assertRefused(await close('2027-03-31'), 422, 'already_closed');
  assert.deepEqual(await office.as('other').ok.get('/finance/books'), { closedThrough: null });
});

test('a closed day takes no line, alone or on a selection, and no reversal', async () => {
  const assertUnmoved = await closeMarch();
  const date = '2027-03-31';
  const reverse = (body) =>
    accountant.post(`/finance/lines/${fee.id}/reversal`, { reason, ...body });
  const selection = { ...lineBody(record, { date }), caseIds: [record.id] };
  assertRefused(await addOn(date), 422, 'books_closed');
  assertRefused(await accountant.post('/finance/lines/bulk', selection), 422, 'books_closed');
  assertRefused(await reverse({ date }), 422, 'books_closed');

  assert.equal((await addOn('2027-04-01')).status, 200);
  assert.equal((await reverse()).body.date, '2027-04-05');
  await assertUnmoved();
});

test('a line saved just before the closing is still answered to a retry after it', async () => {
  const key = randomUUID();
  const send = () => accountant.ok.post('/finance/lines', lineBody(record), { key });
  const first = await send();
  await close();
  assert.equal((await send()).id, first.id);
});

test('money that was already taken is booked on the first open day, and never in the future', async () => {
  const assertUnmoved = await closeMarch();
  const { id, councilId } = office.people.accountant;
  const actor = { id, councilId, permissions: ['case.view_all'] };
  const bookedOn = (date) =>
    transact(office.context, async (transaction) => {
      const work = { ...transaction, actor, key: null };
      const [theCase] = await lockCases(work, [record.id]);
      const entry = { kind: 'collection', amount: 1000, date, agentId: null, method: 'cash' };
      return (await bookOnOpenDay(work, theCase, entry)).date;
    });
  assert.equal(await bookedOn('2027-03-20'), '2027-04-01');
  assert.equal(await bookedOn('2027-04-02'), '2027-04-02');
  assert.equal(await bookedOn('2027-04-06'), '2027-04-05');
  assert.equal((await report(APRIL)).collected, '30.00');
  await assertUnmoved();
});

/** Corrects an amount due, closes one case, reopens another, and opens and imports new ones. */
async function workOnCases(closedCase, activeCase) {
  await edit({ amountDue: '2000.00' });
  await edit({ status: 'closed' }, activeCase);
  await edit({ status: 'open' }, closedCase);
  await office.newCase({ amountDue: '7.00' });
  const secretary = office.as('secretary').ok;
  const preview = await secretary.post('/imports', fileForm(toCsv([HEADINGS, ...caseRows(2)])));
  await secretary.post(`/imports/${preview.id}/commit`);
}

async function twoCasesOfMarch() {
  const now = office.context.now();
  office.clock.set('2027-03-20T10:00:00Z');
  const cases = [
    await office.newCase({ amountDue: '30' }),
    await office.newCase({ amountDue: '400' }),
  ];
  await edit({ status: 'closed' }, cases[0]);
  office.clock.set(new Date(now).toISOString());
  return cases;
}

test('cases corrected, closed, reopened, opened or imported later leave a closed month alone', async () => {
  const cases = await twoCasesOfMarch();
  const assertUnmoved = await closeMarch();
  await workOnCases(...cases);
  await assertUnmoved();
});

test('work that read the clock before midnight, and arrives after the closing, counts on the next day', async () => {
  const cases = await twoCasesOfMarch();
  const assertUnmoved = await closeMarch();
  office.clock.set('2027-03-31T21:59:59Z');
  await workOnCases(...cases);
  assert.equal(
    (await accountant.ok.post(`/finance/lines/${fee.id}/reversal`, { reason })).date,
    '2027-04-01',
  );

  await assertUnmoved();
  const { items } = await accountant.ok.get('/cases?status=open');
  const owed = items.reduce((sum, { balance }) => sum + Math.round(100 * balance), 0);
  assert.equal(
    (await report('from=2027-04-01&to=2027-04-01')).outstanding,
    (owed / 100).toFixed(2),
  );
});

test('lines sent as the books close are either in the closed month or refused', async () => {
  const sending = () => Array.from({ length: 10 }, () => addOn('2027-03-31'));
  const before = sending();
  const closing = close().then(() => report(MARCH));
  const answers = await Promise.all([...before, ...sending()]);
  const reported = await closing;

  const taken = answers.filter(({ status }) => status === 200);
  for (const answer of answers.filter(({ status }) => status !== 200)) {
    assertRefused(answer, 422, 'books_closed');
  }
  assert.equal(reported.billed, `${100 * (1 + taken.length)}.00`);
  assert.deepEqual(await report(MARCH), reported);
});

for (const timeZone of ['America/New_York', 'Asia/Tokyo']) {
  test(`moving the council to ${timeZone} moves nothing into a closed day or out of it`, async () => {
    for (const time of ['2027-03-30T22:30:00Z', '2027-03-31T21:30:00Z', '2027-03-31T22:30:00Z']) {
      office.clock.set(time);
      await office.newCase({ amountDue: '5.00' });
      await edit({ amountDue: time.slice(8, 10) + time.slice(11, 13) });
    }
    office.clock.set('2027-04-05T10:00:00Z');
    const assertUnmoved = await closeMarch();
    const april = await report(APRIL);

    assert.equal((await changeCouncil({ timeZone })).status, 200);
    await assertUnmoved();
    assert.deepEqual(await report(APRIL), april);
  });
}

test('closed books keep their currency, and today never becomes a closed day', async () => {
  office.clock.set('2027-03-31T22:30:00Z');
  await close();
  assertRefused(await changeCouncil({ timeZone: 'Europe/London' }), 422, 'zone_in_closed_day');
  assertRefused(await changeCouncil({ currency: 'MAD' }), 422, 'currency_in_closed_books');
  await reopen();
  assert.equal((await changeCouncil({ currency: 'MAD' })).status, 200);
});

test('reopening takes a reason, frees the days from the one chosen, and is audited like closing', async () => {
  assertRefused(await reopen(), 422, 'not_closed');
  await close();
  assertRefused(await accountant.post('/finance/reopen', {}), 422, 'required');
  assertRefused(await reopen('2027-04-01'), 422, 'not_closed');
  assert.deepEqual((await reopen('2027-03-20')).body, { closedThrough: '2027-03-19' });
  assert.equal((await addOn('2027-03-19')).status, 422);

  await office.addPerson('auditor', [
    'admin.roles',
    'finance.view',
    'case.view_all',
    'case.view_parties',
  ]);
  async function logOf(name) {
    const { items } = await office.as(name).ok.get('/audit?topic=finance&limit=2');
    return items.map(({ action, details, note }) => [action, details, note]);
  }
  const entries = (note) => [
    ['finance.books_reopened', { from: '2027-03-20', to: '2027-03-31' }, note],
    ['finance.books_closed', { through: '2027-03-31' }, null],
  ];
  assert.deepEqual(await logOf('auditor'), entries(reason));
  assert.deepEqual(await logOf('admin'), entries(null));
  assert.equal((await addOn('2027-03-20')).status, 200);
});
