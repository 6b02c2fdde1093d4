// The drafts that hold someone's work, as opposed to those that only remember a screen's state.
/** @import { Task, TaskDetail, VisitOutcome } from '../../../domain/tasks/task-schemas.js' */
/** @import { DraftRow } from '../drafts' */
/** @import { KeptPhoto } from '../outbox/outbox-entry.js' */
import { useQuery } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { draftsKey, readDrafts, writeDraft } from '../drafts';
import { discardPhoto } from '../outbox/photos';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useWrite } from './write';

/**
 * @typedef {'note' | 'blocked' | 'cancelled'} NotePurpose
 * @typedef {{ purpose: NotePurpose, text: string, task: TaskDetail }} NoteDraft
 * @typedef {{ values: { outcome?: VisitOutcome, note?: string, photos: KeptPhoto[] }, task: TaskDetail }} VisitDraft
 * @typedef {{ reference?: string, values?: { reference?: string } }} CaseDraft
 *
 * @typedef {{ kind: 'visit', task: TaskDetail, outcome?: VisitOutcome, text?: string }
 *   | ({ kind: 'note' } & NoteDraft)
 *   | { kind: 'case', caseId?: string, reference?: string, task?: undefined, text?: undefined }} Content
 * @typedef {Content & { id: string, councilId: string, keys: string[], files: KeptPhoto[] }} Unfinished
 */

/**
 * Enough of a task to send its draft if it is reassigned meanwhile. A draft outlasts sign-out, so
 * the parties, the address and the history stay out of it.
 * @param {Task} task
 * @returns {TaskDetail}
 */
export const outlineOf = (task) => ({
  id: task.id,
  caseId: task.caseId,
  caseReference: task.caseReference,
  caseStatus: task.caseStatus,
  assigneeId: task.assigneeId,
  assignee: task.assignee,
  type: task.type,
  dueAt: task.dueAt,
  status: task.status,
  requiresLocation: task.requiresLocation,
  updatedAt: task.updatedAt,
  version: task.version,
  creditorName: null,
  debtorName: null,
  debtorPhone: null,
  accessNotes: null,
  balance: null,
  instructions: null,
  returnOn: null,
  address: { text: '', lat: null, lon: null, verified: false, approximate: false },
  events: [],
});

/** @type {(row: DraftRow) => (Content & { files?: KeptPhoto[] }) | null} */
function contentOf({ name, value }) {
  const [form, id] = name.split('/');
  switch (form) {
    case 'visit': {
      const { values, task } = /** @type {VisitDraft} */ (value);
      const { outcome, note: text, photos: files } = values;
      return { kind: 'visit', task, outcome, text, files };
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
const unfinishedIn = (rows) =>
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

/**
 * @template Selected
 * @param {(drafts: Unfinished[]) => Selected} select
 */
function useDraftsQuery(select) {
  const { owner, store } = useWorkspace();
  async function inOwnCouncils() {
    const councilIds = store.getState().user.memberships.map(({ council }) => council.id);
    return (await readDrafts(owner.userId)).filter((row) => councilIds.includes(row.councilId));
  }
  return useQuery({
    queryKey: draftsKey,
    queryFn: inOwnCouncils,
    select: (rows) => select(unfinishedIn(rows)),
  });
}

/** The person's unfinished visits, notes and cases, in all her councils. */
export const useUnfinishedWork = () => useDraftsQuery((drafts) => drafts);

/** @param {string} taskId */
export const useDraftsOfTask = (taskId) =>
  useDraftsQuery((drafts) => drafts.filter(({ task }) => task?.id === taskId)).data ?? [];

export const useDraftCount = () => useDraftsQuery((drafts) => drafts.length);

export function useDiscardDraft() {
  const { queryClient } = useWorkspace();
  return useWrite(async (/** @type {Unfinished} */ { keys, files }) => {
    for (const key of keys) await writeDraft(queryClient, key, null);
    await Promise.all(files.map(discardPhoto));
  });
}
