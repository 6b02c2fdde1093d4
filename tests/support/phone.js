import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { createOfflineWork } from '../../src/data/offline-work.js';
import { createHttp } from '../../src/data/http/http.js';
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
    payload: data,
  });
  return { status: reply.statusCode, headers: reply.headers, data: reply.body };
}

/**
 * One run of the app's offline core for one person, as the app starts it.
 * @param person `{id, fullName, permissions, councilId, token}`
 */
export async function launchApp(person, { storage, now, adapter, url = '', onFailure }) {
  const { id, councilId, token } = person;
  const clock = createServerClock({ storage, now });
  const http = createHttp({
    baseUrl: `${url}/api`,
    credentials: { token, councilId },
    now,
    newKey: randomUUID,
    adapter,
    onAnswer: (headers, sentAt) => clock.observe(headers['x-server-time'], sentAt),
    onFailure,
  });
  const work = createOfflineWork({
    storage,
    http,
    clock,
    owner: { userId: id, councilId },
    author: () => person,
    newKey: randomUUID,
  });
  await work.load();

  /** The task as its screen would show it. */
  function view(taskId) {
    const task = work.caches.tasks.records().get(taskId);
    return task && viewOf(task, work.outbox.entries(), person);
  }
  return { ...work, view };
}

/** One of the office's people, as `launchApp` takes them. */
export async function personIn(office, name) {
  const { memberships } = await office.as(name).ok.get('/me');
  return { ...office.people[name], permissions: memberships[0].permissions };
}

/**
 * A phone whose app is open, with its offline copy fetched. Set `hasSignal`, `clockError` (ms), or
 * `intercept(request, pass)` to stand between it and the server.
 */
export async function phoneOf(office, name, { storage = memoryStorage() } = {}) {
  const phone = { storage, hasSignal: true, clockError: 0, intercept: (_request, pass) => pass() };
  const options = {
    storage,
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
