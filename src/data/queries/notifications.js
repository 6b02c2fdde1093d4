/** @import { InfiniteData } from '@tanstack/react-query' */
/** @import { Language } from '../../../domain/fields.js' */
/** @import { Notification, NotificationPage, NotificationRule } from '../../../domain/notification-schemas.js' */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../http/api';
import { isFailure } from '../http/failure';
import { usePagedQuery } from './queries';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useWrite } from './write';

export const notificationsKey = ['notifications'];

/** @typedef {InfiniteData<NotificationPage> | undefined} Pages */

const LIST = { queryKey: notificationsKey };
const RULES = ['notification-rules'];
const PAGE_SIZE = 30;

/**
 * One query serves the bell, Home and the list, and its first page is kept for reading offline.
 * @param {Language} language
 */
export function useNotifications(language) {
  /** @type {ReturnType<typeof usePagedQuery<Notification>>} */
  const list = usePagedQuery({
    ...LIST,
    path: '/notifications',
    params: { language, limit: PAGE_SIZE },
    persist: true,
  });
  /** @type {NotificationPage | undefined} */
  const firstPage = list.firstPage;
  return { ...list, unread: firstPage?.unread ?? 0 };
}

/** Drops the later pages when a screen closes, or the bell would refetch them at every hint. */
export function useForgetLaterPages() {
  const queryClient = useQueryClient();
  useEffect(() => {
    /** @param {Pages} data */
    const firstOnly = (data) =>
      data?.pages[1] && { pages: data.pages.slice(0, 1), pageParams: [null] };
    return () => void queryClient.setQueriesData(LIST, firstOnly);
  }, [queryClient]);
}

/** @typedef {{ id: string } | { upTo: string }} Reading */

/** @type {(data: Pages, reading: Reading) => Pages} */
function withRead(data, reading) {
  if (!data) return undefined;
  /** @param {Notification} item */
  const isConcerned = ({ id, read }) =>
    !read && ('id' in reading ? id === reading.id : id <= reading.upTo);
  const marked = data.pages.flatMap(({ items }) => items).filter(isConcerned).length;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (isConcerned(item) ? { ...item, read: true } : item)),
    unread: 'id' in reading ? Math.max(0, (page.unread ?? 0) - marked) : 0,
  }));
  return { ...data, pages };
}

/** Shows at once. Without a connection, the server is told when it is back. */
export function useMarkRead() {
  const { http, queryClient } = useWorkspace();
  return useMutation({
    /** @type {(reading: Reading) => Promise<Partial<Notification>>} */
    mutationFn: (reading) =>
      'id' in reading
        ? http({ method: 'patch', url: `/notifications/${reading.id}`, data: { read: true } })
        : http({ method: 'post', url: '/notifications/read', data: reading }),
    networkMode: 'online',
    retry: (_count, error) => isFailure(error, 'offline'),
    onMutate(reading) {
      queryClient.setQueriesData(LIST, (/** @type {Pages} */ data) => withRead(data, reading));
    },
    onSettled: () => void queryClient.invalidateQueries(LIST),
  });
}

export function useNotificationRules() {
  return useQuery({
    queryKey: RULES,
    /** @returns {Promise<{ items: NotificationRule[] }>} */
    queryFn: ({ signal }) => api.get('/notification-rules', { signal }),
    staleTime: 0,
  });
}

export function useSetNotificationRule() {
  const queryClient = useQueryClient();
  return useWrite(
    /** @type {(rule: NotificationRule, options: { key: string }) => Promise<NotificationRule>} */
    ({ eventType, enabled }, options) =>
      api.put(`/notification-rules/${eventType}`, { enabled }, options),
    {
      onSuccess: (saved) =>
        queryClient.setQueryData(RULES, (/** @type {{ items: NotificationRule[] }} */ known) => ({
          items: known.items.map((rule) => (rule.eventType === saved.eventType ? saved : rule)),
        })),
    },
  );
}
