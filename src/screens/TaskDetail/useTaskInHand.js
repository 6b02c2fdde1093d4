import { useState } from 'react';
import { useTask } from '../../data/queries/tasks';

/**
 * A task that stays in hand if it is reassigned while its check-in or visit is being recorded.
 * The server accepts that field work all the same.
 * @param {string} id
 */
export function useTaskInHand(id) {
  const query = useTask(id);
  const [lastSeen, setLastSeen] = useState(query.data);
  if (query.data && query.data !== lastSeen) setLastSeen(query.data);
  return { ...query, data: query.data ?? lastSeen };
}
