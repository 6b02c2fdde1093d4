/** @import { Query } from '@tanstack/react-query' */
/** @import { Topic } from '../../../domain/live-protocol.js' */
/** @import { Workspace } from '../session/workspace' */
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { TOPICS } from '../../../domain/live-protocol.js';
import { MINUTE } from '../../../domain/time.js';
import { reportAs } from '../../device/report-error.js';
import { keepSocketOpen } from './live-socket';
import { isOnScreen } from './on-screen';
import { createPace } from '../http/pace.js';
import { onReachabilityChange } from '../http/reachability';
import { dependsOn } from '../queries/outdated';
import { useWorkspace } from '../session/WorkspaceProvider';

const SHORTEST_REST_MS = 1_000;
const LONGEST_REST_MS = 5_000;
const PROMPT_ROUNDS = 30;
/** An office that never stops changing would otherwise use up a manager's data plan. */
const STEADY_PACE_MS = 2 * MINUTE;
/** At that pace, for the queries whose `meta` says that they only fill pickers. */
const CHOICES_PACE_MS = 30 * MINUTE;
/** For networks that let calls through, but no socket. */
const POLL_EVERY_MS = 5 * MINUTE;

/**
 * Refetches at once for a lone hint. In a burst it refetches one round at a time and rests in
 * between, the longer the slower the network is. When hints never stop, it slows to a steady pace.
 * @param {Workspace} workspace
 */
function refetchOnHints(workspace) {
  const { queryClient } = workspace;
  const waitForTurn = createPace(PROMPT_ROUNDS);
  /** @type {Set<Topic>} */
  const waiting = new Set();
  let isBusy = false;
  let isPaced = false;
  let isStopped = false;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  /**
   * A screen that is opened before the next round then fetches for itself.
   * @param {Topic} topic
   */
  const markStale = (topic) =>
    queryClient.invalidateQueries({ predicate: dependsOn([[topic]]), refetchType: 'none' });

  /** @param {Query} query */
  function isDue(query) {
    const isRecent = Date.now() - query.state.dataUpdatedAt < CHOICES_PACE_MS;
    return isOnScreen(query) && !(isPaced && query.meta?.fillsPickers && isRecent);
  }

  /** @param {Topic[]} topics */
  function refetch(topics) {
    for (const topic of topics) {
      // A query's first fetch cannot be restarted, and may have been answered before the change.
      const firstFetches = queryClient.isFetching({
        predicate: (query) => query.state.data === undefined && dependsOn([[topic]])(query),
      });
      if (firstFetches > 0) waiting.add(topic);
      markStale(topic);
    }
    const isConcerned = dependsOn(topics.map((topic) => [topic]));
    return queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => isConcerned(query) && isDue(query),
    });
  }

  async function runRound() {
    const topics = [...waiting];
    waiting.clear();
    const began = Date.now();
    await refetch(topics);
    const rest = Math.min(LONGEST_REST_MS, Math.max(SHORTEST_REST_MS, Date.now() - began));
    if (!isStopped) timer = setTimeout(planRound, rest);
  }

  function planRound() {
    isBusy = waiting.size > 0;
    if (!isBusy) return;
    const waitMs = waitForTurn(STEADY_PACE_MS);
    isPaced = waitMs > 0;
    timer = setTimeout(runRound, waitMs);
  }

  return {
    /** @param {readonly Topic[]} topics */
    hear(topics) {
      for (const topic of topics) {
        if (topic in workspace.caches) workspace.markOutdated();
        // A change of rights never waits for a round.
        if (topic === 'account') workspace.refreshUser().catch(reportAs('account.refresh'));
        else waiting.add(topic);
        markStale(topic);
      }
      if (!isBusy) planRound();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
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
    const poll = setInterval(() => socket.isReady() || refetching.hear(TOPICS), POLL_EVERY_MS);
    return () => {
      clearInterval(poll);
      appState?.remove();
      stopWatching();
      socket.stop();
      refetching.stop();
    };
  }, [workspace]);
}
