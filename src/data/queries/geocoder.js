/** @import { Geocoder } from '../../../domain/cases/geocoder.js' */
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import {
  autocompleteParams,
  MIN_ADDRESS_QUERY,
  readSuggestions,
  SUGGESTION_DELAY_MS,
} from '../../../domain/cases/geocoder.js';
import { useCouncil } from '../session/actor';
import { api } from '../http/api';

const geocoderKey = ['geocoder'];

const TIMEOUT_MS = 5000;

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
 * earlier one is dropped. The key stays in memory, and the session's token never goes with the call.
 * @param {string} typed Empty while no suggestions are wanted.
 */
export function useAddressSuggestions(typed) {
  const { country, language } = useCouncil();
  const geocoder = useQuery({
    queryKey: geocoderKey,
    /** @returns {Promise<Geocoder>} */
    queryFn: ({ signal }) => api.get('/geocoder', { signal }),
  });
  const { url, apiKey } = geocoder.data ?? {};
  const latest = typed.trim();
  const text = useTextAfterPause(latest);
  const isWanted = latest.length >= MIN_ADDRESS_QUERY;

  const query = useQuery({
    queryKey: [...geocoderKey, 'suggestions', text],
    async queryFn({ signal }) {
      const params = autocompleteParams({ text, apiKey: String(apiKey), country, language });
      const options = { params, signal, timeout: TIMEOUT_MS };
      return readSuggestions((await axios.get(`${url}/v1/autocomplete`, options)).data);
    },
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
