/** @import { TaskView } from '../outbox/task-view.js' */
import { useMemo } from 'react';
import { isSameDoor } from '../../../domain/rounds/doors.js';
import { nextStop } from '../../../domain/rounds/round.js';
import { isOpen } from '../../../domain/tasks/task-filter.js';
import { compareTasks } from '../../../domain/tasks/task-order.js';
import { useOwnTasks, useRound } from './round';

/**
 * The person's other open tasks at this task's door, whether or not they are in today's round.
 * @param {TaskView} task
 * @returns {TaskView[]}
 */
export function useTasksAtDoor({ id, address }) {
  const { tasks } = useOwnTasks();
  return useMemo(
    () =>
      tasks
        .filter((other) => other.id !== id && isOpen(other) && isSameDoor(address, other.address))
        .sort(compareTasks),
    [tasks, id, address],
  );
}

/**
 * Where today's round goes on from a task: to another task at its door, and to the next door.
 * @param {TaskView | undefined} task
 */
export function useOnward(task) {
  const { stops, isPending } = useRound();
  if (!task || isPending) return {};
  const here = stops.find(({ tasks }) => tasks.some(({ id }) => id === task.id));
  return {
    here: here?.left.find(({ id }) => id !== task.id),
    nextDoor: nextStop(stops, task)?.left[0],
  };
}
