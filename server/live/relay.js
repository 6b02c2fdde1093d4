/** @import { FastifyBaseLogger } from 'fastify' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Channel } from '../db/postgres-channel.js' */
/** @import { Hint } from './hints.js' */
import chunk from 'lodash/chunk.js';
import { TOPICS } from '../../domain/live-protocol.js';
import { newId } from '../db/rows.js';
import { audience } from './hints.js';

/** A message carries under 8,000 bytes, and a hint at most 150. */
const HINTS_PER_MESSAGE = 50;

/** @type {Hint[]} */
const REFETCH_EVERYTHING = [[audience.everyone, [...TOPICS]]];

/**
 * Carries hints between the server processes that share a database.
 * @param {Database} database
 * @param {(hints: Hint[]) => void} deliver Receives the other processes' hints.
 * @param {FastifyBaseLogger} log
 */
export async function openRelay(database, deliver, log) {
  const sender = newId();

  /** @param {Hint[]} all */
  function publish(all) {
    for (const hints of chunk(all, HINTS_PER_MESSAGE))
      channel?.send(JSON.stringify({ sender, hints }));
  }

  /** @type {Channel | undefined} */
  const channel = await database.openChannel({
    onMessage(text) {
      try {
        const message = JSON.parse(text);
        if (message.sender !== sender) deliver(message.hints);
      } catch {
        log.warn('something else is notifying on the channel of live hints');
      }
    },
    onLost: () => log.warn('live hints between servers are interrupted'),
    onBack() {
      log.info('live hints between servers are back');
      // Meanwhile this process heard nothing of the others, and they heard nothing of it.
      deliver(REFETCH_EVERYTHING);
      publish(REFETCH_EVERYTHING);
    },
  });

  return { publish, close: () => channel?.close() };
}
