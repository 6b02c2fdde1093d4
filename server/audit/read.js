/** @import { AuditEntry, AuditFilter } from '../../domain/accounts/audit-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';
import { AUDIT_ACTIONS } from '../../domain/accounts/audit-schemas.js';
import { isOfMoney } from '../../domain/exports/export-rules.js';
import { id as idField } from '../../domain/fields.js';
import { can, canReadWorkOf } from '../../domain/permissions.js';
import { endOfDay, startOfDay, toIso } from '../../domain/time.js';
import { readCursor, toPage } from '../http/paging.js';

/** @typedef {Tables['audit_log']} Row */
/** @typedef {AuditFilter & { cursor?: string, limit: number }} Query */

/** The target of these is a person. */
const ABOUT_A_PERSON = /^(?:user\.|deletion\.|finance\.handed_over|council\.(?:created|recovered))/;
const ABOUT_MONEY = /^(?:finance\.|document\.(?:receipt|statement))/;

/**
 * The last entry that each deleted person's name was taken from. Being invited again does not
 * bring the name back to it, or to any before it.
 * @param {Db} db @param {string} councilId
 */
async function readErasures(db, councilId) {
  const rows = await db
    .selectFrom('audit_log')
    .select(['targetId', 'id'])
    .where('councilId', '=', councilId)
    .where('action', '=', 'deletion.completed')
    .orderBy('at')
    .orderBy('id')
    .execute();
  return new Map(rows.map((row) => [row.targetId, row.id]));
}

/** @param {Db} db @param {string} councilId */
async function readNames(db, councilId) {
  const members = db.selectFrom('memberships').where('councilId', '=', councilId);
  const rows = await members.select(['userId', 'fullName']).execute();
  return new Map(rows.map((row) => [row.userId, row.fullName]));
}

/** @type {(row: Row) => string | null | undefined} */
const caseIdOf = (row) =>
  row.action.startsWith('attachment.') ? row.targetId : JSON.parse(row.details).caseId;

/** @param {Db} db @param {Row[]} rows */
async function readReferences(db, rows) {
  const ids = rows.flatMap((row) => caseIdOf(row) ?? []);
  const cases = db.selectFrom('cases').select(['id', 'reference']).where('id', 'in', ids);
  return new Map(ids.length ? (await cases.execute()).map((row) => [row.id, row.reference]) : []);
}

/**
 * Everyone who reads the log sees what was done. The particulars follow their other flags.
 * @type {(row: Row, actor: Member, references: Map<string, string>) => Pick<AuditEntry, 'details' | 'note' | 'restricted'>}
 */
function particulars(row, actor, references) {
  const { reference = references.get(caseIdOf(row) ?? ''), ...details } = JSON.parse(row.details);
  const aboutMoney = ABOUT_MONEY.test(row.action) || isOfMoney(details.scope);
  const hidesMoney = aboutMoney && !can(actor, 'finance.view');
  const seesAll = can(actor, row.action.startsWith('task.') ? 'task.view_all' : 'case.view_all');
  const seesRecord = seesAll || row.userId === actor.id;
  const readable = !hidesMoney && seesRecord && canReadWorkOf(actor, row.userId);
  return {
    details: hidesMoney
      ? { scope: details.scope, from: details.from, to: details.to, through: details.through }
      : { ...details, reference: can(actor, 'case.view_all') ? reference : undefined },
    note: readable ? row.note : null,
    restricted: !readable && row.note !== null,
  };
}

/**
 * Each alternative is read from its own index, and they are merged here. Given an OR, SQLite walks
 * the whole log to keep the order.
 * @param {Db} db
 * @param {Member} actor
 * @param {Query} query
 * @param {string} [afterId] Leaves out the entries up to this one.
 */
async function findEntries(db, { councilId, timeZone }, query, afterId) {
  const { topic, userId, from, to, cursor, limit } = query;
  const before = readCursor(cursor, z.tuple([z.int(), idField]));
  let entries = db
    .selectFrom('audit_log')
    .selectAll()
    .where('councilId', '=', councilId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (from) entries = entries.where('at', '>=', startOfDay(from, timeZone));
  if (to) entries = entries.where('at', '<=', endOfDay(to, timeZone));
  if (afterId) entries = entries.where('id', '>', afterId);
  if (before) {
    entries = entries.where((eb) => eb(eb.refTuple('at', 'id'), '<', eb.tuple(...before)));
  }

  let alternatives = [entries];
  if (userId) {
    const scope = topic ? entries.where('action', 'in', AUDIT_ACTIONS[topic]) : entries;
    alternatives = [scope.where('userId', '=', userId), scope.where('targetId', '=', userId)];
  } else if (topic) {
    alternatives = AUDIT_ACTIONS[topic].map((action) => entries.where('action', '=', action));
  }
  const rows = await Promise.all(alternatives.map((alternative) => alternative.execute()));
  return orderBy(uniqBy(rows.flat(), 'id'), ['at', 'id'], ['desc', 'desc']);
}

/**
 * Latest first.
 * @param {Db} db
 * @param {Member} actor
 * @param {Query} query
 */
export async function readAuditLog(db, actor, query) {
  const { councilId } = actor;
  const erasures = await readErasures(db, councilId);
  const rows = await findEntries(db, actor, query, query.userId && erasures.get(query.userId));
  const { items, next } = toPage(rows, query.limit, (row) => [row.at, row.id]);

  const names = await readNames(db, councilId);
  const references = await readReferences(db, items);
  /** @type {(row: Row, id: string | null) => AuditEntry['user']} */
  function person(row, id) {
    if (id === null) return null;
    const fullName = row.id > (erasures.get(id) ?? '') && names.get(id);
    return fullName ? { id, fullName } : { id: null, fullName: null };
  }
  return {
    next,
    items: items.map((row) => ({
      id: row.id,
      action: row.action,
      at: toIso(row.at),
      user: person(row, row.userId),
      subject: ABOUT_A_PERSON.test(row.action) ? person(row, row.targetId) : null,
      ...particulars(row, actor, references),
    })),
  };
}
