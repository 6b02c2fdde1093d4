/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
/** @import { Overview } from '../../../domain/overview-schemas.js' */
/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
/** @import { Task, TaskCounts } from '../../../domain/tasks/task-schemas.js' */
import { useMemo } from 'react';
import { overviewOfCopy, overviewParts } from '../../../domain/overview.js';
import { countTasks } from '../../../domain/tasks/task-filter.js';
import { useOfflineCopy } from '../offline-copy/use-copy';
import { useActor } from '../session/actor';
import { casesKey } from './cases';
import { financeKey } from './finance';
import { heldKey } from './held-records';
import { useLocalChanges, useTasks, useViewpoint } from './tasks';

const HOME = { path: '/home', follows: () => [...casesKey, ...financeKey, ...heldKey] };

/** @param {boolean} enabled */
function useOverviewOfCopy(enabled) {
  /** @type {ReturnType<typeof useOfflineCopy<Task>>} */
  const { items: tasks } = useOfflineCopy('tasks');
  /** @type {ReturnType<typeof useOfflineCopy<CaseDetail>>} */
  const { items: cases } = useOfflineCopy('cases');
  const withLocalChanges = useLocalChanges();
  const viewpoint = useViewpoint();
  return useMemo(() => {
    if (!enabled || tasks.size + cases.size === 0) return undefined;
    const copy = { tasks: [...tasks.values()].map(withLocalChanges), cases: [...cases.values()] };
    return overviewOfCopy(copy, viewpoint());
  }, [enabled, tasks, cases, withLocalChanges, viewpoint]);
}

/**
 * The open tasks, their counts and the person's figures. They come from one answer or else from the
 * offline copy, as the lists that they open do, so that the two always agree.
 * @param {TaskFilter['scope']} scope
 */
export function useHome(scope) {
  const has = overviewParts(useActor(), scope);
  const hasOverview = Object.values(has).some(Boolean);
  const list = useTasks({ scope, due: 'open', counts: true }, hasOverview ? HOME : undefined);
  const { fromCache, items, isPending } = list;
  const served = /** @type {{ counts?: TaskCounts, overview?: Overview }} */ (list.firstPage ?? {});

  const viewpoint = useViewpoint();
  const counts = useMemo(
    () => (fromCache && !isPending ? countTasks(items, scope, viewpoint()) : served.counts),
    [fromCache, isPending, items, scope, viewpoint, served.counts],
  );

  const fresh = list.serverFailed ? undefined : served.overview;
  const copied = useOverviewOfCopy(hasOverview && !fresh);
  return { list, counts, has, hasOverview, overview: fresh ?? copied ?? {} };
}
