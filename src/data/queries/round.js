/** @import { Steps } from '../../../domain/rounds/order.js' */
/** @import { Plan, Stop } from '../../../domain/rounds/round.js' */
/** @import { TaskDetail } from '../../../domain/tasks/task-schemas.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import difference from 'lodash/difference.js';
import pickBy from 'lodash/pickBy.js';
import { useDeferredValue, useEffect, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  NO_PLAN,
  planRound,
  startingAt,
  stopsOf,
  taskIdsAt,
} from '../../../domain/rounds/round.js';
import { isOpen } from '../../../domain/tasks/task-filter.js';
import { compareTasks } from '../../../domain/tasks/task-order.js';
import { dateAt } from '../../../domain/time.js';
import { reportAs } from '../../device/report-error.js';
import { useServerTime } from '../http/server-time';
import { useOfflineCopy } from '../offline-copy/use-copy';
import { useOutboxEntries } from '../outbox/sync-status';
import { viewOf } from '../outbox/task-view.js';
import { useActor, useCouncil } from '../session/actor';
import { useWorkspace } from '../session/WorkspaceProvider';
import { prefixOf, readRow, tryToWrite } from '../storage.js';

const roundsKey = ['rounds'];

/** @type {TaskDetail[]} */
const NOT_LOADED = [];

/** The clock decides only when the screen gets a turn, never what the order is. */
const SLICE_MS = 12;

/**
 * @template Result
 * @param {Steps<Result>} steps
 * @param {(result: Result) => void} onDone
 * @returns {() => void} abandons the work
 */
function runInSlices(steps, onDone) {
  let timer = setTimeout(function slice() {
    const until = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < until) step = steps.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(slice);
  });
  return () => clearTimeout(timer);
}

/** The person's own tasks in the offline copy, with her waiting changes applied. */
export function useOwnTasks() {
  /** @type {ReturnType<typeof useOfflineCopy<TaskDetail>>} */
  const { items, isLoaded } = useOfflineCopy('tasks');
  const entries = useOutboxEntries();
  const author = useActor();
  const tasks = useMemo(() => {
    const touched = new Set(entries.map(({ task }) => task?.id));
    return [...items.values()]
      .filter(({ assigneeId }) => assigneeId === author.id)
      .map((task) => (touched.has(task.id) ? viewOf(task, entries, author) : task));
  }, [items, entries, author]);
  return { tasks, isLoaded };
}

/**
 * One day's plan, kept on the device beside the offline copy.
 * @type {(day: string, today: string) => [Plan | undefined, (plan: Plan) => void]}
 */
function usePlan(day, today) {
  const { owner, queryClient, isOpen: isSignedIn } = useWorkspace();
  const row = `${prefixOf('cache', owner)}rounds`;
  const { data: plans } = useQuery({
    queryKey: roundsKey,
    /** @returns {Promise<Record<string, Plan>>} */
    queryFn: async () =>
      (await readRow(AsyncStorage, row).catch(reportAs('round.read', null))) ?? {},
    staleTime: Infinity,
  });
  /** @param {Plan} plan */
  function save(plan) {
    if (!isSignedIn()) return;
    const next = { ...pickBy(plans, (_, planned) => planned >= today), [day]: plan };
    queryClient.setQueryData(roundsKey, next);
    tryToWrite(AsyncStorage, [[row, JSON.stringify(next)]]);
  }
  return [plans && (plans[day] ?? NO_PLAN), save];
}

/**
 * The person's round, worked out on the device from the offline copy.
 * @param {string} [chosenDay] today, unless given
 */
export function useRound(chosenDay) {
  const zone = useCouncil().timeZone;
  const today = dateAt(useServerTime(), zone);
  const day = chosenDay && chosenDay > today ? chosenDay : today;
  const own = useOwnTasks();
  // A moment late, so that hundreds of doors slow neither a tap nor the opening of a task.
  const late = useDeferredValue(own.isLoaded ? own.tasks : NOT_LOADED, NOT_LOADED);
  const tasks = useMemo(() => [...late].sort(compareTasks), [late]);
  const [stored, save] = usePlan(day, today);
  const plan = stored ?? NO_PLAN;
  const stops = useMemo(() => stopsOf(tasks, { day, zone, plan }), [tasks, day, zone, plan]);

  const isReady = late !== NOT_LOADED && stored !== undefined;
  const ids = taskIdsAt(stops);
  const unplanned = isReady ? difference(ids, plan.order).join() : '';
  const keep = useLatestCallback(save);
  const startPlanning = useLatestCallback(() => runInSlices(planRound(stops, plan), keep));
  useEffect(() => (unplanned ? startPlanning() : undefined), [unplanned, plan, day, startPlanning]);

  const open = tasks.filter(isOpen);
  const included = new Set(ids);
  return {
    day,
    today,
    stops,
    /** Her open tasks that are in the round only if she adds them. */
    optional: open.filter(({ id }) => plan.added.includes(id) || !included.has(id)),
    added: plan.added,
    isPending: !isReady || stops.some(({ place }) => place === Infinity),
    /** @param {string[]} added */
    setAdded: (added) => save({ ...plan, added }),
    /** @param {Stop} stop */
    startAt: (stop) => save(startingAt(stops, plan, stop)),
  };
}
