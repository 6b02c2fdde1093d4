/** @import { Task, TaskDetail } from '../../../domain/tasks/task-schemas.js' */
/** @import { Unfinished } from '../draft-contents.js' */
import { useQuery } from '@tanstack/react-query';
import { NOT_VISITED } from '../../../domain/tasks/progress.js';
import { unfinishedIn } from '../draft-contents.js';
import { draftsKey, readDrafts, writeDraft } from '../drafts';
import { discardPhoto } from '../outbox/photos';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useWrite } from './write';

/**
 * Enough of a task to send its draft if it is reassigned meanwhile. A draft outlasts sign-out, so
 * all names, the address and the history stay out of it.
 * @param {Task} task
 * @returns {TaskDetail}
 */
export const outlineOf = (task) => ({
  id: task.id,
  caseId: task.caseId,
  caseReference: task.caseReference,
  caseStatus: task.caseStatus,
  assigneeId: task.assigneeId,
  assignee: { id: task.assigneeId, fullName: null },
  type: task.type,
  dueAt: task.dueAt,
  status: task.status,
  withdrawn: task.withdrawn,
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
  progress: NOT_VISITED,
  blockedReason: null,
  address: { text: '', lat: null, lon: null, verified: false, approximate: false },
  events: [],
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
