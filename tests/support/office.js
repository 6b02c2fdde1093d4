import { Writable } from 'node:stream';
import times from 'lodash/times.js';
import { startServer } from '../../server/app.js';
import { startSession } from '../../server/auth/sessions.js';
import { insertCases } from '../../server/cases/create.js';
import { openContext } from '../../server/context.js';
import { newId } from '../../server/db/rows.js';
import { transact } from '../../server/db/transact.js';
import { createDemoPeople } from '../../server/demo/people.js';
import { addMember } from '../../server/people/members.js';
import { readSettings } from '../../server/settings.js';
import { apiClient } from './client.js';
import { caseBody, recordMakers } from './records.js';
import { backups } from './restore.js';
import { makeScratch } from './scratch.js';

/** Runs in real time until it is moved; `set` also stops it. */
function movableClock() {
  let offset = 0;
  let stoppedAt;
  return {
    now: () => (stoppedAt ?? Date.now()) + offset,
    advance: (milliseconds) => void (offset += milliseconds),
    set(time) {
      stoppedAt = new Date(time).getTime();
      offset = 0;
    },
  };
}

/**
 * The real server on an empty database (PostgreSQL when TEST_DATABASE_URL is set), with the demo's
 * councils and people, all signed in, and no work. Mail is kept in `mails` unless `env` has SMTP_URL.
 */
export async function openOffice({ env = {}, outside = {}, startAt, rateLimits } = {}) {
  const scratch = await makeScratch();
  const clock = movableClock();
  if (startAt) clock.set(startAt);
  const mails = [];
  const logs = [];
  const mail = { send: async (message) => mails.push(message), verify: async () => {} };
  const context = await openContext(readSettings({ PORT: '0', ...scratch.env, ...env }), {
    now: clock.now,
    ...(!env.SMTP_URL && { mail }),
    ...outside,
  });
  const logStream = new Writable({
    write(line, _encoding, done) {
      logs.push(String(line));
      if (line.includes('"err":')) process.stderr.write(line);
      done();
    },
  });
  const { app, routes, url } = await startServer(context, { logStream, rateLimits });
  const { councils, people } = await transact(context, (work) => createDemoPeople(work));

  /** Signs the person in on one more device, which `as` then uses. */
  async function signIn(name) {
    people[name].token = await transact(context, (work) =>
      startSession(work, people[name].id, 'Test phone'),
    );
    return people[name].token;
  }
  for (const name of Object.keys(people)) await signIn(name);

  /** A client for one of `people`, in their first council unless `first` or `second` is named. */
  function as(name, council) {
    const { id, token, councilId } = people[name];
    return { id, ...apiClient(url, { token, councilId: councils[council]?.id ?? councilId }) };
  }

  /** Adds a signed-in person whose role has exactly these flags. */
  async function addPerson(name, permissions, { council = 'first', gender = 'female' } = {}) {
    const person = {
      email: `${name}@test.example`,
      fullName: `Test ${name}`,
      councilId: councils[council].id,
    };
    const role = {
      id: newId(),
      councilId: person.councilId,
      name,
      permissions: JSON.stringify([...permissions].sort()),
    };
    const id = await transact(context, async (work) => {
      await work.db.insertInto('roles').values(role).execute();
      return addMember(work, { ...person, gender, roleId: role.id });
    });
    people[name] = { ...person, id, roleId: role.id };
    await signIn(name);
    return as(name);
  }

  /** Opens many cases at once, with the references `M-0`, `M-1`… for the prefix `M`. Answers their ids. */
  function newCases(count, prefix, changes) {
    const actor = { id: people.secretary.id, councilId: councils.first.id };
    const bodies = times(count, (n) => caseBody({ reference: `${prefix}-${n}`, ...changes }));
    return transact(context, (work) => insertCases({ ...work, actor }, bodies));
  }

  return {
    url,
    app,
    routes,
    context,
    env: scratch.env,
    db: context.database.db,
    clock,
    mails,
    logs,
    councils,
    people,
    nobody: apiClient(url),
    as,
    signIn,
    addPerson,
    newCases,
    ...backups(context),
    ...recordMakers(as, clock.now),
    async close() {
      await app.close();
      await scratch.remove();
    },
  };
}
