/** @import { FastifyRequest } from 'fastify' */
/** @import { RawBuilder } from 'kysely' */
/** @import { Language } from '../../domain/fields.js' */
/** @import { Flag } from '../../domain/permissions.js' */
/** @import { Context } from '../context.js' */
/** @import { Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import { isOlder, VERSION } from '../../domain/accounts/app-versions.js';
import { MINUTE } from '../../domain/time.js';
import { transact } from '../db/transact.js';
import { findHandIns } from '../held/hand-ins.js';
import { Refusal, refuse } from '../http/refusal.js';
import { hashToken, SESSION_IDLE_LIMIT } from './sessions.js';

/**
 * A person acting in one council.
 * @typedef {{ id: string, councilId: string, fullName: string, permissions: Flag[],
 *   timeZone: string, country: string, councilLanguage: Language }} Member
 * @typedef {{ sessionId: string, userId: string, members: Member[] }} SignIn
 */

/** Spares a write on most requests. */
const LAST_SEEN_PRECISION = 10 * MINUTE;

/**
 * One row for each of the person's councils.
 * @param {string} tokenHash
 * @returns {RawBuilder<Pick<Tables['sessions'], 'id' | 'userId' | 'ended' | 'lastSeenAt' | 'appVersion'>
 *   & Pick<Tables['memberships'], 'councilId' | 'fullName' | 'active'>
 *   & Pick<Tables['councils'], 'timeZone' | 'language' | 'country'>
 *   & { councilActive: 0 | 1, permissions: string | null }>}
 */
const selectSignIn = (tokenHash) => sql`
  select s.id, s."userId", s.ended, s."lastSeenAt", s."appVersion", m."councilId", m."fullName",
    m.active, c.active as "councilActive", c."timeZone", c.language, c.country, r.permissions
  from sessions as s
  join memberships as m on m."userId" = s."userId"
  join councils as c on c.id = m."councilId"
  left join roles as r on r.id = m."roleId"
  where s."tokenHash" = ${tokenHash}`;

const signedOut = () => new Refusal(401, 'signed_out');
export const accessDisabled = () => new Refusal(403, 'access_disabled');

/** @param {FastifyRequest} request */
export const appVersionOf = ({ headers }) => VERSION.exec(String(headers['x-app-version']))?.[0];

/**
 * Read afresh on every call, so that a change of rights holds at once on every server process.
 * @type {(context: Context, token: string | undefined, appVersion?: string) => Promise<SignIn>}
 */
export async function identify(context, token, appVersion) {
  if (!token) throw signedOut();
  const { rows } = await selectSignIn(hashToken(token)).execute(context.database.db);
  const [session] = rows;
  const idleFor = session && context.now() - session.lastSeenAt;
  if (!session || idleFor > SESSION_IDLE_LIMIT) {
    // The sign-in is gone, as after a deletion. `params` tells a leaver's phone to hand in.
    const hasLeft = (await findHandIns(context, token)).length > 0;
    throw Object.assign(signedOut(), hasLeft && { params: { handIn: 'open' } });
  }

  const members = rows
    .filter((row) => row.active && row.councilActive)
    .map((row) => ({
      id: row.userId,
      councilId: row.councilId,
      fullName: row.fullName ?? '',
      permissions: JSON.parse(row.permissions ?? '[]'),
      timeZone: row.timeZone,
      country: row.country,
      councilLanguage: row.language,
    }));
  if (members.length === 0) throw accessDisabled();
  if (session.ended) throw signedOut();

  // Only a newer version is noted at once, or two tabs of different ages would write on each call.
  const isUpdated = appVersion && isOlder(session.appVersion ?? '0.0.0', appVersion);
  if (isUpdated || idleFor > LAST_SEEN_PRECISION) {
    await transact(
      context,
      ({ db, now }) =>
        db
          .updateTable('sessions')
          .set({ lastSeenAt: now, appVersion })
          .where('id', '=', session.id)
          .execute(),
      // Reading must go on when the disk is full; the next call tries again.
    ).catch(() => {});
  }
  return { sessionId: session.id, userId: session.userId, members };
}

/** @type {(signIn: SignIn, councilId: unknown) => Member} */
export function memberOf({ members }, councilId) {
  if (councilId === undefined) {
    if (members.length > 1) throw refuse('council_required', 'X-Council-Id');
    return members[0];
  }
  const member = members.find((candidate) => candidate.councilId === councilId);
  if (!member) throw accessDisabled();
  return member;
}
