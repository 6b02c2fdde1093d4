/** @import { input as Input } from 'zod' */
/** @import { PlanChange } from '../../../domain/tasks/plan.js' */
/** @import * as inputs from '../../../domain/tasks/task-inputs.js' */
/** @import { Task, TaskDetail } from '../../../domain/tasks/task-schemas.js' */
/** @import { Options } from '../http/api' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../http/api';
import { keepInCopy } from '../offline-copy/use-copy';
import { casesKey } from './cases';
import { tasksKey } from './tasks';
import { fetchAbout, fetchByIds } from './by-ids';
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

/** @param {PlanChange} change */
export function useChangePlan(change) {
  return useWrite(
    /** @type {(input: { taskIds: string[], reason: string, dueAt?: string }, options: Options) => Promise<{ count: number }>} */
    (input, options) => api.post(`/tasks/${change}`, input, options),
    { invalidates, awaitsRefetch: true },
  );
}

/**
 * Tells whether one of these cases has an open task of a type, whoever holds it.
 * @param {string[]} caseIds
 * @returns {(task: Pick<Task, 'caseId' | 'type'>) => boolean}
 */
export function useHasOpenTask(caseIds) {
  const { data } = useQuery({
    queryKey: [...tasksKey, 'open-types', caseIds],
    /** @returns {Promise<Pick<Task, 'caseId' | 'type'>[]>} */
    queryFn: ({ signal }) => fetchAbout('/tasks/open-types', 'caseIds', caseIds, signal),
    staleTime: 0,
  });
  return useMemo(() => {
    const open = new Set(data?.map(({ caseId, type }) => caseId + type));
    return ({ caseId, type }) => open.has(caseId + type);
  }, [data]);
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
