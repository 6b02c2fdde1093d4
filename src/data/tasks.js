/** @import { TaskFilter } from '../../domain/task-inputs.js' */
/** @import { Task, TaskCounts, TaskDetail } from '../../domain/task-schemas.js' */
/** @import { TaskView } from './core/task-view.js' */
import { hashKey, useQuery } from '@tanstack/react-query';
import pickBy from 'lodash/pickBy.js';
import { useCallback, useMemo } from 'react';
import { compareTasks, countTasks, taskMatcher } from '../../domain/task-filter.js';
import { useActor, useCouncil } from './actor';
import { useStoreInBackground } from './background-store';
import { isWaitingRecord } from './core/outbox-entry.js';
import { viewOf } from './core/task-view.js';
import { useOnline } from './reachability';
import { useCachedRecords, useRecord, useRecordList } from './records';
import { useOutboxEntries } from './sync-status';
import { useWorkspace } from './WorkspaceProvider';

/** @typedef {Task & {unsent?: boolean}} ListedTask */

/** @returns {ReturnType<typeof useCachedRecords<TaskDetail>>} */
const useCachedTasks = () => useCachedRecords('tasks');

function useViewpoint() {
  const { clock, owner } = useWorkspace();
  const zone = useCouncil().timeZone;
  return useCallback(
    () => ({ userId: owner.userId, now: clock.now().getTime(), zone }),
    [clock, owner, zone],
  );
}

/** Gives a listed task what this device knows since. An untouched task stays the same object. */
function useLocalChanges() {
  const { records } = useCachedTasks();
  const { entries } = useStoreInBackground(useWorkspace().outbox.store);
  const author = useActor();
  return useMemo(() => {
    const touched = new Set(entries.filter(isWaitingRecord).map((entry) => entry.task.id));
    /** @type {(task: Task) => ListedTask} */
    const withLocalChanges = (task) => {
      const cached = records.get(task.id);
      const newest = cached && cached.version > task.version ? cached : task;
      if (!touched.has(task.id)) return newest;
      return viewOf({ ...newest, events: cached?.events ?? [] }, entries, author);
    };
    return withLocalChanges;
  }, [records, entries, author]);
}

/**
 * @param {Partial<TaskFilter>} filter empty values are ignored
 * @param {{enabled?: boolean}} [options]
 */
export function useTasks(filter, { enabled } = {}) {
  const filterHash = hashKey([pickBy(filter)]);
  /** @type {Partial<TaskFilter>} */
  const params = useMemo(() => JSON.parse(filterHash)[0], [filterHash]);
  const viewpoint = useViewpoint();
  const withLocalChanges = useLocalChanges();

  const select = useCallback(
    /** @param {ListedTask[]} cached */
    (cached) =>
      cached.map(withLocalChanges).filter(taskMatcher(params, viewpoint())).sort(compareTasks),
    [withLocalChanges, params, viewpoint],
  );
  const list = useRecordList('tasks', { params, select, enabled });
  const items = useMemo(
    () => (list.fromCache ? list.items : list.items.map(withLocalChanges)),
    [list.fromCache, list.items, withLocalChanges],
  );
  return { ...list, items };
}

/**
 * Home's counts. They come from the offline copy whenever the lists that they open do.
 * @param {TaskFilter['scope']} [scope]
 */
export function useTaskCounts(scope = 'mine') {
  const { http } = useWorkspace();
  const online = useOnline();
  const { records, isLoaded } = useCachedTasks();
  const viewpoint = useViewpoint();
  const withLocalChanges = useLocalChanges();
  const query = useQuery({
    queryKey: ['tasks', 'counts', scope],
    /** @returns {Promise<TaskCounts>} */
    queryFn: ({ signal }) => http({ url: '/tasks/counts', params: { scope }, signal }),
  });

  const fromCache = records.size > 0 && !(online && query.isSuccess);
  const data = useMemo(() => {
    if (!fromCache) return query.data;
    return countTasks([...records.values()].map(withLocalChanges), scope, viewpoint());
  }, [fromCache, query.data, records, withLocalChanges, scope, viewpoint]);

  const error = data || !isLoaded ? null : query.error;
  const { refetch, isRefetching } = query;
  return { data, error, isPending: !data && !error, fromCache, refetch, isRefetching };
}

/**
 * One task with its waiting changes applied and marked. `refused` holds this person's changes to
 * it that the server did not take, until they `dismiss` one; `photos` those not uploaded yet.
 * @param {string} id
 */
export function useTask(id) {
  const { outbox } = useWorkspace();
  /** @type {ReturnType<typeof useRecord<TaskDetail>>} */
  const record = useRecord('tasks', id);
  const entries = useOutboxEntries();
  const author = useActor();

  /** @type {TaskView | undefined} */
  const data = useMemo(
    () => record.data && viewOf(record.data, entries, author),
    [record.data, entries, author],
  );
  const own = entries.filter((entry) => entry.task.id === id);
  return {
    ...record,
    data,
    refused: own.filter((entry) => entry.refusal && entry.kind !== 'photo'),
    photos: own.filter((entry) => entry.kind === 'photo'),
    dismiss: outbox.remove,
  };
}
