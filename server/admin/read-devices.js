/** @import { CouncilDevice } from '../../domain/accounts/privacy-schemas.js' */
/** @import { Context } from '../context.js' */
import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';
import { isOlder, LAST_SILENT_APP } from '../../domain/accounts/app-versions.js';
import { toIso } from '../../domain/time.js';
import { liveSessions } from '../auth/sessions.js';
import { readCursor, toPage } from '../http/paging.js';
import { sortedName } from './read-users.js';

/** @param {CouncilDevice} device */
const positionOf = ({ needsUpdate, fullName, userId, id }) =>
  `${needsUpdate ? 0 : 1}${sortedName(fullName)}\t${userId}\t${id}`;

/**
 * The live sign-ins of a council's active people: those to update first, then by name.
 * @param {Context} context
 * @param {string} councilId
 * @param {{ cursor?: string, limit: number }} query
 */
export async function listDevices({ database, settings, now }, councilId, { cursor, limit }) {
  const after = readCursor(cursor, z.string()) ?? '';
  const sessions = await liveSessions(database.db, now())
    .innerJoin('memberships as m', 'm.userId', 's.userId')
    .select(['s.id', 's.deviceName as name', 's.appVersion', 's.lastSeenAt', 's.userId'])
    .select((eb) => eb.ref('m.fullName').$notNull().as('fullName'))
    .where('m.councilId', '=', councilId)
    .where('m.active', '=', 1)
    .execute();
  const devices = sessions
    .map((session) => ({
      ...session,
      lastSeenAt: toIso(session.lastSeenAt),
      needsUpdate: isOlder(session.appVersion ?? LAST_SILENT_APP, settings.minAppVersion),
    }))
    .filter((device) => positionOf(device) > after);
  return toPage(sortBy(devices, positionOf), limit, positionOf);
}
