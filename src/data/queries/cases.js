/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
/** @import { Case, CaseEdits, CaseFilter, CasePatch } from '../../../domain/cases/case-schemas.js' */
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { useCallback, useMemo } from 'react';
import { caseMatcher, compareCasesBy } from '../../../domain/cases/case-filter.js';
import { fold } from '../../../domain/text.js';
import { useCouncil } from '../session/actor';
import { api } from '../http/api';
import { financeKey } from './finance';
import { useStoredQuery } from './queries';
import {
  keepInCopy,
  useOfflineCopy,
  useCopiedDetail,
  useCopiedList,
} from '../offline-copy/use-copy';
import { tasksKey } from './tasks';
import { useWrite } from './write';

export const casesKey = ['cases'];

/** @param {CaseFilter} filter Keep it stable between renders. */
export function useCases(filter) {
  const { timeZone } = useCouncil();
  const select = useCallback(
    /** @param {CaseDetail[]} cached */
    (cached) => cached.filter(caseMatcher(filter, timeZone)).sort(compareCasesBy(filter)),
    [filter, timeZone],
  );
  /** @type {Omit<ReturnType<typeof useCopiedList>, 'items'> & { items: Case[] }} */
  const list = useCopiedList('cases', { params: filter, select });
  return list;
}

/** @type {typeof useCopiedDetail<CaseDetail & { shortened?: boolean }>} */
const useCopiedCase = useCopiedDetail;

/** @param {string | undefined} id */
export const useCase = (id) => useCopiedCase('cases', id);

export function useCourts() {
  /** @type {ReturnType<typeof useStoredQuery<{ items: string[] }>>} */
  const { data } = useStoredQuery({ queryKey: [...casesKey, 'courts'], path: '/cases/courts' });
  /** @type {ReturnType<typeof useOfflineCopy<Case>>} */
  const { items: copied } = useOfflineCopy('cases');
  return useMemo(
    () => sortBy(data?.items ?? uniq([...copied.values()].map(({ court }) => court)), fold),
    [data, copied],
  );
}

/** The call that saves a new case, as a lost answer names it. */
export const OPENING_A_CASE = 'post /cases';

const afterSaving = {
  invalidates: [casesKey, tasksKey, financeKey],
  /** @param {CaseDetail} saved */
  onSuccess: (saved) => keepInCopy('cases', saved),
};

/** @type {(input: (CaseEdits & { id?: undefined }) | (CasePatch & { id: string }), options: { key: string }) => Promise<CaseDetail>} */
const saveCase = ({ id, ...body }, options) =>
  id ? api.patch(`/cases/${id}`, body, options) : api.post('/cases', body, options);

/** Opens a case or, given its `id` and `version`, changes it. */
export const useSaveCase = () => useWrite(saveCase, afterSaving);
