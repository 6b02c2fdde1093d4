/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
/** @import { Case, CaseEdits, CaseFilter, CasePatch } from '../../../domain/cases/case-schemas.js' */
/** @import { UnsentVisit } from '../outbox/case-view.js' */
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { useCallback, useMemo } from 'react';
import { caseMatcher, compareCasesBy } from '../../../domain/cases/case-filter.js';
import { fold } from '../../../domain/text.js';
import { useCouncil } from '../session/actor';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useStoreInBackground } from '../background-store';
import { unsentVisits, withUnsentVisits } from '../outbox/case-view.js';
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

/** The visits that wait on this device. Other changes to the outbox leave the list the same object. */
export function useUnsentVisits() {
  const { entries } = useStoreInBackground(useWorkspace().outbox.store);
  const asText = JSON.stringify(unsentVisits(entries));
  return useMemo(() => /** @type {UnsentVisit[]} */ (JSON.parse(asText)), [asText]);
}

/** @param {CaseFilter} filter Keep it stable between renders. */
export function useCases(filter) {
  const { timeZone } = useCouncil();
  const visits = useUnsentVisits();
  const select = useCallback(
    /** @param {CaseDetail[]} cached */
    (cached) =>
      cached
        .map((theCase) => withUnsentVisits(theCase, visits))
        .filter(caseMatcher(filter, timeZone))
        .sort(compareCasesBy(filter)),
    [filter, timeZone, visits],
  );
  const list = useCopiedList('cases', { params: filter, select });
  /** @type {(Case & { unsent?: boolean })[]} */
  const items = useMemo(
    () => (list.fromCache ? list.items : list.items.map((it) => withUnsentVisits(it, visits))),
    [list.fromCache, list.items, visits],
  );
  return { ...list, items };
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
