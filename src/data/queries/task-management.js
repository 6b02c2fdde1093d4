/** @import { input as Input } from 'zod' */
/** @import * as inputs from '../../../domain/tasks/task-inputs.js' */
/** @import { Task, TaskDetail } from '../../../domain/tasks/task-schemas.js' */
/** @import { Options } from '../http/api' */
import { useMutation } from '@tanstack/react-query';
import { api } from '../http/api';
import { keepInCopy } from '../offline-copy/use-copy';
import { casesKey } from './cases';
import { tasksKey } from './tasks';
import { fetchByIds } from './by-ids';
import { useWrite } from './write';

// A manager's writes need a connection: they are decisions about the office as it stands now.

const invalidates = [tasksKey, casesKey];

/**
 * @template Body
 * @param {(input: Body, options: Options) => Promise<TaskDetail>} send
 */
function useTaskWrite(send) {
  return useWrite(send, {
    invalidates,
    onSuccess: (task) => task.events && keepInCopy('tasks', task),
  });
}

export function useCorrectPosition() {
  return useTaskWrite(
    /** @param {{id: string} & Input<typeof inputs.positionInput>} input */
    ({ id, ...body }, options) => api.post(`/tasks/${id}/position`, body, options),
  );
}

export function useLiftLocation() {
  return useTaskWrite(
    /** @param {{id: string} & Input<typeof inputs.liftLocationInput>} input */
    ({ id, ...body }, options) => api.post(`/tasks/${id}/lift-location`, body, options),
  );
}

export function useChangeInstructions() {
  return useTaskWrite(
    /** @param {{id: string} & Input<typeof inputs.taskPatchInput>} input */
    ({ id, ...body }, options) => api.patch(`/tasks/${id}`, body, options),
  );
}

export function useCreateTasks() {
  return useWrite(
    /** @param {Input<typeof inputs.bulkTaskInput>} input */
    (input, options) => api.post('/tasks/bulk', input, options),
    { invalidates },
  );
}

/** Reads ticked tasks again, also those that the list no longer shows. */
export function useRereadTasks() {
  return useMutation({
    /** @type {(ids: string[]) => Promise<Task[]>} */
    mutationFn: (ids) => fetchByIds('/tasks', ids),
  });
}

export function useReassignTasks() {
  return useWrite(
    /** @param {Input<typeof inputs.bulkReassignInput>} input */
    (input, options) => api.post('/tasks/reassign', input, options),
    // The answer holds no task. Until they are read again, a next step would name an old version.
    { invalidates, awaitsRefetch: true },
  );
}
