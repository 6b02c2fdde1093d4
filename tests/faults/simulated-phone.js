import { createStore } from 'zustand/vanilla';
import { ApiFailure, isFailure } from '../../src/data/http/failure.js';
import { authorOf } from '../../src/data/offline-work.js';
import { createSession, NO_SESSION } from '../../src/data/session/create-session.js';
import { deviceOf, emptyPockets, networkError, openWork } from '../support/phone.js';
import { memoryStorage } from '../support/phone-storage.js';

const never = () => new Promise(() => {});

/** A failed call is part of the schedule. Any other error is a bug, and ends the run. */
export function expectFailure(error) {
  if (!(error instanceof ApiFailure)) throw error;
}

/** A part of the device as one run of the app sees it. Once that run is killed, nothing happens. */
function mortal(part, run) {
  const guard = (method) => async (argument) => {
    if (run.isDead) return never();
    const result = await part[method](argument);
    if (/Set|remove|save|erase/i.test(method) && --run.writesLeft === 0) run.isDead = true;
    return run.isDead ? never() : result;
  };
  const methods = Object.keys(part).filter((name) => typeof part[name] === 'function');
  return Object.fromEntries(methods.map((method) => [method, guard(method)]));
}

/** The app's workspace, without its query cache. */
function workspaceOn(device, { token, user, membership, onDenied }, onLoaded) {
  const councilId = membership.council.id;
  const person = { ...authorOf(user, membership), councilId, token, epoch: user.epoch };
  const work = openWork(person, device, (failure) => {
    if (isFailure(failure, 'unauthorized', 'forbidden') && work.isOpen()) onDenied(failure);
  });
  const workspace = {
    ...work,
    person,
    email: user.email,
    credentials: { token },
    updateAccount() {},
  };
  work.load().then(() => {
    workspace.isLoaded = true;
    onLoaded();
  });
  return workspace;
}

/** A phone that runs the app's real session, outbox and offline copy. */
export function simulatedPhone({ network, now, codeFor, wrapDevice }) {
  const disk = memoryStorage();
  const pockets = emptyPockets();
  let run = {};

  function restart() {
    run.isDead = true;
    const own = { writesLeft: Infinity, signingIn: 0, store: createStore(() => NO_SESSION) };
    run = own;
    async function adapter(request) {
      if (own.isDead) return never();
      if (!phone.hasSignal) throw networkError();
      return network.adapter(request);
    }
    const parts = deviceOf({ storage: disk, pockets, now, adapter, pause: async () => {} });
    const whole = wrapDevice(parts, () => own.store.getState().user?.id);
    const device = { ...whole };
    for (const name of ['storage', 'keychain', 'photos']) device[name] = mortal(whole[name], own);
    own.session = createSession({
      device,
      store: own.store,
      openWorkspace: (opening) => workspaceOn(device, opening, catchUp),
      onHandInDue: () => void own.session.handIn().catch(expectFailure),
      async onEnded(token) {
        device
          .connect({ token })({ method: 'post', url: '/auth/sign-out', data: {} })
          .catch(expectFailure);
      },
    });
    own.session.restore();
  }

  function catchUp() {
    phone.refresh();
    phone.send();
  }

  /** One sender of each kind at a time, as the app's two lanes. */
  function lane(app, name, send) {
    if (app[name]) return;
    app[name] = send()
      .catch(expectFailure)
      .finally(() => (app[name] = null));
  }

  const phone = {
    disk,
    ...pockets,
    hasSignal: true,
    restart,
    get app() {
      const { workspace } = run.store.getState();
      return workspace?.isLoaded && workspace.isOpen() ? workspace : null;
    },
    async signIn(person) {
      phone.person = person;
      const code = await codeFor(person);
      const own = run;
      if (!code) return;
      own.signingIn += 1;
      own.session
        .verifyCode({ email: person.email, code })
        .catch(expectFailure)
        .finally(() => (own.signingIn -= 1));
    },
    isSigningIn: () => run.signingIn > 0,
    signOut: () => void run.session.signOut(),
    send() {
      const { app } = phone;
      run.session.handIn().catch(expectFailure);
      if (!app) return;
      lane(app, 'firstLane', async () => {
        await app.sendFieldWork();
        lane(app, 'fileLane', app.sendPhotos);
      });
    },
    refresh: () => void phone.app?.fetchAhead().catch(expectFailure),
    killAfterWrites: (count) => void (run.writesLeft = count),
    isDead: () => run.isDead,
  };
  restart();
  return phone;
}
