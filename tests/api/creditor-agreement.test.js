import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toDecimal } from '../../domain/finance/money.js';
import { transact } from '../../server/db/transact.js';
import { rebuildFinance } from '../../server/finance/rebuild.js';
import { allPages, cents, statementFor, sumOf } from '../support/finance.js';
import { openOffice } from '../support/office.js';

const DAYS = [
  ...['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-31', '2027-02-01'],
  ...['2027-02-02', '2027-02-28', '2027-03-01', '2027-03-02', '2027-03-03'],
];
/** Each client under two spellings. */
const CLIENTS = [
  ['Société Exemple', 'EXEMPLE societe'],
  ['S.A. Témoin', 'sa temoin'],
  ['شركة الأمل', 'شركه الامل'],
];
const KINDS = { billed: 'fee', costs: 'cost', collected: 'collection' };
const reason = 'For the property.';

const day = fc.constantFrom(...DAYS);
const amount = fc.bigInt(1n, 50_000n);
const on = fc.nat();
const client = fc.record({ client: fc.nat(CLIENTS.length - 1), spelling: fc.nat(1) });
const step = (weight, name, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), on, ...fields }),
});
const history = fc.array(
  fc.array(
    fc.oneof(
      step(8, 'addLine', { kind: fc.constantFrom(...Object.values(KINDS)), amount, date: day }),
      step(1, 'addToAll', { amount, date: day }),
      step(3, 'reverse', {}),
      step(2, 'openCase', { to: client, amount, isClerks: fc.boolean() }),
      step(3, 'rename', { to: client }),
      step(1, 'correct', { amount }),
      step(2, 'closeOrReopenCase', {}),
      step(3, 'closeBooks', { date: day }),
      step(1, 'reopenBooks', { date: day }),
      // At 00:30 in Paris, it is the day before in London.
      step(1, 'moveCouncil', { timeZone: fc.constantFrom('Europe/London', 'Asia/Dubai') }),
    ),
    { minLength: 5, maxLength: 9 },
  ),
  { minLength: DAYS.length, maxLength: DAYS.length },
);
const periods = fc.array(
  fc.tuple(day, day).map((ends) => ends.sort()),
  { minLength: 4, maxLength: 4 },
);

/** Finance, By creditor and every statement for a period, as one person gets them. */
async function readPeriod(office, name, [from, to]) {
  const reader = office.as(name);
  const statements = [];
  for (const [, creditor] of CLIENTS) {
    const reading = statementFor(office, name, { creditor, from, to });
    const statement = await reading.catch((error) => assert.equal(error.status, 404));
    statements.push({ files: statement?.files ?? [], totals: statement?.totals });
  }
  const creditors = await allPages(reader, `/finance/creditors?from=${from}&to=${to}`, 2);
  return { report: await reader.ok.get(`/finance?from=${from}&to=${to}`), creditors, statements };
}

/** The same without what is no figure: a name's spelling, and a statement that lists nothing. */
const figuresOf = ({ report, creditors, statements }) => ({
  report,
  creditors: creditors.map((creditor) => ({ ...creditor, creditorName: null })),
  files: statements.map(({ files }) => files),
});

/** Takes steps through the API, and keeps a plain list of the lines with the client of each. */
function bookkeeper(office) {
  const manager = office.as('manager');
  const books = { cases: [], lines: [], closedThrough: '', reported: [] };
  const pick = (list, index) => list[index % list.length];
  async function patch(theCase, change) {
    const { version } = theCase;
    theCase.version = (
      await manager.ok.patch(`/cases/${theCase.id}`, { version, ...change })
    ).version;
  }
  /** Whether the step was taken. Only its date, or that it was done before, may stop it. */
  function wasTaken({ status, body }, ...refusals) {
    assert.ok(status === 200 || refusals.includes(body.code), JSON.stringify(body));
    return status === 200;
  }
  function followCreditors() {
    for (const line of books.lines) {
      if (line.firstDate > books.closedThrough) line.client = line.theCase.client;
    }
  }
  function note(theCase, line) {
    assert.ok(line.date > books.closedThrough);
    books.lines.push({ theCase, client: theCase.client, firstDate: line.date, ...line });
  }

  const steps = {
    async openCase({ to, amount: due, isClerks }) {
      const fields = { creditorName: CLIENTS[to.client][to.spelling], amountDue: toDecimal(due) };
      const { id, version } = await office.newCase(fields, isClerks ? 'clerk' : 'secretary');
      books.cases.push({ id, version, isClerks, client: to.client, active: true });
    },
    async addLine({ kind, amount: value, date }, theCase) {
      const body = { caseId: theCase.id, kind, amount: toDecimal(value), date };
      let answer = await manager.post('/finance/lines', body);
      if (!wasTaken(answer, 'books_closed', 'date_in_future')) {
        answer = await manager.post('/finance/lines', { ...body, date: books.today() });
      }
      note(theCase, { id: answer.body.id, kind, amount: value, date: answer.body.date });
    },
    async addToAll({ amount: value, date }) {
      const caseIds = books.cases.map(({ id }) => id);
      const body = { caseIds, kind: 'fee', amount: toDecimal(value), date };
      const answer = await manager.post('/finance/lines/bulk', body);
      if (!wasTaken(answer, 'books_closed', 'date_in_future')) return;
      for (const theCase of books.cases) note(theCase, { kind: 'fee', amount: value, date });
    },
    async reverse(action) {
      const line = pick(books.lines, action.on);
      if (!line?.id) return;
      const { date } = await manager.ok.post(`/finance/lines/${line.id}/reversal`, { reason });
      line.id = undefined;
      books.lines.push({ ...line, date, amount: -line.amount });
    },
    async rename({ to }, theCase) {
      await patch(theCase, { creditorName: CLIENTS[to.client][to.spelling] });
      theCase.client = to.client;
      followCreditors();
    },
    correct: ({ amount: due }, theCase) => patch(theCase, { amountDue: toDecimal(due) }),
    async closeOrReopenCase(action, theCase) {
      theCase.active = !theCase.active;
      await patch(theCase, { status: theCase.active ? 'open' : 'closed' });
    },
    async closeBooks({ date }) {
      const answer = await manager.post('/finance/close', { through: date });
      if (!wasTaken(answer, 'day_not_over', 'already_closed')) return;
      books.closedThrough = date;
      for (const period of [
        [DAYS[0], date],
        [date, date],
      ]) {
        books.reported.push({
          period,
          figures: figuresOf(await readPeriod(office, 'manager', period)),
        });
      }
    },
    async reopenBooks({ date }) {
      const answer = await manager.post('/finance/reopen', { from: date, reason });
      if (!wasTaken(answer, 'not_closed')) return;
      books.closedThrough = answer.body.closedThrough;
      books.reported = books.reported.filter(({ period: [, to] }) => to < date);
      followCreditors();
    },
    async moveCouncil({ timeZone }) {
      const answer = await office.as('admin').patch('/council', { timeZone });
      if (wasTaken(answer, 'zone_in_closed_day')) zone = timeZone;
    },
  };
  let zone = 'Europe/Paris';
  books.today = () => new Date(office.context.now()).toLocaleDateString('sv', { timeZone: zone });
  return { books, take: (action) => steps[action.name](action, pick(books.cases, action.on)) };
}

