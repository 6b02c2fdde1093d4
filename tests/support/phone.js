import { randomUUID } from 'node:crypto';
import { Mutex } from 'async-mutex';
import { AxiosError } from 'axios';
import { createOfflineWork } from '../../src/data/offline-work.js';
import { createHttp } from '../../src/data/http/http.js';
import { wait } from '../../src/data/http/resumable-upload.js';
import { createServerClock } from '../../src/data/http/server-clock.js';
import { viewOf } from '../../src/data/outbox/task-view.js';
import { memoryStorage } from './phone-storage.js';

export const networkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** Hands one of axios's requests to the server, without a socket. */
export async function deliver(app, { method, url, params = {}, headers, data }) {
  const query = Object.fromEntries(Object.entries(params).filter(([, value]) => value != null));
  const reply = await app.inject({
    method,
    url: `/api${url}`,
    query,
    headers: headers.toJSON(),
    payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
  });
  return { status: reply.statusCode, headers: reply.headers, data: reply.body };
}

/** A phone's keychain and kept photos, which like its storage outlast a restart. */
export const emptyPockets = () => ({ secrets: new Map(), files: new Map() });

/** What the app's session and outbox take of a device. */
export function deviceOf({ storage, now, adapter, url = '', pockets = emptyPockets(), ...rest }) {
  const { secrets, files } = pockets;
  const lock = new Mutex();
  return {
    storage,
    now,
    pause: wait,
    newKey: randomUUID,
    exclusively: (work) => lock.runExclusive(work),
    keychain: {
      readToken: async () => secrets.get('token') ?? null,
      saveToken: async (token) => void secrets.set('token', token),
      eraseToken: async () => void secrets.delete('token'),
      readLeavers: async () => secrets.get('leavers') ?? [],
      saveLeavers: async (leavers) => void secrets.set('leavers', leavers),
    },
    photos: {
      read: async (id) =>
        files.has(id) ? new Uint8Array(Buffer.from(files.get(id))).buffer : null,
      remove: async (id) => void files.delete(id),
    },
    connect: (credentials = {}, listeners = {}) =>
      createHttp({
        baseUrl: `${url}/api`,
        credentials,
        now,
        newKey: randomUUID,
        adapter,
        ...listeners,
      }),
    ...rest,
  };
}

/**
 * The app's offline core for one person, as a workspace opens it.
 * @param person `{id, fullName, permissions, councilId, token, epoch}`
 */
export function openWork(person, device, onFailure) {
  const { id, councilId, token, epoch = 0 } = person;
  const clock = createServerClock(device);
  const onAnswer = (headers, sentAt) => clock.observe(headers['x-server-time'], sentAt);
  const work = createOfflineWork({
    device,
    http: device.connect({ token, councilId }, { onAnswer, onFailure }),
    clock,
    owner: { userId: id, councilId },
    author: () => person,
    epoch,
  });

  /** The task as its screen would show it. */
  function view(taskId) {
    const task = work.caches.tasks.items().get(taskId);
    return task && viewOf(task, work.outbox.entries(), person);
  }
  return { ...work, view };
}

/** One run of the app, once it has read its disk. */
export async function launchApp(person, { onFailure, ...parts }) {
  const app = openWork(person, deviceOf(parts), onFailure);
  await app.load();
  return app;
}

/** One of the office's people, as `launchApp` takes them. */
export async function personIn(office, name) {
  const { memberships, epoch } = await office.as(name).ok.get('/me');
  return { ...office.people[name], epoch, permissions: memberships[0].permissions };
}

/**
 * A phone whose app is open, with its offline copy fetched. Set `hasSignal`, `clockError` (ms), or
 * `intercept(request, pass)` to stand between it and the server.
 */
export async function phoneOf(office, name, { storage = memoryStorage(), ...parts } = {}) {
  const pockets = emptyPockets();
  const phone = {
    storage,
    files: pockets.files,
    hasSignal: true,
    clockError: 0,
    intercept: (_request, pass) => pass(),
  };
  const options = {
    ...parts,
    storage,
    pockets,
    pause: async () => {},
    now: () => office.clock.now() + phone.clockError,
    async adapter(request) {
      if (!phone.hasSignal) throw networkError();
      return phone.intercept(request, () => deliver(office.app, request));
    },
  };
  /** Starts the app again, with nothing but what is on its disk. */
  phone.restart = async (who = name) =>
    Object.assign(phone, await launchApp(await personIn(office, who), options));
  await phone.restart();
  await phone.fetchAhead();
  return phone;
}
