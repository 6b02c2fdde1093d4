/** @import { Geocoder } from '../../../domain/cases/geocoder.js' */
import { useQuery, useQueryClient } from '@tanstack/react-query';
import axios from 'axios';
import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import {
  geocoderParams,
  MIN_ADDRESS_QUERY,
  readPlaces,
  readSuggestions,
  SUGGESTION_DELAY_MS,
} from '../../../domain/cases/geocoder.js';
import { useCan, useCouncil } from '../session/actor';
import { api } from '../http/api';

const geocoderKey = ['geocoder'];

/** Someone waits for suggestions, and can go on without them. A search can take its time. */
const TIMEOUT_MS = { autocomplete: 5000, search: 20_000 };

/**
 * The key stays in memory, and the session's token never goes with a call to the geocoder.
 * @param {boolean} [enabled]
 */
export function useGeocoder(enabled = true) {
  const { country, language } = useCouncil();
  const mayAsk = useCan('case.create');
  const geocoder = useQuery({
    queryKey: geocoderKey,
    /** @returns {Promise<Geocoder>} */
    queryFn: ({ signal }) => api.get('/geocoder', { signal }),
    enabled: enabled && mayAsk,
  });
  const { url, apiKey } = geocoder.data ?? {};

  /** @type {(service: 'autocomplete' | 'search', text: string, signal: AbortSignal) => Promise<unknown>} */
  async function ask(service, text, signal) {
    if (!apiKey) throw new Error('No geocoder is set up.');
    const params = geocoderParams({ text, apiKey, country, language });
    return (
      await axios.get(`${url}/v1/${service}`, { params, signal, timeout: TIMEOUT_MS[service] })
    ).data;
  }

  return { apiKey, ask, isPending: geocoder.isPending, refetch: geocoder.refetch };
}

/** Searches for a whole address. Every call is paid for, so its answer is kept for a while. */
export function useAddressSearch() {
  const client = useQueryClient();
  const { ask } = useGeocoder();
  /** @param {string} text @param {AbortSignal} signal */
  return (text, signal) =>
    client.fetchQuery({
      queryKey: [...geocoderKey, 'search', text],
      queryFn: async () => readPlaces(await ask('search', text, signal)),
      staleTime: 'static',
    });
}

/** @param {string} text */
function useTextAfterPause(text) {
  const [settled, setSettled] = useState(text);
  const settle = useMemo(() => debounce(setSettled, SUGGESTION_DELAY_MS), []);
  useEffect(() => {
    settle(text);
    return () => settle.cancel();
  }, [settle, text]);
  return settled;
}

/**
 * Suggestions for an address as it is typed. Each text is a query of its own, so a late reply to an
 * earlier one is dropped.
 * @param {string} typed Empty while no suggestions are wanted.
 */
export function useAddressSuggestions(typed) {
  const geocoder = useGeocoder();
  const { apiKey } = geocoder;
  const latest = typed.trim();
  const text = useTextAfterPause(latest);
  const isWanted = latest.length >= MIN_ADDRESS_QUERY;

  const query = useQuery({
    queryKey: [...geocoderKey, 'suggestions', text],
    queryFn: async ({ signal }) =>
      readSuggestions(await geocoder.ask('autocomplete', text, signal)),
    enabled: Boolean(apiKey) && isWanted && text === latest,
    // Every call is paid for, and the person can go on without it.
    retry: false,
    staleTime: Infinity,
  });

  function status() {
    if (!isWanted) return 'idle';
    if (apiKey ? query.isError : !geocoder.isPending) return 'unavailable';
    return text === latest && query.isSuccess ? 'ready' : 'searching';
  }

  return {
    status: /** @type {ReturnType<typeof status>} */ (status()),
    // Those of an earlier text would verify the wrong door.
    suggestions: (isWanted && text === latest && query.data) || [],
    /** Absent when the server has no key, since trying again cannot help. */
    retry: apiKey === null ? undefined : () => (apiKey ? query.refetch() : geocoder.refetch()),
  };
}
