/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { creditorsOf, CREDITORS_OFFERED, hasWords } from '../../../domain/cases/creditors.js';
import { fold, searchWords } from '../../../domain/text.js';
import { useOnline } from '../http/reachability';
import { useOfflineCopy } from '../offline-copy/use-copy';
import { useCan } from '../session/actor';
import { useWorkspace } from '../session/WorkspaceProvider';
import { casesKey } from './cases';

/** @param {string} q @param {boolean} enabled */
function useServedCreditors(q, enabled) {
  const { http } = useWorkspace();
  return useQuery({
    queryKey: [...casesKey, 'creditors', q],
    /** @returns {Promise<{ items: string[] }>} */
    queryFn: ({ signal }) => http({ url: '/cases/creditors', params: { q }, signal }),
    // The last names show while other words are looked up. The same words are asked for afresh only
    // after a change of rights, when those names must go.
    placeholderData: (last, asked) => (asked?.queryKey.at(-1) === q ? undefined : last),
    enabled,
    meta: { fillsPickers: true },
  });
}

/**
 * The creditors in use that match what is typed, each in one spelling. The server is asked again as
 * one types only where there are more than it sends at once.
 * @param {string} typed
 */
export function useCreditorNames(typed) {
  const seesParties = useCan('case.view_parties');
  const online = useOnline();
  const q = searchWords(typed).join(' ');
  const first = useServedCreditors('', seesParties);
  const asksFurther = q !== '' && first.data?.items.length === CREDITORS_OFFERED;
  const further = useServedCreditors(asksFurther ? q : '', seesParties);
  /** @type {ReturnType<typeof useOfflineCopy<Case>>} */
  const { items: copied } = useOfflineCopy('cases');

  const served = online ? further.data?.items : undefined;
  const known = useMemo(
    () => (seesParties ? sortBy(served ?? creditorsOf([...copied.values()]), fold) : []),
    [seesParties, served, copied],
  );
  const names = useMemo(() => known.filter(hasWords(q)), [known, q]);
  return { names, isPending: online && further.isFetching };
}
