import { storedRows } from '../stored-data.js';
import { callsTo } from './calls.js';
import { FLAGS, markersIn } from './markers.js';
import { send } from './send.js';
import { changedBetween, stateReader } from './state.js';

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The council of every record that has one. */
async function councilsById(office) {
  const rows = Object.values(await storedRows(office)).flat();
  const nameOf = (id) => (id === office.councils.first.id ? 'first' : 'second');
  const owned = rows.filter((row) => row.id && row.councilId);
  return new Map(
    owned.flatMap(({ id, councilId }) => [id, councilId].map((key) => [key, nameOf(councilId)])),
  );
}

const setReaderFlags = ({ context, people }, flags) =>
  context.database.writer
    .updateTable('roles')
    .set({ permissions: JSON.stringify([...flags].sort()) })
    .where('id', '=', people.reader.roleId)
    .execute();

/**
 * A round makes every call as one caller: `{person, council, flags, expects, maySee}`.
 * A request is kept until it succeeds, so the one that a round saw refused is the very one that a
 * later round sees accepted.
 */
export async function openRounds(office, scene) {
  const calls = callsTo(office.routes);
  const readState = await stateReader(office);
  const councilOf = await councilsById(office);
  const requests = new Map();
  const succeeded = new Set();
  const tried = new Set();

  async function prepare(flags = FLAGS) {
    await setReaderFlags(office, FLAGS);
    for (const call of calls) if (!requests.has(call)) requests.set(call, await call.build(scene));
    await setReaderFlags(office, flags);
    await office.context.jobs.catchUp();
  }

  /** A slow call is made once for each way in which its answer should hold less than everything. */
  function isSpared({ name, variesWith }, { flags = FLAGS }) {
    if (!variesWith) return false;
    const missing = variesWith.filter((flag) => !flags.includes(flag));
    const key = [name, missing].join();
    if (missing.length === 0 || tried.has(key)) return true;
    tried.add(key);
    return false;
  }

  async function play(caller, chosen = calls) {
    const faults = [];
    const seen = new Set();

    async function make({ call, request, expected }) {
      const answer = await send(office, call, request, caller);
      const fault = (what) => faults.push(`${call.name} ${what}`);
      let { text } = answer;
      if (!expected.includes(answer.status)) fault(`answered ${answer.status}, not ${expected}`);
      if (answer.status === 200) {
        if (caller.council === 'first') succeeded.add(call);
        // A person keeps only their latest previews, so each round needs a new one.
        if (call.method !== 'GET' || call.route.includes('/imports/')) requests.delete(call);
        const client = call.download && office.as(caller.person, caller.council);
        if (client) text += await call.download(office, client, answer.json());
      }
      // An account lists the names and ids of all its councils.
      const isOwnAccount = call.access === 'account' && answer.status === 200;
      for (const marker of markersIn(text)) {
        if (caller.maySee(marker)) seen.add(marker.name);
        else if (!isOwnAccount || marker.kind !== 'councilName' || caller.person !== 'reader') {
          fault(`shows the ${marker.name}`);
        }
      }
      const isForeign = (id) => councilOf.has(id) && councilOf.get(id) !== caller.council;
      if (!isOwnAccount && text.match(ID)?.some(isForeign)) fault("shows another council's id");
    }

    let state;
    async function refuse(attempts, options) {
      if (attempts.length === 0) return;
      const before = state ?? (await readState());
      for (const attempt of attempts) await make(attempt);
      state = await readState();
      const changed = changedBetween(before, state, options);
      faults.push(...changed.map((name) => `refused calls changed ${name}`));
    }

    await prepare(caller.flags);
    const attempts = chosen.map((call) => {
      // Others know an export's id at most.
      const guessed = call.access === 'link' && caller.person !== 'reader' && { query: {} };
      const request = { ...requests.get(call), ...guessed };
      const namesRecord = JSON.stringify({ ...request, file: null }).match(ID) !== null;
      return { call, request, expected: caller.expects(call, namesRecord) };
    });
    const refused = attempts.filter(({ expected }) => !expected.includes(200));
    const isKept = ({ call }) => call.keepsRefusal && caller.person === 'reader';
    await refuse(refused.filter((attempt) => !isKept(attempt)));
    await refuse(refused.filter(isKept), { keepsRefusal: true });
    for (const attempt of attempts) {
      if (!refused.includes(attempt) && !isSpared(attempt.call, caller)) await make(attempt);
    }
    return { faults, seen };
  }

  return { calls, requests, prepare, play, succeeded };
}
