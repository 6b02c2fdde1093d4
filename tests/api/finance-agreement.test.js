import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recountCorrectedCases } from '../../server/db/migrations/17-money.js';
import { transact } from '../../server/db/transact.js';
import { rebuildFinance } from '../../server/finance/rebuild.js';
import { allPages, cents, exportedFile, readCsv, sumOf } from '../support/finance.js';
import { openOffice } from '../support/office.js';

// Few days, at the edges of months and years, so that lines often fall on a period's first or last.
const DAYS = [
  ...['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-17', '2027-01-31'],
  ...['2027-02-01', '2027-02-14', '2027-02-28', '2027-03-01', '2027-03-02', '2027-12-31'],
];
const TOTALS = { billed: 'fee', costs: 'cost', collected: 'collection' };
const HEADINGS = { billed: 'Facturé', costs: 'Frais', collected: 'Encaissé' };

const day = fc.constantFrom(...DAYS);
const amount = fc.oneof(fc.bigInt(0n, 50_000n), fc.bigInt(0n, 999_999_999_999n));
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      line: fc.record({
        kind: fc.constantFrom('fee', 'cost', 'collection', 'collection'),
        amount,
        date: day,
        agent: fc.constantFrom('agent', 'agent2', null),
      }),
      reversedOn: fc.option(day, { freq: 2 }),
      on: fc.nat(),
    }),
  },
  fc.record({ newCase: amount, ownCase: fc.boolean() }),
  fc.record({ amountDue: amount, on: fc.nat() }),
  fc.record({ closeOrReopen: fc.constant(true), on: fc.nat() }),
);
const history = fc.array(fc.array(step, { maxLength: 8, size: 'max' }), {
  minLength: DAYS.length - 1,
  maxLength: DAYS.length - 1,
});
const periods = fc.array(
  fc.tuple(day, day).map((ends) => ends.sort()),
  { minLength: 12, maxLength: 12 },
);

const typed = (value) => `${value / 100n},${String(value % 100n).padStart(2, '0')}`;

/** Does each day's steps through the API, and notes them in plain lists. */
async function live(office, days) {
  const cases = [];
  const lines = [];
  for (const [index, steps] of days.entries()) {
    const today = DAYS[index];
    office.clock.set(`${today}T00:10:00+01:00`);
    for (const name of ['manager', 'secretary', 'clerk']) await office.signIn(name);
    const manager = office.as('manager').ok;
    for (const action of index === 0 ? [{ newCase: 20_000n, ownCase: true }, ...steps] : steps) {
      office.clock.advance(1000);
      const record = cases[action.on % cases.length];
      const patch = async (change) => {
        const { version } = await manager.patch(`/cases/${record.id}`, {
          version: record.version,
          ...change,
        });
        record.version = version;
      };
      if ('newCase' in action) {
        const by = action.ownCase ? 'clerk' : 'secretary';
        const { id, version } = await office.newCase({ amountDue: typed(action.newCase) }, by);
        cases.push({ id, version, by, dues: [[today, action.newCase]], switches: [today] });
      } else if ('amountDue' in action) {
        await patch({ amountDue: typed(action.amountDue) });
        record.dues.push([today, action.amountDue]);
      } else if (action.closeOrReopen) {
        await patch({ status: record.switches.length % 2 ? 'closed' : 'open' });
        record.switches.push(today);
      } else {
        const agentId = action.line.agent && office.as(action.line.agent).id;
        const upToToday = (date) => (date > today ? today : date);
        const line = {
          ...action.line,
          date: upToToday(action.line.date),
          caseId: record.id,
          agentId,
        };
        const { id } = await manager.post('/finance/lines', {
          ...line,
          amount: typed(line.amount),
        });
        lines.push(line);
        const date = action.reversedOn && upToToday(action.reversedOn);
        if (!date || date < line.date) continue;
        await manager.post(`/finance/lines/${id}/reversal`, { reason: 'A mistake', date });
        lines.push({ ...line, date, amount: -line.amount });
      }
    }
  }
  return { cases, lines };
}

const total = (lines, kind) =>
  lines.filter((line) => line.kind === kind).reduce((sum, line) => sum + line.amount, 0n);
