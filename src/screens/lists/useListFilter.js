/** @import * as z from 'zod' */
/** @import { Sorting } from '../../components/table/columns' */
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useIsWide } from '../../components/theme/useIsWide';

/** These choose how a list is seen, and leave nothing out of it. */
const VIEWING = ['scope', 'sort', 'order'];

const AFTER_PAINT_MS = 100;

/**
 * The search reaches the list at once, and the route a moment later: a change of route redraws the
 * navigators, which would hold the results up.
 * @param {string | undefined} inRoute
 * @param {(changes: { q?: string }) => void} change
 */
function useSearch(inRoute, change) {
  const [q, setQ] = useState(inRoute);
  const [taken, setTaken] = useState(inRoute);
  if (taken !== inRoute) {
    setTaken(inRoute);
    setQ(inRoute);
  }
  useEffect(() => {
    if (q === inRoute) return undefined;
    const timer = setTimeout(() => change({ q }), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [q, inRoute, change]);
  return /** @type {const} */ ([q, setQ]);
}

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
  const change = useCallback(
    (/** @type {object} */ changes) => navigation.dispatch(CommonActions.setParams(changes)),
    [navigation],
  );
  // The search box keeps a trailing space while the next word is being typed.
  const [q, setQ] = useSearch(words ? String(params.q) : undefined, change);
  const narrowing = ['q', ...Object.keys(given).filter((name) => !VIEWING.includes(name))];
  const isNarrowed = Boolean(q) || narrowing.some((name) => given[name]);

  const asText = JSON.stringify({ ...given, ...fixed });
  /** @type {z.output<Schema> & Partial<Sorting>} */
  const criteria = useMemo(() => JSON.parse(asText), [asText]);
  const filter = useMemo(() => ({ ...criteria, q }), [criteria, q]);
  const isCounted = isWide || isNarrowed;
  const query = useMemo(() => ({ ...filter, total: isCounted || undefined }), [filter, isCounted]);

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
    search: (/** @type {string} */ typed) => setQ(typed.trim() ? typed : undefined),
    unsort: Boolean(sort) && (() => change({ sort: undefined, order: undefined })),
    clear() {
      setQ(undefined);
      change(Object.fromEntries(narrowing.map((name) => [name, undefined])));
    },
  };
}
