/** @import { FastifyBaseLogger } from 'fastify' */
/** @import { Hint } from './hints.js' */
import chunk from 'lodash/chunk.js';
import pg from 'pg';
import { TOPICS } from '../../domain/live-protocol.js';
import { newId } from '../db/rows.js';
import { audience } from './hints.js';

const CHANNEL = 'owm_hints';
/** A NOTIFY carries under 8,000 bytes, and a hint at most 150. */
const HINTS_PER_NOTIFY = 50;
const RECONNECT_DELAY = 500;
const PROBE = 10_000;

/** @type {Hint[]} */
const REFETCH_EVERYTHING = [[audience.everyone, [...TOPICS]]];

/**
 * Carries hints between the server processes of one PostgreSQL, on a connection of its own:
 * a NOTIFY inside a write would make all commits wait for each other.
 * @param {string} connectionString
 * @param {(hints: Hint[]) => void} deliver Receives the other processes' hints.
 * @param {FastifyBaseLogger} log
 */
export async function openRelay(connectionString, deliver, log) {
  const sender = newId();
  /** @type {pg.Client | undefined} */
  let link;
  /** @type {NodeJS.Timeout | undefined} */
  let retry;
  /** @type {Promise<unknown>} */
  let sending = Promise.resolve();
  let isClosed = false;
  let wasLost = false;

  /** @param {pg.Client} client */
  function lose(client) {
    client.end().catch(() => {});
    if (isClosed || retry || (link && link !== client)) return;
    if (!wasLost) log.warn('live hints between servers are interrupted');
    link = undefined;
    wasLost = true;
    retry = setTimeout(connect, RECONNECT_DELAY);
  }

  /** @type {(text: string, values?: string[]) => void} */
  function run(text, values) {
    const client = link;
    if (client) sending = sending.then(() => client.query(text, values)).catch(() => lose(client));
  }

  /** @param {Hint[]} all */
  function publish(all) {
    for (const hints of chunk(all, HINTS_PER_NOTIFY)) {
      run('select pg_notify($1, $2)', [CHANNEL, JSON.stringify({ sender, hints })]);
    }
  }

  /** @param {pg.Notification} notification */
  function receive({ payload = '' }) {
    try {
      const message = JSON.parse(payload);
      if (message.sender !== sender) deliver(message.hints);
    } catch {
      log.warn(`something else is notifying on ${CHANNEL}`);
    }
  }

  async function connect() {
    const client = new pg.Client({
      connectionString,
      application_name: CHANNEL,
      connectionTimeoutMillis: PROBE,
      query_timeout: PROBE,
    });
    client.on('error', () => lose(client)).on('notification', receive);
    const isListening = await client
      .connect()
      // A hint need not survive a crash, so its commit does not wait for the disk.
      .then(() => client.query(`set synchronous_commit = off; listen ${CHANNEL}`))
      .catch(() => false);
    retry = undefined;
    if (!isListening || isClosed) return lose(client);
    link = client;
    if (!wasLost) return;
    wasLost = false;
    log.info('live hints between servers are back');
    // Meanwhile this process heard nothing of the others, and they heard nothing of it.
    deliver(REFETCH_EVERYTHING);
    publish(REFETCH_EVERYTHING);
  }

  await connect();
  // A database that vanished without closing the connection shows only when it is asked.
  const probe = setInterval(() => run('select 1'), PROBE);

  return {
    publish,
    async close() {
      isClosed = true;
      clearInterval(probe);
      clearTimeout(retry);
      await sending;
      await link?.end();
    },
  };
}
