/** @import { QueryFilters } from '@tanstack/react-query' */
/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
/** @import { Task, TaskDetail } from '../../../domain/tasks/task-schemas.js' */
/** @import { WiderAnswer } from '../offline-copy/use-copy' */
/** @import { TaskView } from '../outbox/task-view.js' */
import { hashKey } from '@tanstack/react-query';
import pickBy from 'lodash/pickBy.js';
import { useCallback, useEffect, useMemo } from 'react';
import { taskMatcher } from '../../../domain/tasks/task-filter.js';
import { compareTasksBy } from '../../../domain/tasks/task-order.js';
import { useActor, useCouncil } from '../session/actor';
import { useStoreInBackground } from '../background-store';
import { useRenewTimeWhen, useServerTime } from '../http/server-time';
import { isWaitingFieldWork } from '../outbox/outbox-entry.js';
import { viewOf } from '../outbox/task-view.js';
import { useCopiedDetail, useCopiedList } from '../offline-copy/use-copy';
import { useOutboxEntries } from '../outbox/sync-status';
import { useWorkspace } from '../session/WorkspaceProvider';

export const tasksKey = ['tasks'];

/** @typedef {Task & {unsent?: boolean}} ListedTask */

export function useViewpoint() {
  const { owner } = useWorkspace();
  const now = useServerTime();
  const zone = useCouncil().timeZone;
  return useCallback(() => ({ userId: owner.userId, now, zone }), [now, owner, zone]);
}

/** @type {(time: number) => QueryFilters} */
const listsStaleBy = (time) => ({
  queryKey: tasksKey,
  predicate({ state }) {
    const list = /** @type {{ pages?: { staleAt?: string }[] } | undefined} */ (state.data);
    return Date.parse(list?.pages?.[0].staleAt ?? '') <= time;
  },
});

/**
 * Counts and due filters change with time alone. Each answer says when, so nothing is polled.
 * @param {number} now
 */
export function useRefetchStaleTasks(now) {
  const { queryClient } = useWorkspace();
  useEffect(() => void queryClient.invalidateQueries(listsStaleBy(now)), [queryClient, now]);

  /** @param {number} time */
  const countStale = (time) => queryClient.getQueryCache().findAll(listsStaleBy(time)).length;
  useRenewTimeWhen((time) => countStale(time) > countStale(now));
}

/** Gives a listed task what this device knows since. An untouched task stays the same object. */
export function useLocalChanges() {
  const { caches, outbox } = useWorkspace();
  const { items: copied } = useStoreInBackground(caches.tasks.store);
  const { entries } = useStoreInBackground(outbox.store);
  const author = useActor();
  return useMemo(() => {
    const touched = new Set(entries.filter(isWaitingFieldWork).map((entry) => entry.task.id));
    /** @type {(task: Task) => ListedTask} */
    const withLocalChanges = (task) => {
      const cached = copied.get(task.id);
      const newest = cached && cached.version > task.version ? cached : task;
      if (!touched.has(task.id)) return newest;
      return viewOf({ ...newest, events: cached?.events ?? [] }, entries, author);
    };
    return withLocalChanges;
  }, [copied, entries, author]);
}

/**
 * @param {Partial<TaskFilter> & {counts?: true}} filter empty values are ignored
 * @param {WiderAnswer} [from]
 */
export function useTasks(filter, from) {
  const filterHash = hashKey([pickBy(filter)]);
  /** @type {Partial<TaskFilter>} */
  const params = useMemo(() => JSON.parse(filterHash)[0], [filterHash]);
  const viewpoint = useViewpoint();
  const withLocalChanges = useLocalChanges();

  const select = useCallback(
    /** @param {ListedTask[]} cached */
    (cached) =>
      cached
        .map(withLocalChanges)
        .filter(taskMatcher(params, viewpoint()))
        .sort(compareTasksBy(params)),
    [withLocalChanges, params, viewpoint],
  );
  const list = useCopiedList('tasks', { params, select, from });
  const items = useMemo(
    () => (list.fromCache ? list.items : list.items.map(withLocalChanges)),
    [list.fromCache, list.items, withLocalChanges],
  );
  return { ...list, items };
}

/**
 * One task with its waiting changes applied and marked. `refused` holds this person's changes to
 * it that the server did not take, until they `dismiss` one; `photos` those not uploaded yet.
 * @param {string} id
 */
export function useTask(id) {
  const { outbox } = useWorkspace();
  /** @type {ReturnType<typeof useCopiedDetail<TaskDetail>>} */
  const detail = useCopiedDetail('tasks', id);
  const entries = useOutboxEntries();
  const author = useActor();

  /** @type {TaskView | undefined} */
  const data = useMemo(
    () => detail.data && viewOf(detail.data, entries, author),
    [detail.data, entries, author],
  );
  const own = entries.filter((entry) => entry.task?.id === id);
  return {
    ...detail,
    data,
    refused: own.filter((entry) => entry.refusal && entry.kind !== 'photo'),
    photos: own.filter((entry) => entry.kind === 'photo'),
    dismiss: outbox.dismiss,
  };
}
