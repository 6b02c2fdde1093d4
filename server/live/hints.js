/** @import { Topic } from '../../domain/live-protocol.js' */
/** @import { Flag } from '../../domain/permissions.js' */
/** @import { Context } from '../context.js' */
/** @import { Transaction } from '../db/transact.js' */

/** @typedef {[audience: string, topics: Topic[]]} Hint */

/** Hints wait this long for others, so that a busy office sends few messages and few NOTIFYs. */
const GATHER = 40;

/** The names under which sockets listen. */
export const audience = {
  everyone: 'everyone',
  /** @param {string} councilId */
  council: (councilId) => councilId,
  /** @param {string} userId */
  person: (userId) => userId,
  /** @param {string} sessionId */
  signIn: (sessionId) => sessionId,
  /** @type {(councilId: string, userId: string) => string} */
  member: (councilId, userId) => `${councilId}/${userId}`,
  /** @type {(councilId: string, flag: Flag) => string} */
  holders: (councilId, flag) => `${councilId}/${flag}`,
};

/**
 * Only a context that serves has an outlet: a command's changes have no socket to reach.
 * @type {WeakMap<Context, (to: string[], topics: Topic[]) => void>}
 */
const outlets = new WeakMap();

/**
 * Hands the hints of this context's commits to `send`, in batches, until the answer is called.
 * @type {(context: Context, send: (hints: Hint[]) => void) => () => void}
 */
export function gatherHints(context, send) {
  /** @type {Map<string, Set<Topic>>} */
  const waiting = new Map();
  /** @type {NodeJS.Timeout | undefined} */
  let timer;

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    /** @type {Hint[]} */
    const hints = [...waiting].map(([name, topics]) => [name, [...topics]]);
    waiting.clear();
    send(hints);
  }

  outlets.set(context, (to, topics) => {
    for (const name of to) waiting.set(name, new Set([...(waiting.get(name) ?? []), ...topics]));
    timer ??= setTimeout(flush, GATHER);
  });
  return () => {
    outlets.delete(context);
    flush();
  };
}

/**
 * After the commit, tells these audiences' apps what to fetch again.
 * @type {(transaction: Transaction, to: string[], topics: Topic[]) => void}
 */
export function hint({ context, afterCommit }, to, topics) {
  afterCommit(() => outlets.get(context)?.(to, topics));
}
