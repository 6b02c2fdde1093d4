/** @import { QueryKey } from '@tanstack/react-query' */
/** @import { Account, Membership } from '../../../domain/accounts/account-schemas.js' */
/** @import { Elsewhere } from '../outbox/other-councils.js' */
/** @import { Opening } from './create-session.js' */
/** @import { ApiFailure, FailureKind } from '../http/failure' */
/** @import { Http } from '../http/http.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import { createStore } from 'zustand/vanilla';
import { KEPT } from '../../../domain/cases/attachment-rules.js';
import { reportAs, reportError } from '../../device/report-error.js';
import { createKeptDocuments } from '../documents/kept-documents';
import { shelfOf } from '../documents/shelves';
import { connect } from '../http/connection';
import { authorOf, createOfflineWork } from '../offline-work.js';
import { createServerClock } from '../http/server-clock.js';
import { dependsOn } from '../queries/outdated';
import { prefixOf, removeUnder } from '../storage.js';
import { isFailure, isRefusal } from '../http/failure';
import { device } from './this-device';

/** @typedef {ReturnType<typeof openWorkspace>} Workspace */

// Queries fail instead of pausing, so "offline" is one more error that a screen can show.
const createQueryClient = () =>
  new QueryClient({
    // A refusal is the server's answer to the person, and no fault.
    queryCache: new QueryCache({
      onError: (error) => isRefusal(error) || reportError('read', error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => isRefusal(error) || reportError('write', error),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
      },
      mutations: { networkMode: 'always' },
    },
  });

/**
 * One person's data in one council. Nothing in it is shared with another account or council.
 * @param {Opening} opening
 */
export function openWorkspace({ token, user, membership, onDenied, refreshUser }) {
  const owner = { userId: user.id, councilId: membership.council.id };
  const credentials = { token, councilId: owner.councilId };
  const queryClient = createQueryClient();
  const clock = createServerClock({ storage: AsyncStorage, now: () => Date.now() });
  const store = createStore(() => ({
    user,
    membership,
    author: authorOf(user, membership),
    /** Counts the times that the offline copy was found to be out of date. */
    outdated: 0,
    /** Counts the times that the person asked to send at once. */
    sendRequests: 0,
    isSending: false,
    /** Why the last try at sending failed: a `fault` is the app's own. */
    lastFailure: /** @type {{code: FailureKind | 'fault', at: string} | null} */ (null),
    elsewhere: /** @type {Elsewhere} */ ([]),
  }));
  const markOutdated = () => store.setState(({ outdated }) => ({ outdated: outdated + 1 }));

  /** @type {unknown} */
  let knownRights;
  const http = connect(credentials, {
    onAnswer(headers, sentAt) {
      clock.observe(headers['x-server-time'], sentAt);
      const rights = headers['x-rights'];
      if (!rights || rights === knownRights) return;
      // The first fingerprint has nothing to differ from: a change made while the app was closed
      // is found by the refresh of the account at start.
      const hasChanged = knownRights !== undefined;
      knownRights = rights;
      if (hasChanged) {
        dropCache();
        refreshUser().catch(reportAs('account.refresh'));
      }
    },
    onFailure(failure) {
      if (!isFailure(failure, 'unauthorized', 'forbidden') || !work.isOpen()) return;
      if (failure.code === 'forbidden')
        answerMissingRight(failure).catch(reportAs('account.missingRight'));
      else onDenied(failure);
    },
  });

  let rightsHaveChanged = false;

  /**
   * A screen that was drawn under the old rights is no reason to sign out: the new ones remove it.
   * @param {ApiFailure} failure
   */
  async function answerMissingRight(failure) {
    await refreshUser();
    if (!rightsHaveChanged && work.isOpen()) onDenied(failure);
  }

  const closing = new AbortController();
  /**
   * Sending ends with the workspace, even in mid-call, so that the next one never sends beside it.
   * @type {(client: Http) => Http}
   */
  const untilClosed = (client) => (request) =>
    client({ ...request, signal: request.signal ?? closing.signal });

  const work = createOfflineWork({
    device,
    http: untilClosed(http),
    clock,
    owner,
    author: () => store.getState().author,
    epoch: user.epoch,
    councilCount: user.memberships.length,
  });

  /** What was fetched under other rights may hold names that this person may no longer see. */
  function dropCache() {
    if (!work.isOpen()) return;
    work.caches.tasks.replaceAll([]);
    work.caches.cases.replaceAll([]);
    removeUnder(AsyncStorage, `${prefixOf('cache', owner)}queries/`).catch(reportAs('copy.drop'));
    queryClient.resetQueries();
    markOutdated();
  }

  /**
   * A deleted person's name and positions must leave this device too. What is on screen and the
   * offline copy are replaced, not emptied, so that nobody is left without their tasks.
   */
  async function forgetErased() {
    markOutdated();
    queryClient.removeQueries({ type: 'inactive' });
    const prefix = `${prefixOf('cache', owner)}queries/`;
    const inUse = queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryHash }) => prefix + queryHash);
    const rows = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    await Promise.all([
      AsyncStorage.multiRemove(difference(rows, inUse)),
      queryClient.invalidateQueries(),
      work.fetchAhead(),
    ]);
  }

  return {
    ...work,
    http,
    untilClosed,
    id: randomUUID(),
    loaded: work.load(),
    documents: createKeptDocuments({
      work,
      shelf: () => shelfOf(user, store.getState().membership),
      budgetBytes: KEPT.bytes / user.memberships.length,
    }),
    credentials,
    queryClient,
    store,
    markOutdated,
    refreshUser,

    /** @param {QueryKey[]} queryKeys */
    async invalidate(queryKeys) {
      if (queryKeys.some(([resource]) => String(resource) in work.caches)) markOutdated();
      await queryClient.invalidateQueries({ predicate: dependsOn(queryKeys) });
    },

    /**
     * @param {Account} nextUser
     * @param {Membership} next
     */
    updateAccount(nextUser, next) {
      const known = store.getState();
      if (isEqual(known.user, nextUser)) return;
      store.setState({ user: nextUser, membership: next, author: authorOf(nextUser, next) });
      if (!isEqual(known.membership.permissions, next.permissions)) {
        rightsHaveChanged = true;
        dropCache();
      }
      // If this fails, the copy stays marked as outdated, and its next refresh does the rest.
      else if (next.erasures !== known.membership.erasures)
        forgetErased().catch(reportAs('copy.forgetErased'));
    },

    async close() {
      closing.abort();
      await work.close();
      await queryClient.cancelQueries();
    },
  };
}
