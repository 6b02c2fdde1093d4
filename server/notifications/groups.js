/** @import { RawBuilder } from 'kysely' */
import { sql } from 'kysely';

/**
 * The record is one of a notification's. The list that asks applies the reader's rights.
 * @type {(column: string, groupId: string) => RawBuilder<boolean>}
 */
export const inGroup = (column, groupId) =>
  sql`${sql.ref(column)} in (select "recordId" from notification_groups where "groupId" = ${groupId})`;
