/** @import { CaseFilter } from '../../../domain/case-schemas.js' */
import { useNavigation, useRoute } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import { useMemo, useState } from 'react';
import { caseFilter } from '../../../domain/case-schemas.js';

/**
 * The filters live in the route, so that links and Back keep them. The search does not: it may be
 * a party's name, which has no place in a browser's history.
 */
export function useRecordFilter() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [typed, setTyped] = useState('');
  /** @type {CaseFilter} */
  const filter = useMemo(
    () => ({ ...caseFilter.safeParse(params).data, q: typed || undefined }),
    [params, typed],
  );

  /** @param {CaseFilter} changes */
  function change(changes) {
    const { q, ...others } = changes;
    if ('q' in changes) setTyped(q ?? '');
    // Setting no parameter would still redraw every navigator.
    if (Object.keys(others).length > 0) navigation.setParams(others);
  }

  return {
    filter,
    change,
    isFiltered: Object.values(filter).some(Boolean),
    clear: () => change(mapValues(filter, () => undefined)),
  };
}
