/** @import { Case, CaseFilter } from '../../../domain/cases/case-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { acceptPlace, certainMatch } from '../../../domain/cases/address-match.js';
import { isRestrictedField } from '../../../domain/cases/case-fields.js';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { HOUR } from '../../../domain/time.js';
import { api } from '../http/api';
import { ApiFailure, isFailure, isRefusal } from '../http/failure';
import { useActor } from '../session/actor';
import { fetchAllPages } from './all-pages';
import { fetchByIds } from './by-ids';
import { casesKey } from './cases';
import { useAddressSearch } from './geocoder';
import { invalidate } from './queries';
import { tasksKey } from './tasks';

/** The pauses after each 429 in a row that names none. One more, and the credits are likely gone. */
const PAUSES_MS = [2000, 8000, 30_000];

/**
 * All the cases with an address to verify, among these or under this filter. They are read once, so
 * that a colleague's new case cannot take the place of the one on screen.
 * @param {{ caseIds?: string[], filter: CaseFilter } | null} scope Null until it is known.
 */
export function useCasesToVerify(scope) {
  const { caseIds, filter } = scope ?? {};
  return useQuery({
    enabled: scope !== null,
    queryKey: ['cases-to-verify', caseIds?.[0] ?? filter],
    async queryFn({ signal }) {
      /** @type {{ items: Case[] }} */
      const { items } = await (caseIds
        ? { items: await fetchByIds('/cases', caseIds, signal) }
        : fetchAllPages('/cases', { filter: { ...filter, addressToVerify: true }, signal }));
      return items.filter(hasAddressToVerify);
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

/** @type {(ms: number, signal: AbortSignal) => Promise<unknown>} */
const pause = (ms, signal) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)), { once: true });
  });

/**
 * The geocoder's search, which waits when it is told to.
 * @param {(isWaiting: boolean) => void} onWait
 */
function usePatientSearch(onWait) {
  const search = useAddressSearch();
  // Stopping and resuming must not cut a pause short.
  const notBefore = useRef(0);

  /** @param {string} text @param {AbortSignal} signal */
  return async (text, signal) => {
    for (let refusals = 0; ; refusals += 1) {
      if (notBefore.current > performance.now()) {
        onWait(true);
        await pause(notBefore.current - performance.now(), signal);
        onWait(false);
      }
      try {
        return await search(text, signal);
      } catch (error) {
        const { status, headers } = (axios.isAxiosError(error) && error.response) || {};
        // It is this one text that the service cannot read.
        if (status === 400) return [];
        if (status !== 429) {
          const isKey = status === 401 || status === 403;
          throw new ApiFailure('offline', {
            code: `geocoder_${isKey ? 'refused' : 'unreachable'}`,
          });
        }
        const asked = Math.min(Number(headers?.['retry-after']) * 1000, HOUR);
        notBefore.current = performance.now() + (asked || PAUSES_MS[refusals] || 0);
        if (refusals === PAUSES_MS.length) {
          throw new ApiFailure('throttled', { code: 'geocoder_over_limit' });
        }
      }
    }
  };
}

/**
 * Looks each case's address up in turn, and saves those that are beyond doubt. It starts at once,
 * and stops with its screen.
 * @param {Case[]} cases Those not looked at yet.
 * @param {(id: string, verified: boolean) => void} onLookedAt
 */
export function useVerifyAll(cases, onLookedAt) {
  const keepsNotes = !isRestrictedField(useActor(), 'accessNotes');
  const [isRunning, setRunning] = useState(true);
  const [isWaiting, setWaiting] = useState(false);
  const [failure, setFailure] = useState(/** @type {unknown} */ (null));
  const search = usePatientSearch(setWaiting);

  /**
   * The version refuses a save over a colleague's edit. The case is then judged again, as it now is.
   * @type {(theCase: Case, signal: AbortSignal) => Promise<boolean>}
   */
  async function verify(theCase, signal) {
    const { id, version, address } = theCase;
    if (!hasAddressToVerify(theCase)) return address.verified;
    const place = certainMatch(address.text, await search(address.text, signal));
    if (!place || signal.aborted) return false;
    const typed = {
      text: address.text,
      accessNotes: keepsNotes ? (theCase.accessNotes ?? '') : undefined,
    };
    const { address: found, accessNotes } = acceptPlace(typed, place);
    try {
      await api.patch(`/cases/${id}`, { version, address: found, accessNotes });
      return true;
    } catch (error) {
      if (isFailure(error, 'conflict')) return verify(await api.get(`/cases/${id}`), signal);
      if (isRefusal(error)) return false;
      throw error;
    }
  }

  const run = useEffectEvent(async (/** @type {AbortSignal} */ signal) => {
    for (const theCase of cases) {
      const verified = await verify(theCase, signal);
      if (verified || !signal.aborted) onLookedAt(theCase.id, verified);
      if (signal.aborted) return;
    }
  });
  useEffect(() => {
    if (!isRunning) return;
    const stopping = new AbortController();
    run(stopping.signal)
      .catch((error) => {
        if (stopping.signal.aborted) return;
        setFailure(error);
        setRunning(false);
      })
      .finally(() => invalidate([casesKey, tasksKey]));
    return () => stopping.abort();
  }, [isRunning]);

  return {
    isRunning,
    isWaiting,
    failure,
    stop: () => setRunning(false),
    resume() {
      setFailure(null);
      setRunning(true);
    },
  };
}
