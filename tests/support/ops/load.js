import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { cents, sumOf } from '../finance.js';
import { caseBody } from '../records.js';
import { fileForm, PDF_BYTES } from '../uploads.js';
import { inspect } from './installed-office.js';
import { eventually } from './program.js';

const WORKERS = 6;
const DAY = '2025-03-10';

/**
 * Keeps an office busy as the app does: each write has a key, and is sent again until it is
 * answered. An answered write is never sent again, so a lost one stays lost.
 */
export function startLoad(office, currentUrl) {
  const saved = { cases: [], tasks: [], events: [], lines: [], attachments: [] };
  const load = { saved, acknowledged: 0, sentAgain: 0 };
  let isStopping = false;
  let failure;

  async function send(name, method, path, body, key = randomUUID()) {
    for (let tries = 1; ; tries += 1) {
      const answer = await office
        .as(currentUrl(), name)
        .call(method, path, body, { key })
        .catch(() => ({ status: 503 }));
      if (answer.status === 200) {
        load.acknowledged += 1;
        if (tries > 1) load.sentAgain += 1;
        return answer.body;
      }
      const mayPass = [429, 502, 503, 504].includes(answer.status) && tries < 2000;
      assert.ok(mayPass, `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
      await setTimeout(50);
    }
  }

  async function record(method, path, body) {
    const key = randomUUID();
    const answer = await send('agent', method, path, body, key);
    saved.events.push(key);
    return answer;
  }

  async function workOneCase() {
    const { id: caseId } = await send('secretary', 'POST', '/cases', caseBody());
    saved.cases.push(caseId);
    const task = await send('manager', 'POST', '/tasks', {
      caseId,
      assigneeId: office.people.agent.id,
      type: 'service',
      dueAt: '2099-01-01',
      requiresLocation: false,
    });
    saved.tasks.push(task.id);
    const path = `/tasks/${task.id}`;
    const { version } = await record('PATCH', path, {
      version: task.version,
      status: 'in_progress',
    });
    await record('POST', `${path}/notes`, { note: 'Rang twice.' });
    await record('POST', `${path}/visits`, { outcome: 'handed_to_person' });
    const content = Buffer.concat([PDF_BYTES, Buffer.from(caseId)]);
    const file = await send(
      'secretary',
      'POST',
      `/cases/${caseId}/attachments`,
      fileForm(content, 'deed.pdf'),
    );
    saved.attachments.push({ id: file.id, content });
    const line = { caseId, kind: 'fee', amount: `${saved.cases.length}.37`, date: DAY };
    saved.lines.push(await send('accountant', 'POST', '/finance/lines', line));
    await record('PATCH', path, { version, status: 'done' });
  }

  const workers = Array.from({ length: WORKERS }, () =>
    (async () => {
      while (!isStopping) await workOneCase();
    })().catch((error) => (failure ??= error)),
  );

  return Object.assign(load, {
    /** Waits for this many more answers. */
    async advances(count) {
      const goal = load.acknowledged + count;
      await eventually(() => failure || load.acknowledged >= goal, `${count} writes were answered`);
      assert.ifError(failure);
    },
    async finish() {
      isStopping = true;
      await Promise.all(workers);
      assert.ifError(failure);
    },
  });
}

/** What is stored of a load's work, in the shape of its `saved`. */
export const storedWork = (env) =>
  inspect(env, async ({ db, files }) => {
    const all = (table) => db.selectFrom(table).selectAll().execute();
    const attachments = [];
    for (const { id, fileKey } of await all('attachments')) {
      const content = await files.read(fileKey);
      attachments.push({ id, content: content && (await buffer(content)) });
    }
    return {
      cases: (await all('cases')).map(({ id }) => id),
      tasks: (await all('tasks')).map(({ id }) => id),
      events: (await all('task_events'))
        .filter(({ kind }) => kind !== 'assigned')
        .map(({ key }) => key),
      lines: await all('finance_lines'),
      attachments,
    };
  });

/** One text for each write, so that two lots of work can be compared. */
export const marksOf = ({ cases, tasks, events, lines, attachments }) =>
  [
    ...cases.map((id) => `case ${id}`),
    ...tasks.map((id) => `task ${id}`),
    ...events.map((key) => `event ${key}`),
    ...lines.map(({ id }) => `line ${id}`),
    ...attachments.map(({ id, content }) => `file ${id} ${content?.toString('base64')}`),
  ].sort();

export async function billedCents(office, url) {
  const report = await office.as(url, 'accountant').ok.get(`/finance?from=${DAY}&to=${DAY}`);
  return cents(report.billed);
}

/** Every answered write is stored once, nothing else is, and the report adds up to them. */
export async function assertExactlyOnce({ saved }, office, env, url) {
  assert.deepEqual(marksOf(await storedWork(env)), marksOf(saved));
  assert.equal(await billedCents(office, url), sumOf(saved.lines, 'amount'));
}
