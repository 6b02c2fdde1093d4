/** @import { Workspace } from './session/workspace' */
import { focusManager } from '@tanstack/react-query';
import debounce from 'lodash/debounce.js';
import { AppState } from 'react-native';
import { HOUR } from '../../domain/time.js';
import { onNetworkChange } from '../device/network-changes';
import { onOtherTabWrite } from '../device/other-tabs';
import { startFetchingDocuments } from './documents/fetch-ahead';
import { connect } from './http/connection';
import { createPace } from './http/pace.js';
import { retrying } from './http/retrying.js';
import { isOnline, onBackOnline, onReachabilityChange } from './http/reachability';
import { startSending } from './outbox/sending';

/** The server tells of every change, so this only guards against a hint that was never sent. */
const REFRESH_EVERY_MS = HOUR;
/** Lets the first screen, or a burst of changes, have the network and the processor first. */
const REFRESH_DELAY_MS = 1_500;
const PROMPT_REFRESHES = 8;
/** Comparing a large copy costs more, so under constant change a full one waits 20 minutes. */
const PACE_PER_ITEM_MS = 1_200;

/**
 * Keeps the account and the offline copy fresh, and after them the documents.
 * @param {Workspace} workspace
 */
function startRefreshing(workspace) {
  const { caches, store } = workspace;
  const waitForTurn = createPace(PROMPT_REFRESHES);
  const documents = startFetchingDocuments(workspace);
  let isUnfinished = false;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  const size = () => caches.tasks.items().size + caches.cases.items().size;

  const refresh = retrying(async () => {
    isUnfinished = true;
    documents.beforeRefresh();
    // Side by side, because each round trip delays today's tasks. Neither may outlive the attempt.
    const jobs = [workspace.refreshUser(), workspace.fetchAhead()];
    await Promise.allSettled(jobs);
    await Promise.all(jobs);
    isUnfinished = false;
    documents.afterRefresh();
  });

  function refreshNow() {
    clearTimeout(timer);
    timer = undefined;
    refresh.run();
  }

  function schedule() {
    // An emptied copy, as after a change of rights, does not wait for its turn.
    if (timer && size() > 0) return;
    clearTimeout(timer);
    const waitMs = waitForTurn(size() * PACE_PER_ITEM_MS);
    timer = setTimeout(refreshNow, Math.max(REFRESH_DELAY_MS, waitMs));
  }

  schedule();
  // Someone who has just signed in may be about to walk out of reach.
  workspace.loaded.then(() => size() === 0 && refreshNow(), refreshNow);
  const interval = setInterval(schedule, REFRESH_EVERY_MS);
  const stops = [
    store.subscribe((now, before) => now.outdated > before.outdated && schedule()),
    onBackOnline(() => isUnfinished && refreshNow()),
    refresh.stop,
    documents.stop,
    () => clearTimeout(timer),
    () => clearInterval(interval),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * Sends the outbox and refreshes the offline copy whenever there is a reason or a chance to.
 * @param {Workspace} workspace
 * @returns {() => void} stops it
 */
export function startBackgroundSync(workspace) {
  const { queryClient } = workspace;
  const sending = startSending(workspace);
  const probe = retrying(() => connect()({ url: '/health' }));
  const rereadOutbox = debounce(() => workspace.outbox.load(), 50);

  function catchUp() {
    sending.run();
    workspace.markOutdated();
  }

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });

  if (!isOnline()) probe.run();
  const stops = [
    startRefreshing(workspace),
    onReachabilityChange((online) => online || probe.run()),
    onBackOnline(catchUp),
    // Not `refetchOnReconnect`, which would repeat without a pause a read that keeps failing.
    onBackOnline(() => queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false })),
    onNetworkChange(probe.run),
    workspace.store.subscribe((now, before) => now.sendRequests > before.sendRequests && catchUp()),
    onOtherTabWrite((key) => key.startsWith(workspace.outbox.prefix) && rereadOutbox()),
    () => appState?.remove(),
    rereadOutbox.cancel,
    probe.stop,
    sending.stop,
  ];
  return () => stops.forEach((stop) => stop());
}
