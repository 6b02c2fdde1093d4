/** @import { HeldRecord, HeldStatus } from '../../domain/held/held-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import groupBy from 'lodash/groupBy.js';
import { id as idField } from '../../domain/fields.js';
import { canSeePayment } from '../../domain/finance/payment-rules.js';
import { reviewsHeldRecords } from '../../domain/held/held-schemas.js';
import { canReadWorkOf } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { readCursor, toPage } from '../http/paging.js';
import { found } from '../http/refusal.js';

/** @param {Db} db @param {string} councilId */
export const selectHeldRecords = (db, councilId) =>
  db
    .selectFrom('held_records as r')
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.councilId', '=', 'r.councilId').onRef('m.userId', '=', 'r.userId'),
    )
    .leftJoin('tasks as t', (join) =>
      join.onRef('t.id', '=', 'r.originId').onRef('t.councilId', '=', 'r.councilId'),
    )
    .selectAll('r')
    .select(['m.fullName', 't.id as knownTaskId'])
    .where('r.councilId', '=', councilId);

/** @typedef {import('kysely').InferResult<ReturnType<typeof selectHeldRecords>>[number]} HeldRow */

/** @param {Db} db @param {string[]} recordIds */
export const readHeldEntries = (db, recordIds) =>
  db
    .selectFrom('held_entries')
    .selectAll()
    .where('recordId', 'in', recordIds)
    .orderBy('id')
    .execute();

/** @type {(row: Tables['held_entries'], actor: Member, authorId: string) => HeldRecord['entries'][number]} */
function presentEntry({ id, kind, body, at, timeUnconfirmed }, actor, authorId) {
  const { payment, amountTyped, ...content } = JSON.parse(body);
  const { status, outcome, note, recipientName, recipientCapacity, name } = content;
  const readable = canReadWorkOf(actor, authorId);
  const seesMoney = canSeePayment(actor, authorId);
  const toOther = outcome === 'handed_to_other';
  return {
    id,
    kind,
    at: toIso(at),
    timeUnconfirmed: Boolean(timeUnconfirmed),
    status: status ?? null,
    outcome: outcome ?? null,
    note: (readable && note) || null,
    recipientName: (readable && toOther && recipientName) || null,
    recipientCapacity: (readable && toOther && recipientCapacity) || null,
    name: (readable && name) || null,
    payment: (seesMoney && payment) || null,
    amountTyped: (seesMoney && readable && amountTyped) || null,
    restricted: Boolean(
      (!readable && (note || toOther || name || amountTyped)) ||
      (!seesMoney && (payment || amountTyped)),
    ),
  };
}

/** @type {(db: Db, actor: Member, rows: HeldRow[]) => Promise<HeldRecord[]>} */
async function presentRecords(db, actor, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const entries = groupBy(await readHeldEntries(db, ids), 'recordId');
  return rows.map((row) => ({
    ...row,
    user: { id: row.userId, fullName: row.fullName },
    taskId: row.taskId ?? row.knownTaskId,
    reason: canReadWorkOf(actor, row.settledBy) ? row.reason : null,
    entries: entries[row.id].map((entry) => presentEntry(entry, actor, row.userId)),
  }));
}

/**
 * Latest first.
 * @param {Db} db
 * @param {Member} actor
 * @param {{ status: HeldStatus, cursor?: string, limit: number }} query
 */
export async function listHeldRecords(db, actor, { status, cursor, limit }) {
  const before = readCursor(cursor, idField);
  const all = selectHeldRecords(db, actor.councilId)
    .where('r.status', '=', status)
    .orderBy('r.id', 'desc')
    .limit(limit + 1);
  const rows = await (before ? all.where('r.id', '<', before) : all).execute();
  const { items, next } = toPage(rows, limit, (row) => row.id);
  return { items: await presentRecords(db, actor, items), next };
}

/** @type {(db: Db, actor: Member, id: string) => Promise<HeldRecord>} */
export async function readHeldRecord(db, actor, id) {
  const rows = await selectHeldRecords(db, actor.councilId).where('r.id', '=', id).execute();
  return found((await presentRecords(db, actor, rows))[0]);
}

/**
 * What a notification names of each held record, for a reader who may review them.
 * @param {Db} db @param {Member} reader @param {string[]} ids
 */
export async function readHeldTargets(db, reader, ids) {
  if (ids.length === 0 || !reviewsHeldRecords(reader)) return [];
  return db
    .selectFrom('held_records')
    .select(['id', 'caseReference as reference', 'taskType as type'])
    .where('councilId', '=', reader.councilId)
    .where('id', 'in', ids)
    .execute();
}

/**
 * A photo that has not been filed, if this person may see it.
 * @param {Db} db @param {Member} actor @param {string} id
 */
export async function findHeldPhoto(db, actor, id) {
  if (!reviewsHeldRecords(actor)) return undefined;
  const row = await db
    .selectFrom('held_entries as e')
    .innerJoin('held_records as r', 'r.id', 'e.recordId')
    .select(['e.body', 'e.fileKey', 'e.thumbnailKey', 'r.userId'])
    .where('e.id', '=', id)
    .where('e.councilId', '=', actor.councilId)
    .executeTakeFirst();
  if (!row?.fileKey || !canReadWorkOf(actor, row.userId)) return undefined;
  /** @type {{ name: string, mime: string }} */
  const { name, mime } = JSON.parse(row.body);
  return { name, mime, fileKey: row.fileKey, thumbnailKey: row.thumbnailKey };
}
