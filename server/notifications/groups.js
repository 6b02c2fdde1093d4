/** @import { RawBuilder } from 'kysely' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { MAX_NAMED_TARGETS } from '../../domain/notification-schemas.js';

/**
 * The record is one of a notification's. The list that asks applies the reader's rights.
 * @type {(column: string, groupId: string) => RawBuilder<boolean>}
 */
export const inGroup = (column, groupId) =>
  sql`${sql.ref(column)} in (select "recordId" from notification_groups where "groupId" = ${groupId})`;

/**
 * Gives the records of each of these notifications that is about a few.
 * @param {Db} db @param {Pick<Tables['notifications'], 'groupId' | 'count'>[]} rows
 * @returns {Promise<(groupId: string | null) => string[] | undefined>}
 */
export async function readSmallGroups(db, rows) {
  const ids = rows.flatMap(({ groupId, count }) =>
    groupId && count <= MAX_NAMED_TARGETS ? [groupId] : [],
  );
  if (ids.length === 0) return () => undefined;
  const members = await db
    .selectFrom('notification_groups')
    .selectAll()
    .where('groupId', 'in', ids)
    .orderBy('recordId')
    .execute();
  const groups = groupBy(members, 'groupId');
  return (groupId) => groups[groupId ?? '']?.map(({ recordId }) => recordId);
}
