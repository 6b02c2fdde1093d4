/** @import { Context } from '../context.js' */
/** @import { Write } from './dialect.js' */
/** @import { Db } from './tables.js' */
import { isDeadlock } from './dialect.js';

/**
 * @typedef {object} Transaction
 * @property {Context} context
 * @property {Db} db Use this handle for every query until the commit.
 * @property {number} now
 * @property {(write: Write) => void} beforeCommit For a write that nothing in the transaction reads.
 * @property {(effect: () => void) => void} afterCommit
 */

const ATTEMPTS = 3;

/**
 * Every write goes through here. `work` runs again if PostgreSQL ends it to break a deadlock.
 * @template T
 * @param {Context} context
 * @param {(transaction: Transaction) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function transact(context, work) {
  for (let attempt = 1; ; attempt += 1) {
    /** @type {(() => void)[]} */
    const effects = [];
    try {
      const result = await context.database.transaction(async (db) => {
        /** @type {Write[]} */
        const writes = [];
        const outcome = await work({
          context,
          db,
          now: context.now(),
          beforeCommit: (write) => writes.push(write),
          afterCommit: (effect) => effects.push(effect),
        });
        if (writes.length > 0) await context.database.writeTogether(db, writes);
        return outcome;
      });
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
    }
  }
}
