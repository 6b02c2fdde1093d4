/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Neighbour } from '../../../domain/cases/same-address.js' */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { compareCases } from '../../../domain/cases/case-filter.js';
import { isAtAddress, wordsToFind } from '../../../domain/cases/same-address.js';
import { matchesWords, searchText } from '../../../domain/text.js';
import { useOnline } from '../http/reachability';
import { useOfflineCopy } from '../offline-copy/use-copy';
import { useWorkspace } from '../session/WorkspaceProvider';
import { casesKey } from './cases';

/**
 * The other cases at a case's address: the server's, or the offline copy's when it cannot answer.
 * @type {(theCase: Pick<Case, 'id' | 'address'>) => Neighbour[]}
 */
export function useSameAddress({ id, address }) {
  const { http } = useWorkspace();
  const online = useOnline();
  const { data, isError } = useQuery({
    queryKey: [...casesKey, 'same-address', id],
    /** @returns {Promise<{ items: Neighbour[] }>} */
    queryFn: ({ signal }) => http({ url: `/cases/${id}/same-address`, signal }),
  });
  /** @type {ReturnType<typeof useOfflineCopy<Case>>} */
  const { items: copied } = useOfflineCopy('cases');
  const fromCopy = !data && (isError || !online);
  return useMemo(() => {
    if (!fromCopy) return data?.items ?? [];
    const words = wordsToFind(address);
    const isThere = isAtAddress(address);
    return [...copied.values()]
      .filter((other) => other.id !== id)
      .filter((other) => matchesWords(` ${searchText([other.address.text])} `, words))
      .filter((other) => isThere(other.address))
      .sort(compareCases);
  }, [fromCopy, data, copied, id, address]);
}
