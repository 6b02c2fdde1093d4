// The drafts that hold someone's work, as opposed to those that only remember a screen's state.
/** @import { TaskDetail, VisitOutcome } from '../../domain/tasks/task-schemas.js' */
/** @import { Captured, KeptPhoto } from './outbox/outbox-entry.js' */
/** @import { Storage } from './storage.js' */
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { parseRow, rowsUnder } from './storage.js';

/**
 * @typedef {{ task: TaskDetail, captured?: Captured }} Origin Release 1.1.0 noted no time.
 * @typedef {'note' | 'blocked' | 'cancelled'} NotePurpose
 * @typedef {Origin & { purpose: NotePurpose, text: string }} NoteDraft
 * @typedef {{ recipientName?: string, recipientCapacity?: string }} Recipient
 * @typedef {Recipient & { outcome?: VisitOutcome, returnOn?: string | null,
 *   tender?: { amount: string } | null }} Meeting
 * @typedef {Origin & { values: Meeting & { note?: string, photos: KeptPhoto[] } }} VisitDraft
 * @typedef {{ reference?: string, values?: { reference?: string } }} CaseDraft
 *
 * @typedef {({ kind: 'visit', text?: string } & Origin & Meeting)
 *   | ({ kind: 'note' } & NoteDraft)
 *   | { kind: 'case', caseId?: string, reference?: string, task?: undefined, text?: undefined }} Content
 * @typedef {Content & { id: string, councilId: string, keys: string[], files: KeptPhoto[] }} Unfinished
 */

/** @typedef {{ key: string, councilId: string, name: string, value: unknown }} DraftRow */

/** @type {(key: string, value: unknown) => DraftRow} */
export function toRow(key, value) {
  const [, , councilId, ...name] = key.split('/');
  return { key, councilId, name: name.join('/'), value };
}

/**
 * A person's drafts, in one council or all.
 * @type {(storage: Storage, userId: string, councilId?: string) => Promise<DraftRow[]>}
 */
export async function readDraftRows(storage, userId, councilId = '') {
  const rows = await rowsUnder(storage, `draft/${userId}/${councilId}`);
  return rows.map(([key, text]) => toRow(key, parseRow(text))).filter(({ value }) => value);
}

/** @type {(row: DraftRow) => (Content & { files?: KeptPhoto[] }) | null} */
function contentOf({ name, value }) {
  const [form, id] = name.split('/');
  switch (form) {
    case 'visit': {
      const { values, task, captured } = /** @type {VisitDraft} */ (value);
      const { note: text, photos: files, ...meeting } = values;
      return { kind: 'visit', task, captured, text, files, ...meeting };
    }
    case 'note':
      return { kind: 'note', .../** @type {NoteDraft} */ (value) };
    case 'case': {
      const draft = /** @type {CaseDraft} */ (value);
      const reference = draft.reference ?? draft.values?.reference;
      return { kind: 'case', caseId: id === 'new' ? undefined : id, reference };
    }
    case 'new-case-files':
      return { kind: 'case', files: /** @type {KeptPhoto[]} */ (value) };
    default:
      return null;
  }
}

/**
 * A new case's text and its files are two rows of one draft.
 * @param {DraftRow} row
 */
const idOf = ({ key }) => key.replace(/new-case-files$/, 'case/new');

/** @type {(rows: DraftRow[]) => Unfinished[]} */
export const unfinishedIn = (rows) =>
  Object.entries(groupBy(rows, idOf)).flatMap(([id, parts]) => {
    const contents = sortBy(parts, 'name').flatMap((row) => contentOf(row) ?? []);
    if (contents.length === 0) return [];
    return {
      ...contents[0],
      id,
      councilId: parts[0].councilId,
      keys: parts.map(({ key }) => key),
      files: contents.flatMap(({ files = [] }) => files),
    };
  });

/** @param {Parameters<typeof readDraftRows>} whose */
export const readUnfinished = async (...whose) => unfinishedIn(await readDraftRows(...whose));
