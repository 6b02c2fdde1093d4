import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { callsTo } from '../support/every-route/calls.js';
import {
  FLAG_SETS,
  FLAGS,
  MARKERS,
  markersIn,
  markersOf,
  seesCase,
} from '../support/every-route/markers.js';
import { openRounds } from '../support/every-route/rounds.js';
import { openStage, plantScene, plantSide, sceneMakers } from '../support/every-route/scene.js';
import { send } from '../support/every-route/send.js';

const office = await openStage();
after(() => office.close());
await plantScene(office, 'second');
const scene = await plantScene(office, 'first');
const rounds = await openRounds(office, scene);

function member(flags) {
  function expects({ needs, sees, allows }) {
    if (!needs(flags)) return sees(flags) ? [403] : [403, 404];
    if (!sees(flags)) return [404];
    return allows(flags) ? [200] : [422];
  }
  return {
    person: 'reader',
    council: 'first',
    flags,
    expects,
    maySee: ({ council, isFor }) => council === 'first' && isFor(flags),
  };
}

/** Someone who is turned away with this status, unless a route is open to `opens`. */
const outsider = (person, status, opens = []) => ({
  person,
  council: 'first',
  expects({ access }) {
    if (access === 'link') return [404];
    return access === 'public' || opens.includes(access) ? [200] : [status];
  },
  maySee: ({ council, kind }) => opens.length > 0 && council === 'second' && kind === 'councilName',
});

/** At work in the second council, with the first one's ids. A list that they filter is empty. */
const neighbour = (person, flags) => ({
  person,
  council: 'second',
  expects(call, namesRecord) {
    if (call.access === 'link') return [404];
    if (!call.needs(flags)) return [403, 404];
    if (call.byName) return [404];
    if (!namesRecord || call.inBothCouncils || call.madeUpIds) return [200];
    return call.method === 'GET' && !call.url.includes(':') ? [200, 422] : [404, 422];
  },
  maySee: ({ council }) => council === 'second',
});

const assertNoFault = async (...round) =>
  assert.deepEqual((await rounds.play(...round)).faults, []);

/** What a search finds is an answer too, even when the rows that it finds show nothing. */
async function assertSearchesFindOnly(caller) {
  const searched = MARKERS.filter(({ kind }) => ['debtor', 'address'].includes(kind));
  for (const marker of searched) {
    const client = office.as(caller.person, caller.council);
    const cases = await client.ok.get(`/cases?q=${marker.text}&limit=1`);
    const tasks = await client.ok.get(`/tasks?q=${marker.text}&limit=1&scope=office`);
    const isFound = cases.items.length + tasks.items.length > 0;
    assert.equal(isFound, caller.maySee(marker), `a search for the ${marker.name}`);
  }
  for (const marker of MARKERS.filter(({ kind }) => kind === 'creditor')) {
    const client = office.as(caller.person, caller.council);
    const { total } = await client.ok.get(`/cases?creditor=${marker.text}&limit=1&total=true`);
    const mayFind = caller.maySee(marker) && seesCase(marker.side)(caller.flags);
    assert.equal(total > 0, mayFind, `a filter by the ${marker.name}`);
  }
}

test('a route that says nothing of who may call it stops this test', () => {
  assert.throws(() => callsTo([{ method: 'GET', url: '/api/new' }]), /who may call GET \/new/);
});

test('every filter and sort of the two lists is tried', async () => {
  await rounds.prepare(FLAGS);
  for (const url of ['/api/cases', '/api/tasks']) {
    const isList = (route) => route.method === 'GET' && route.url === url;
    const queries = rounds.calls.filter(isList).map((call) => rounds.requests.get(call).query);
    const { cursor: _cursor, ...fields } = office.routes.find(isList).schema.querystring.shape;
    const tried = (name) => queries.map((query) => query[name]).filter(Boolean);
    assert.deepEqual(
      Object.keys(fields).filter((name) => tried(name).length === 0),
      [],
      url,
    );
    assert.deepEqual(tried('sort'), fields.sort.unwrap().options);
  }
});

test('the names in each document are legible to this test, and no note is among them', async () => {
  await rounds.prepare(FLAGS);
  const documents = rounds.calls.filter(({ isDocument, side }) => isDocument && side === 'own');
  assert.equal(documents.length, 3);
  for (const call of documents) {
    const { body } = await send(office, call, rounds.requests.get(call), member(FLAGS));
    const kinds = markersIn(body).map(({ kind }) => kind);
    assert.ok(kinds.includes('debtor') && kinds.includes('creditor'), call.name);
    assert.doesNotMatch(kinds.join(), /note|reason|instructions|phone|latitude/i, call.name);
  }
});

test('nobody gets anything without signing in', () => assertNoFault(outsider(undefined, 401)));

