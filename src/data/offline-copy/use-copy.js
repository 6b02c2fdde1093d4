/** @import { Resource } from './fetch-copy.js' */
/** @import { OfflineCopy } from './copy.js' */
/** @import { Workspace } from '../session/workspace' */
import { hashKey, useQuery } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy.js';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { LIMITS } from '../../../domain/limits.js';
import { useStoreInBackground } from '../background-store';
import { fetchDetail } from './fetch-copy.js';
import { isFailure, isRefusal } from '../http/failure';
import { useLiveWhileOnScreen } from '../live/on-screen';
import { useRecordsOfGroup } from '../queries/notifications';
import { usePagedQuery } from '../queries/queries';
import { useOnline } from '../http/reachability';
import { currentWorkspace } from '../session/session-store';
import { useWorkspace } from '../session/WorkspaceProvider';

/**
 * @template {{id: string}} T the resource's detail, which its own hooks name
 * @param {Workspace} workspace
 * @param {Resource} resource
 */
function cacheOf(workspace, resource) {
  /** @type {unknown} */
  const cache = workspace.caches[resource];
  return /** @type {OfflineCopy<T>} */ (cache);
}

/**
 * Keeps a write's answer, so that it shows at once and can be read offline.
 * @param {Resource} resource
 * @param {{id: string}} detail
 */
export function keepInCopy(resource, detail) {
  return cacheOf(currentWorkspace(), resource).put(detail.id, detail);
}

/**
 * The offline copy of a resource, by id.
 * @template {{id: string}} T
 * @param {Resource} resource
 */
export function useOfflineCopy(resource) {
  /** @type {OfflineCopy<T>} */
  const cache = cacheOf(useWorkspace(), resource);
  return useStoreInBackground(cache.store);
}

/**
 * One task's or case's detail: from the offline copy at once, then from the server. `error` is set only
 * when there is nothing to show.
 * @template {{id: string}} T
 * @param {Resource} resource
 * @param {string | undefined} id nothing is fetched without one
 */
export function useCopiedDetail(resource, id = '') {
  const workspace = useWorkspace();
  /** @type {OfflineCopy<T>} */
  const cache = cacheOf(workspace, resource);
  const cached = useStore(cache.store, ({ items: copied }) => copied.get(id));
  const isLoaded = useStore(cache.store, (state) => state.isLoaded);
  const query = useQuery({
    queryKey: [resource, 'detail', id],
    queryFn: () => fetchDetail(workspace.http, cache, resource, id),
    staleTime: 0,
    enabled: id !== '',
  });

  // A query without data drops its error while it asks again, and "gone" would blink at each hint.
  const [last, setLast] = useState({ id, error: query.error });
  const isAskingAgain = query.isPending && last.id === id && isFailure(last.error, 'not_found');
  const failure = isAskingAgain ? last.error : query.error;
  if (failure !== last.error) setLast({ id, error: failure });

  const data = cached ?? (isFailure(failure, 'not_found') ? undefined : query.data);
  const error = data || !isLoaded ? null : failure;
  return {
    data,
    error,
    isPending: !data && !error,
    fromCache: Boolean(data) && !query.isSuccess,
    refetch: query.refetch,
  };
}

/**
 * A route that answers with a list's first page and more, and the resources that the rest is about.
 * @typedef {{ path: string, follows: () => unknown[] }} WiderAnswer
 */

/**
 * A list from the server. Until it answers, and whenever it cannot, `select` gives the same list
 * from the offline copy, which also takes in the rows that the server lists.
 * @template {{id: string}} T
 * @param {Resource} resource
 * @param {object} options
 * @param {Record<string, unknown>} options.params
 * @param {(cached: T[]) => T[]} options.select filters and sorts; keep it stable with useCallback
 * @param {WiderAnswer} [options.from]
 */
export function useCopiedList(resource, { params, select, from }) {
  const workspace = useWorkspace();
  const online = useOnline();
  /** @type {ReturnType<typeof useOfflineCopy<T>>} */
  const { items: copied, isLoaded } = useOfflineCopy(resource);
  const meta = { ...useLiveWhileOnScreen(resource), follows: from?.follows };
  /** @type {ReturnType<typeof usePagedQuery<T>>} */
  const list = usePagedQuery({
    queryKey: from ? [resource, 'list', from.path] : [resource, 'list'],
    path: from?.path ?? `/${resource}`,
    params,
    meta,
    async onRequest(answer) {
      const cache = cacheOf(workspace, resource);
      const askedAt = cache.mark();
      const [{ items }] = await Promise.all([answer, workspace.loaded]);
      await cache.putListed(items, askedAt);
    },
  });

  const serverFailed = !online || list.error !== null;
  const group = useRecordsOfGroup(params.groupId);
  const hasCopy = copied.size > 0 && Boolean(group || !params.groupId) && !isRefusal(list.error);
  const isFull = copied.size >= LIMITS.copiedItems;
  // A full copy holds the most needed rows, which are not the first in any other order.
  const previews = list.isPending && !(isFull && params.sort);
  const fromCache = hasCopy && (serverFailed || previews);
  // A full copy has no room for all that the server listed, and those rows must stay on screen too.
  const listed = isFull ? list.items : null;
  const cachedItems = useMemo(() => {
    if (!fromCache) return [];
    const known = unionBy([...copied.values()], listed, 'id');
    return select(group ? known.filter(({ id }) => group.includes(id)) : known);
  }, [fromCache, select, copied, listed, group]);

  function refetch() {
    workspace.markOutdated();
    return list.refetch();
  }

  if (!fromCache) {
    const isPending = list.isPending || (!isLoaded && list.error !== null);
    return {
      ...list,
      refetch,
      fromCache,
      serverFailed,
      isPending,
      error: isPending ? null : list.error,
    };
  }
  // The server may still find what the offline copy lacks, so "nothing found" has to wait for it.
  const isPending = cachedItems.length === 0 && !serverFailed;
  return {
    ...list,
    asked: hashKey([resource, 'list', params]),
    refetch,
    fromCache,
    serverFailed,
    isPending,
    error: null,
    items: cachedItems,
    hasMore: false,
  };
}
