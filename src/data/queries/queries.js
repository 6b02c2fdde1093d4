/** @import { InfiniteData, QueryKey, QueryMeta } from '@tanstack/react-query' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy.js';
import { useEffect, useMemo, useState } from 'react';
import { reportAs } from '../../device/report-error.js';
import { fetchChangedRows } from './changed-rows';
import { MAX_ROW_BYTES } from '../offline-copy/fit-rows.js';
import { prefixOf, readRow, tryToWrite } from '../storage.js';
import { sessionStore } from '../session/session-store';
import { useWorkspace } from '../session/WorkspaceProvider';

/**
 * @typedef {object} Source
 * @property {QueryKey} queryKey starts with the resource; the params are appended to it
 * @property {string} path
 * @property {Record<string, unknown>} [params]
 * @property {boolean} [enabled]
 */

/**
 * @template T
 * @typedef {{items: T[], next: string | null}} Page
 */

/**
 * Marks queries as out of date and refetches those on screen. It works outside React too.
 * @param {QueryKey[]} queryKeys prefixes, such as `[['tasks'], ['cases']]`
 */
export async function invalidate(queryKeys) {
  await sessionStore.getState().workspace?.invalidate(queryKeys);
}

/**
 * Writes a query's data to disk, and shows that copy after a restart until the server answers.
 * TanStack's persister writes the whole cache as one row, and its per-query one is experimental.
 * @param {QueryKey | null} queryKey
 * @param {unknown} data
 */
function useCopyOnDisk(queryKey, data) {
  const workspace = useWorkspace();
  const hash = queryKey && hashKey(queryKey);
  const row = `${prefixOf('cache', workspace.owner)}queries/${hash}`;

  useEffect(() => {
    if (!hash) return;
    const { queryClient } = workspace;
    const key = JSON.parse(hash);
    const isMissing = () => queryClient.getQueryData(key) === undefined;
    if (!isMissing()) return;
    readRow(AsyncStorage, row)
      .catch(reportAs('queries.readCopy', null))
      .then((copy) => copy && isMissing() && queryClient.setQueryData(key, copy, { updatedAt: 1 }));
  }, [workspace, hash, row]);

  useEffect(() => {
    if (!hash || data === undefined || !workspace.isOpen()) return;
    const text = JSON.stringify(data);
    if (text.length < MAX_ROW_BYTES) tryToWrite(AsyncStorage, [[row, text]]);
  }, [workspace, hash, row, data]);
}

/**
 * A small list of choices that can also be read offline, such as the colleagues.
 * @template T
 * @param {Source} source
 */
export function useStoredQuery({ queryKey, path, params = {}, enabled = true }) {
  const { http } = useWorkspace();
  const fullKey = [...queryKey, params];
  const query = useQuery({
    queryKey: fullKey,
    /** @returns {Promise<T>} */
    queryFn: ({ signal }) => http({ url: path, params, signal }),
    enabled,
    meta: { fillsPickers: true },
  });
  useCopyOnDisk(enabled ? fullKey : null, query.data);
  return query;
}

/**
 * @template T
 * @typedef {object} PagingOptions
 * @property {boolean} [persist] keeps the first page for reading offline
 * @property {boolean} [fetches] false shows what is kept, and asks for nothing
 * @property {QueryMeta} [meta]
 * @property {(answer: Promise<Page<T>>) => Promise<void>} [onRequest] its failure is ignored
 */

/**
 * A list that the server pages by cursor.
 * @template {{id: string | number}} T
 * @param {Source & PagingOptions<T>} source
 */
export function usePagedQuery(source) {
  const { queryKey, path, params = {}, enabled = true, persist = false, meta, onRequest } = source;
  const { http } = useWorkspace();
  const fullKey = [...queryKey, params];
  const query = useInfiniteQuery({
    queryKey: fullKey,
    queryFn({ pageParam, signal, client }) {
      const request = { url: path, params: { ...params, cursor: pageParam }, signal };
      const list = client.getQueryCache().find({ queryKey: fullKey });
      /** @type {Promise<Page<T>>} */
      const answer = list && !pageParam ? fetchChangedRows(http, request, list) : http(request);
      onRequest?.(answer).catch(reportAs('queries.onRequest'));
      return answer;
    },
    meta,
    initialPageParam: /** @type {string | null} */ (null),
    getNextPageParam: (page) => page.next,
    enabled: enabled && source.fetches !== false,
  });

  const pages = query.data?.pages;
  const firstPage = pages?.[0];
  /** @type {InfiniteData<Page<T>> | undefined} */
  const copy = useMemo(() => firstPage && { pages: [firstPage], pageParams: [null] }, [firstPage]);
  useCopyOnDisk(persist && enabled ? fullKey : null, copy);

  // An item that moved between two page requests comes twice.
  const items = useMemo(() => uniqBy(pages?.flatMap((page) => page.items) ?? [], 'id'), [pages]);

  // A refetch cancels the request for a further page, so that page is asked for again afterwards.
  const asked = hashKey(fullKey);
  const [wanted, setWanted] = useState({ asked, pages: 0 });
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const loaded = pages?.length ?? 0;
  const lacksPage =
    wanted.asked === asked && wanted.pages > loaded && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (lacksPage) fetchNextPage({ cancelRefetch: false });
  }, [lacksPage, fetchNextPage]);

  return {
    items,
    asked,
    /** The first page whole, for lists that answer with more than `items`. */
    firstPage,
    isPending: query.isPending,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      setWanted({ asked, pages: loaded + 1 });
      if (hasNextPage && !isFetching) fetchNextPage();
    },
  };
}
