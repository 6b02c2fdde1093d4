/** @import { Topic } from '../../../domain/live-protocol.js' */
/** @import { InfiniteData } from '@tanstack/react-query' */
/** @import { Language } from '../../../domain/fields.js' */
/** @import { Notification, NotificationPage, NotificationRule } from '../../../domain/notification-schemas.js' */
/** @import { Reading } from '../outbox/outbox-entry.js' */
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { api } from '../http/api';
import { usePagedQuery } from './queries';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useWrite } from './write';

export const notificationsKey = ['notifications'];

/** @typedef {InfiniteData<NotificationPage> | undefined} Pages */

const LIST = { queryKey: notificationsKey };
const RULES = ['notification-rules'];
const PAGE_SIZE = 30;

/**
 * Trouble can be settled without a word to its reader, so the list follows the work while it shows some.
 * @type {(list: Pages) => Topic[]}
 */
const follows = (list) =>
  list?.pages.some(({ items }) => items.some((item) => item.needsAction)) ? ['tasks', 'held'] : [];

/**
 * The server's list and count, with the marks that it has not had yet.
 * @type {(served: Notification[], unread: number, readings: Reading[]) => { items: Notification[], unread: number }}
 */
function withReadings(served, unread, readings) {
  if (readings.length === 0) return { items: served, unread };
  /** @param {string} id */
  const isMarked = (id) =>
    readings.some(({ body }) => ('id' in body ? id === body.id : id <= body.upTo));
  const items = served.map((item) => (isMarked(item.id) ? { ...item, read: true } : item));
  /** @param {Notification[]} some */
  const countUnread = (some) => some.filter(({ read }) => !read).length;
  // "Mark all read" also covers the pages that were never fetched.
  const isAllRead = readings.some(({ body }) => 'upTo' in body);
  const unlisted = isAllRead ? 0 : Math.max(0, unread - countUnread(served));
  return { items, unread: countUnread(items) + unlisted };
}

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
    meta: { follows },
  });
  /** @type {NotificationPage | undefined} */
  const firstPage = list.firstPage;
  const readings = useStore(useWorkspace().outbox.readings);
  return { ...list, ...withReadings(list.items, firstPage?.unread ?? 0, readings) };
}

/**
 * Those that need action. Without an answer from the server, they are picked from the kept page.
 * @param {Language} language
 * @param {boolean} enabled
 */
export function useNotificationsToActOn(language, enabled) {
  const all = useNotifications(language);
  /** @type {ReturnType<typeof usePagedQuery<Notification>>} */
  const list = usePagedQuery({
    ...LIST,
    path: '/notifications',
    params: { language, limit: PAGE_SIZE, needsAction: true },
    enabled,
    meta: { follows },
  });
  const readings = useStore(useWorkspace().outbox.readings);
  if (!list.error) return { ...list, items: withReadings(list.items, 0, readings).items };
  return { ...all, items: all.items.filter((item) => item.needsAction), hasMore: false };
}

/**
 * The records of a notification about several, if this device has been told which they are.
 * @param {unknown} groupId
 */
export function useRecordsOfGroup(groupId) {
  const queryClient = useQueryClient();
  if (!groupId) return undefined;
  /** @type {[unknown, Pages][]} */
  const lists = queryClient.getQueriesData(LIST);
  const known = lists.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
  return known.find((notification) => notification.groupId === groupId)?.targetIds;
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

/** Goes through the outbox, so it shows at once and outlives a restart without a connection. */
export function useMarkRead() {
  const { outbox } = useWorkspace();
  return useWrite((/** @type {Reading['body']} */ body, { key }) =>
    outbox.addReading({ kind: 'reading', key, body }),
  );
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
