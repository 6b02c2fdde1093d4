/** @import * as z from 'zod' */
/** @import { Sorting } from '../components/table/columns' */
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import { useCallback, useMemo } from 'react';
import { useIsWide } from '../components/theme/useIsWide';

/** These choose how a list is seen, and leave nothing out of it. */
const VIEWING = ['scope', 'sort', 'order'];

/**
 * A list's search, filters and order. They live in the route, so that Back and a reload keep them,
 * and whatever opens the list with parameters replaces them all.
 * @template {z.ZodObject} Schema
 * @param {Schema} schema
 * @param {Sorting} usualOrder
 * @param {Partial<z.output<Schema>>} [fixed] Overrules the route.
 */
export function useListFilter(schema, usualOrder, fixed) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  /** @type {Record<string, unknown>} */
  const params = { ...useRoute().params };
  // What a mistyped address gets wrong is left out; the rest still applies.
  const { q: words, ...given } = mapValues(
    /** @type {Record<string, z.ZodType>} */ (schema.shape),
    (field, name) => field.safeParse(params[name]).data,
  );
  // The search box keeps a trailing space while the next word is being typed.
  const q = words ? String(params.q) : undefined;
  const narrowing = ['q', ...Object.keys(given).filter((name) => !VIEWING.includes(name))];
  const isNarrowed = Boolean(q) || narrowing.some((name) => given[name]);

  const asText = JSON.stringify({ ...given, ...fixed });
  /** @type {z.output<Schema> & Partial<Sorting>} */
  const criteria = useMemo(() => JSON.parse(asText), [asText]);
  const filter = useMemo(() => ({ ...criteria, q }), [criteria, q]);
  const isCounted = isWide || isNarrowed;
  const query = useMemo(() => ({ ...filter, total: isCounted || undefined }), [filter, isCounted]);

  const change = useCallback(
    (/** @type {object} */ changes) => navigation.dispatch(CommonActions.setParams(changes)),
    [navigation],
  );
  const { sort, order = 'asc' } = criteria;

  return {
    /** All but the search. */
    criteria,
    filter,
    /** The filter, which also asks for a count where one is shown. */
    query,
    isCounted,
    isNarrowed,
    sorting: sort ? { sort, order } : usualOrder,
    change,
    search: (/** @type {string} */ typed) => change({ q: typed || undefined }),
    unsort: Boolean(sort) && (() => change({ sort: undefined, order: undefined })),
    clear: () => change(Object.fromEntries(narrowing.map((name) => [name, undefined]))),
  };
}