test('a deactivated person can hand in once and then gets nothing, whatever flags they held', async () => {
  const { id } = await office.addPerson('leaver', FLAGS);
  await scene.colleague.ok.patch(`/users/${id}`, { active: false });
  const leaver = outsider('leaver', 403, ['sender']);
  const spends = ({ route }) => route === 'POST /hand-in/finish';
  const others = rounds.calls.filter((call) => !spends(call));
  await assertNoFault({ ...leaver, maySee: () => false }, others);
  await office.as('leaver').ok.post('/hand-in/finish');
  await assertNoFault(outsider('leaver', 403), others);
});

test("the other council's manager can neither name this council nor reach its records", async () => {
  await assertNoFault(outsider('other', 403, ['account']));
  await assertNoFault(
    neighbour(
      'other',
      FLAGS.filter((flag) => !flag.startsWith('admin.')),
    ),
  );
});

test('nor can someone who holds every flag there', () =>
  assertNoFault(neighbour('second-colleague', FLAGS)));

for (const [name, flags] of Object.entries(FLAG_SETS)) {
  test(`a member with ${name} sees and does exactly what that allows`, async () => {
    const caller = member(flags);
    const { faults, seen } = await rounds.play(caller);
    const unseen = MARKERS.filter((marker) => caller.maySee(marker) && !seen.has(marker.name));
    assert.deepEqual(
      [...faults, ...unseen.map((marker) => `nothing shows the ${marker.name}`)],
      [],
    );
    await assertSearchesFindOnly(caller);
  });
}

test('every request that was refused succeeds for someone who is entitled', async () => {
  const colleague = { person: 'first-colleague', council: 'first' };
  await assertNoFault(
    { ...colleague, expects: () => [200], maySee: ({ council }) => council === 'first' },
    rounds.calls.filter((call) => call.colleagues),
  );
  const unproven = rounds.calls.filter((call) => !rounds.succeeded.has(call));
  assert.deepEqual(
    unproven.map(({ name }) => name),
    [],
  );
});

/** No count, total, order or cursor in any answer moves while `work` is done. */
async function assertUnnoticed(flags, work) {
  await rounds.prepare(flags);
  const reads = rounds.calls.filter(({ method, access }) => method === 'GET' && access !== 'link');
  const documents = reads.filter(({ isDocument }) => isDocument);
  const others = reads.filter(({ route, isDocument }) => route !== 'GET /live' && !isDocument);
  async function read(calls) {
    const answers = {};
    for (const call of calls) {
      answers[call.name] = (
        await send(office, call, rounds.requests.get(call), member(flags))
      ).body;
    }
    return answers;
  }
  // Making a document adds to the audit log, so none is made between the log's two readings.
  const before = await read([...documents, ...others]);
  await work();
  const later = await read([...others, ...documents]);
  assert.deepEqual(
    Object.keys(before).filter((name) => before[name] !== later[name]),
    [],
  );
}

test("another council's work moves no count, total or list", () =>
  assertUnnoticed(FLAGS, () => plantSide(sceneMakers(office, 'second'), 'own')));

test("a colleague's cases move none for someone who sees only their own", () =>
  assertUnnoticed(
    FLAGS.filter((flag) => !flag.endsWith('.view_all') && flag !== 'admin.roles'),
    () => plantSide(scene, 'foreign'),
  ));

test('the log holds no marker, token or address, and mail names only its reader and their council', () => {
  const log = office.logs.join('');
  assert.ok(office.logs.length > 1000);
  assert.deepEqual(markersIn(log), []);
  assert.doesNotMatch(log, /@test\.example|token|bearer|"err"/i);
  for (const { token } of Object.values(office.people)) assert.ok(!log.includes(token));

  const inMail = markersIn(JSON.stringify(office.mails)).map(({ kind }) => kind);
  assert.deepEqual([...new Set(inMail)].sort(), ['councilName', 'email', 'personName']);
  const { email } = markersOf('first', 'office');
  const invitations = office.mails.filter(({ to }) => to.startsWith(email));
  const councils = markersIn(JSON.stringify(invitations)).map(({ council }) => council);
  assert.deepEqual([...new Set(councils)], ['first']);
});

test('this test fails when a route loses its check', async () => {
  const isGuarded = ({ url }) => url === '/api/finance/lines';
  // The running server reads these very lists.
  for (const { config } of office.routes.filter(isGuarded)) config.flags.push('case.view_all');
  const calls = rounds.calls.filter(isGuarded);
  const { faults } = await rounds.play(member(['case.view_all']), calls);
  assert.ok(faults.includes('GET /finance/lines #3 answered 200, not 403'));
  assert.ok(
    faults.includes('GET /finance/lines #3 shows the foreign lineAmount of the first council'),
  );
  assert.ok(faults.includes('refused calls changed finance_lines'));
});
