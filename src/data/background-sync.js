/** @import { Workspace } from './session/workspace' */
import { focusManager } from '@tanstack/react-query';
import debounce from 'lodash/debounce.js';
import { AppState } from 'react-native';
import { MINUTE } from '../../domain/time.js';
import { onNetworkChange } from '../device/network-changes';
import { onOtherTabWrite } from '../device/other-tabs';
import { connect } from './http/connection';
import { retrying } from './http/retrying.js';
import { isOnline, onReachabilityChange } from './http/reachability';
import { startSending } from './outbox/sending';

const REFRESH_EVERY_MS = 5 * MINUTE;
/** Lets the first screen, or a burst of changes, have the network and the processor first. */
const REFRESH_DELAY_MS = 1_500;
/** A large offline copy is fetched less often: every 6 s at most for 30 records, 200 s for 1,000. */
const REST_PER_RECORD_MS = 200;

/**
 * Keeps the account and the offline copy fresh.
 * @param {Workspace} workspace
 */
function startRefreshing(workspace) {
  const { caches, store } = workspace;
  let restUntil = 0;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  const size = () => caches.tasks.records().size + caches.cases.records().size;

  const refresh = retrying(async () => {
    await workspace.refreshUser();
    await workspace.fetchAhead();
    restUntil = Date.now() + size() * REST_PER_RECORD_MS;
  });

  function refreshNow() {
    clearTimeout(timer);
    timer = undefined;
    refresh.run();
  }

  function schedule() {
    const rest = size() === 0 ? 0 : Math.min(restUntil - Date.now(), REFRESH_EVERY_MS);
    timer ??= setTimeout(refreshNow, Math.max(REFRESH_DELAY_MS, rest));
  }

  schedule();
  // Someone who has just signed in may be about to walk out of reach.
  workspace.loaded.then(() => size() === 0 && refreshNow(), refreshNow);
  const interval = setInterval(schedule, REFRESH_EVERY_MS);
  const unsubscribe = store.subscribe(
    (now, before) => now.outdated > before.outdated && schedule(),
  );
  return () => {
    refresh.stop();
    unsubscribe();
    clearTimeout(timer);
    clearInterval(interval);
  };
}

/**
 * Sends the outbox and refreshes the offline copy whenever there is a reason or a chance to.
 * @param {Workspace} workspace
 * @returns {() => void} stops it
 */
export function startBackgroundSync(workspace) {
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
    onReachabilityChange((online) => (online ? catchUp() : probe.run())),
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