async function checkAgreement(office, name, lines, [from, to]) {
  const { report, creditors, statements } = await readPeriod(office, name, [from, to]);
  const totals = statements.flatMap((statement) => statement.totals ?? []);
  assert.equal(sumOf(totals, 'leftToPay'), cents(report.outstanding));
  for (const measure of Object.keys(KINDS)) {
    assert.equal(sumOf(creditors, measure), cents(report[measure]));
  }
  for (const [index, spellings] of CLIENTS.entries()) {
    const rows = creditors.filter(({ creditorName }) => spellings.includes(creditorName));
    assert.ok(rows.length <= 1);
    const query = `from=${from}&to=${to}&creditor=${encodeURIComponent(spellings[0])}`;
    const listed = await allPages(office.as(name), `/finance/lines?${query}`, 20);
    const { files, totals: stated } = statements[index];
    for (const [measure, kind] of Object.entries(KINDS)) {
      const expected = lines
        .filter((it) => it.client === index && it.kind === kind && it.date >= from && it.date <= to)
        .reduce((sum, line) => sum + line.amount, 0n);
      const ofKind = listed.filter((line) => line.kind === kind);
      assert.deepEqual(
        [
          sumOf(rows, measure),
          sumOf(ofKind, 'amount'),
          sumOf(files, measure),
          cents(stated?.[measure] ?? '0'),
        ],
        [expected, expected, expected, expected],
      );
    }
  }
}

test('the creditors’ totals, their lines, the statements and Finance agree, and closed days never move', async () => {
  let compared = 0;
  const property = fc.asyncProperty(history, periods, async (days, asked) => {
    const office = await openOffice({ startAt: DAYS[0] });
    try {
      await office.addPerson('clerk', ['case.create', 'case.view_parties', 'finance.view']);
      const { books, take } = bookkeeper(office);
      await take({
        name: 'openCase',
        to: { client: 0, spelling: 0 },
        amount: 900n,
        isClerks: true,
      });
      for (const [index, actions] of days.entries()) {
        office.clock.set(`${DAYS[index]}T${index === 0 ? '12' : '00'}:30:00+01:00`);
        for (const name of ['manager', 'secretary', 'clerk', 'admin']) await office.signIn(name);
        for (const action of actions) {
          office.clock.advance(1000);
          await take(action);
        }
      }

      const clerksLines = books.lines.filter(({ theCase }) => theCase.isClerks);
      async function check() {
        for (const period of [['2026-12-01', '2027-03-31'], ...asked]) {
          await checkAgreement(office, 'manager', books.lines, period);
          await checkAgreement(office, 'clerk', clerksLines, period);
        }
        for (const { period, figures } of books.reported) {
          assert.deepEqual(figuresOf(await readPeriod(office, 'manager', period)), figures);
          compared += 1;
        }
      }
      await check();
      await transact(office.context, (work) => rebuildFinance(work, office.councils.first.id));
      await check();
    } finally {
      await office.close();
    }
  });
  const seed = Number(process.env.BOOKS_SEED ?? 2027);
  await fc.assert(property, {
    seed,
    numRuns: Number(process.env.BOOKS_RUNS ?? 5),
    endOnFailure: true,
  });
  assert.ok(compared > 10);
});
