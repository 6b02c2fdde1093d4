/** @import { TaskEvent } from '../../../domain/tasks/task-schemas.js' */
/** @import { TaskView } from '../outbox/task-view.js' */
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { useState } from 'react';
import { usePagedQuery } from './queries';
import { tasksKey } from './tasks';

const PAGE_SIZE = 100;

/**
 * A task's events, latest first. A task comes with its latest ones, and `showMore` pages the rest.
 * @param {TaskView} task
 */
export function useTimeline(task) {
  const [isPaging, setPaging] = useState(false);
  /** @type {ReturnType<typeof usePagedQuery<TaskEvent>>} */
  const paged = usePagedQuery({
    queryKey: [...tasksKey, 'events', task.id],
    path: `/tasks/${task.id}/events`,
    params: { limit: PAGE_SIZE },
    enabled: isPaging,
  });
  const [unsent, sent] = partition(task.events, 'unsent');
  // Ids rise in the order in which the server received the events.
  const received = paged.firstPage ? sortBy(unionBy(sent, paged.items, 'id'), 'id') : sent;
  /** @type {TaskView['events']} */
  const events = [...received, ...unsent].reverse();

  function showMore() {
    if (paged.firstPage) paged.loadMore();
    else if (isPaging) paged.refetch();
    else setPaging(true);
  }

  return {
    events,
    showMore,
    hasMore: Boolean(task.shortened) && (!paged.firstPage || paged.hasMore),
    isLoading: paged.isLoadingMore || (isPaging && paged.isPending),
  };
}
