/** @import { CaseFilter } from '../../../domain/cases/case-schemas.js' */
import { useNavigation, useRoute } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import { useMemo, useState } from 'react';
import { caseFilter } from '../../../domain/cases/case-schemas.js';

/**
 * The filters live in the route, so that links and Back keep them. The search does not: it may be
 * a party's name, which has no place in a browser's history.
 */
export function useCaseFilter() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [typed, setTyped] = useState('');
  /** @type {CaseFilter} */
  const criteria = useMemo(() => caseFilter.safeParse(params).data ?? {}, [params]);
  const filter = useMemo(() => ({ ...criteria, q: typed || undefined }), [criteria, typed]);

  function clear() {
    setTyped('');
    navigation.setParams(mapValues(criteria, () => undefined));
  }

  return {
    filter,
    criteria,
    search: setTyped,
    isFiltered: Object.values(filter).some(Boolean),
    clear,
  };
}
