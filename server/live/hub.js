/** @import { Topic } from '../../domain/live-protocol.js' */
/** @import { Hint } from './hints.js' */
import { LRUCache } from 'lru-cache';

/**
 * @typedef {{ tell: (topics: Topic[]) => void }} Listener
 * @typedef {ReturnType<typeof createHub>} Hub
 */

/** This process's sockets, by the audiences that they belong to. */
export function createHub() {
  /** @type {Map<string, Set<Listener>>} */
  const audiences = new Map();
  /** @type {Map<Listener, string[]>} */
  const memberships = new Map();
  /** @type {LRUCache<string, number>} */
  const lastHintAt = new LRUCache({ max: 20_000 });

  /** @param {Listener} listener */
  function leave(listener) {
    for (const name of memberships.get(listener) ?? []) {
      const listeners = audiences.get(name);
      listeners?.delete(listener);
      if (listeners?.size === 0) audiences.delete(name);
    }
    memberships.delete(listener);
  }

  return {
    leave,

    /** @type {(listener: Listener, names: string[]) => void} */
    join(listener, names) {
      leave(listener);
      memberships.set(listener, names);
      for (const name of names) {
        audiences.set(name, (audiences.get(name) ?? new Set()).add(listener));
      }
    },

    /** @type {(listener: Listener, time: number) => boolean} */
    hadHintsSince: (listener, time) =>
      (memberships.get(listener) ?? []).some((name) => (lastHintAt.get(name) ?? -Infinity) >= time),

    /** @param {string} name */
    size: (name) => audiences.get(name)?.size ?? 0,

    /**
     * Each listener hears once, however many of its audiences are named.
     * @param {Hint[]} hints
     */
    deliver(hints) {
      /** @type {Map<Listener, Topic[]>} */
      const due = new Map();
      for (const [name, topics] of hints) {
        lastHintAt.set(name, performance.now());
        for (const listener of audiences.get(name) ?? []) {
          due.set(listener, [...(due.get(listener) ?? []), ...topics]);
        }
      }
      for (const [listener, topics] of due) listener.tell([...new Set(topics)]);
    },
  };
}
