import { CACHE_AREA, removeUnder } from '../../src/data/storage.js';
import { ApiFailure } from '../../src/data/http/failure.js';
import { launchApp, networkError } from '../support/phone.js';
import { memoryStorage } from '../support/phone-storage.js';

const never = () => new Promise(() => {});

/** A failed call is part of the schedule. Any other error is a bug, and ends the run. */
export function expectFailure(error) {
  if (!(error instanceof ApiFailure)) throw error;
}

/** The disk as one run of the app sees it. Once that run is killed, nothing more happens in it. */
function mortal(disk, run) {
  const guard = (method, isWrite) => async (argument) => {
    if (run.isDead) return never();
    const result = await disk[method](argument);
    if (isWrite && --run.writesLeft === 0) run.isDead = true;
    return run.isDead ? never() : result;
  };
  return {
    getAllKeys: guard('getAllKeys'),
    multiGet: guard('multiGet'),
    multiSet: guard('multiSet', true),
    multiRemove: guard('multiRemove', true),
  };
}

/** A phone that runs the app's real outbox and cache, and signs in and out as the app does. */
export function simulatedPhone({ network, now, startSession, wrapDisk }) {
  const disk = memoryStorage();
  let run = {};
  const phone = { disk, person: null, app: null, hasSignal: true };

  async function adapter(request, ownRun) {
    if (ownRun.isDead) return never();
    if (!phone.hasSignal) throw networkError();
    return network.adapter(request);
  }

  async function restart() {
    run.isDead = true;
    const ownRun = { isDead: false, isSending: false, writesLeft: Infinity };
    run = ownRun;
    phone.app = await launchApp(phone.person, {
      storage: mortal(wrapDisk(disk, phone.person), ownRun),
      now,
      adapter: (request) => adapter(request, ownRun),
      onFailure: ({ kind }) => void (ownRun.isDenied ||= kind === 'unauthorized'),
    });
  }

  async function signIn(person) {
    run.isDead = true;
    await removeUnder(disk, CACHE_AREA);
    phone.person = { ...person, token: await startSession(person) };
    await restart();
  }

  function send() {
    const ownRun = run;
    if (ownRun.isSending) return;
    ownRun.isSending = true;
    phone.app
      .sendRecords()
      .catch(expectFailure)
      .finally(() => (ownRun.isSending = false));
  }

  return Object.assign(phone, {
    restart,
    signIn,
    send,
    refresh: () => void phone.app.fetchAhead().catch(expectFailure),
    killAfterWrites: (count) => void (run.writesLeft = count),
    isDead: () => run.isDead,
    isDenied: () => run.isDenied,
  });
}
