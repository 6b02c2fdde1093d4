import { after } from 'node:test';
import { startSession } from '../../../server/auth/sessions.js';
import { openContext } from '../../../server/context.js';
import { transact } from '../../../server/db/transact.js';
import { createDemoPeople } from '../../../server/demo/people.js';
import { readSettings } from '../../../server/settings.js';
import { apiClient } from '../client.js';
import { makeScratch } from '../scratch.js';

/** The settings of an empty folder, and of an empty database if a PostgreSQL server is named. */
export function emptyPlaces(whenDone = after) {
  const places = [];
  whenDone(async () => {
    for (const place of places) await place.remove();
  });
  return async (postgres = '') => {
    const place = await makeScratch(postgres);
    places.push(place);
    return place.env;
  };
}

/** Opens the stored office of these settings, beside any server, for the length of `work`. */
export async function inspect(env, work) {
  const context = await openContext(readSettings(env));
  return work({ ...context, db: context.database.db }).finally(context.database.close);
}

/** Stores the demo's people, signed in. `as(url, name)` is their client of the server at `url`. */
export async function installOffice(env) {
  const { people } = await inspect(env, (context) => transact(context, createDemoPeople));
  const signIn = (place) =>
    inspect(place, (context) =>
      transact(context, async (work) => {
        for (const person of Object.values(people)) {
          person.token = await startSession(work, person.id);
        }
      }),
    );
  await signIn(env);
  const as = (url, name) => ({ id: people[name].id, ...apiClient(url, people[name]) });
  return { people, signIn, as };
}