const totalsOf = (lines) => Object.values(TOTALS).map((kind) => total(lines, kind));
const shownTotals = (row) => Object.keys(TOTALS).map((name) => cents(row[name]));

function outstandingOn(end, { cases, lines }) {
  let sum = 0n;
  for (const { id, dues, switches } of cases) {
    const [, due = 0n] = dues.findLast(([date]) => date <= end) ?? [];
    const isActive = switches.filter((date) => date <= end).length % 2 === 1;
    const [fees, costs, paid] = totalsOf(lines.filter((it) => it.caseId === id && it.date <= end));
    const balance = due + fees + costs - paid;
    if (isActive && balance > 0n) sum += balance;
  }
  return sum;
}

async function checkReport(client, books, [from, to]) {
  const report = await client.ok.get(`/finance?from=${from}&to=${to}`);
  const lines = books.lines.filter(({ date }) => date >= from && date <= to);
  assert.deepEqual(shownTotals(report), totalsOf(lines));
  assert.equal(cents(report.outstanding), outstandingOn(to, books));
  assert.deepEqual(
    [report.byMonth[0].month, report.byMonth.at(-1).month],
    [from.slice(0, 7), to.slice(0, 7)],
  );
  for (const bar of report.byMonth) {
    assert.deepEqual(
      shownTotals(bar),
      totalsOf(lines.filter((it) => it.date.startsWith(bar.month))),
    );
  }
  const agentsOf = (rows) => new Set(rows.map(({ agentId }) => agentId));
  assert.deepEqual(agentsOf(report.byAgent), agentsOf(lines));
  for (const bar of report.byAgent) {
    assert.deepEqual(shownTotals(bar), totalsOf(lines.filter((it) => it.agentId === bar.agentId)));
  }
  return report;
}

async function checkLinesAndFile(office, client, { from, to, ...report }) {
  for (const { agentId, billed } of report.byAgent) {
    const query = `from=${from}&to=${to}&kind=fee&agentId=${agentId ?? 'none'}`;
    assert.equal(sumOf(await allPages(client, `/finance/lines?${query}`), 'amount'), cents(billed));
  }
  const body = { scope: 'finance', from, to, language: 'fr' };
  const rows = readCsv(await exportedFile(office, client, body), ';');
  const sums = Object.values(HEADINGS).map((heading) => sumOf(rows, heading));
  assert.deepEqual(sums, shownTotals(report));
}

/** Release 1.1.0 did not read the corrections in a case's history. */
const countAsRelease11Did = ({ context, councils }) =>
  transact(context, async (work) => {
    const rename = (from, kind) =>
      work.db.updateTable('case_events').set({ kind }).where('kind', '=', from).execute();
    await rename('edited', 'hidden');
    await rebuildFinance(work, councils.first.id);
    await rename('hidden', 'edited');
  });

test('totals, both charts, the lines behind them and the CSV agree with a plain sum, also after an upgrade', async () => {
  const property = fc.asyncProperty(history, periods, async (days, asked) => {
    const office = await openOffice({ startAt: DAYS[0] });
    try {
      const flags = ['case.create', 'case.view_parties', 'finance.view', 'data.export'];
      await office.addPerson('clerk', flags);
      const books = await live(office, days);
      const cases = books.cases.filter(({ by }) => by === 'clerk');
      const lines = books.lines.filter(({ caseId }) => cases.some(({ id }) => id === caseId));
      const manager = office.as('manager');
      const wholeYear = ['2027-01-01', '2027-12-31'];

      for (const [client, seen] of [
        [manager, books],
        [office.as('clerk'), { cases, lines }],
      ]) {
        for (const period of [wholeYear, ...asked]) await checkReport(client, seen, period);
        const report = await checkReport(client, seen, ['2027-01-02', '2027-03-01']);
        await checkLinesAndFile(office, client, report);
      }

      await countAsRelease11Did(office);
      await transact(office.context, ({ db }) => recountCorrectedCases(db));
      for (const period of [wholeYear, ...asked]) await checkReport(manager, books, period);

      await transact(office.context, (work) => rebuildFinance(work, office.councils.first.id));
      for (const period of [wholeYear, ...asked]) await checkReport(manager, books, period);
    } finally {
      await office.close();
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 5, endOnFailure: true });
});
