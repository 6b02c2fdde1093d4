/** @import { Topic } from '../../../domain/live-protocol.js' */
/** @import { Workspace } from '../session/workspace' */
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { keepSocketOpen } from './live-socket';
import { onReachabilityChange } from '../http/reachability';
import { useWorkspace } from '../session/WorkspaceProvider';

const SHORTEST_REST_MS = 1_000;
const LONGEST_REST_MS = 5_000;

/**
 * Refetches at once for a lone hint. In a burst it refetches one round at a time and rests in
 * between, the longer the slower the network is.
 * @param {Workspace} workspace
 */
function refetchOnHints(workspace) {
  /** @type {Set<Topic>} */
  const waiting = new Set();
  let isBusy = false;
  let isStopped = false;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let rest;

  /** @param {Topic} topic */
  function refetch(topic) {
    if (topic === 'account') return workspace.refreshUser();
    // A query's first fetch cannot be restarted, and may have been answered before the change.
    const firstFetches = workspace.queryClient.isFetching({
      queryKey: [topic],
      predicate: ({ state }) => state.data === undefined,
    });
    if (firstFetches > 0) waiting.add(topic);
    return workspace.invalidate([[topic]]);
  }

  async function runRound() {
    isBusy = waiting.size > 0;
    if (!isBusy) return;
    const topics = [...waiting];
    waiting.clear();
    const began = Date.now();
    await Promise.allSettled(topics.map(refetch));
    const pause = Math.min(LONGEST_REST_MS, Math.max(SHORTEST_REST_MS, Date.now() - began));
    if (!isStopped) rest = setTimeout(runRound, pause);
  }

  return {
    /** @param {readonly Topic[]} topics */
    hear(topics) {
      topics.forEach((topic) => waiting.add(topic));
      if (!isBusy) runRound();
    },
    stop() {
      isStopped = true;
      clearTimeout(rest);
    },
  };
}

/** Keeps whatever is on screen in step with colleagues' changes. */
export function useLiveUpdates() {
  const workspace = useWorkspace();
  useEffect(() => {
    const refetching = refetchOnHints(workspace);
    const socket = keepSocketOpen(workspace.credentials, refetching.hear);
    const stopWatching = onReachabilityChange((online) => online && socket.retryNow());
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') socket.retryNow();
    });
    return () => {
      appState?.remove();
      stopWatching();
      socket.stop();
      refetching.stop();
    };
  }, [workspace]);
}
