import pg from 'pg';

/**
 * Carries short messages between the server processes of one database, the sender included.
 * @typedef {{ send: (message: string) => void, close: () => Promise<void> }} Channel
 * @typedef {{ onMessage: (message: string) => void, onLost: () => void, onBack: () => void }} Listener
 */

export const CHANNEL = 'owm_hints';
const RECONNECT_DELAY = 500;
const PROBE = 10_000;

/**
 * It has a connection of its own: a NOTIFY inside a write would make all commits wait for each other.
 * @type {(connectionString: string, listener: Listener) => Promise<Channel>}
 */
export async function openChannel(connectionString, { onMessage, onLost, onBack }) {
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
    if (!wasLost) onLost();
    link = undefined;
    wasLost = true;
    retry = setTimeout(connect, RECONNECT_DELAY);
  }

  /** @type {(text: string, values?: string[]) => void} */
  function run(text, values) {
    const client = link;
    if (client) sending = sending.then(() => client.query(text, values)).catch(() => lose(client));
  }

  async function connect() {
    const client = new pg.Client({
      connectionString,
      application_name: CHANNEL,
      connectionTimeoutMillis: PROBE,
      query_timeout: PROBE,
    });
    client.on('error', () => lose(client));
    client.on('notification', ({ payload = '' }) => onMessage(payload));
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
    onBack();
  }

  await connect();
  // A database that vanished without closing the connection shows only when it is asked.
  const probe = setInterval(() => run('select 1'), PROBE);

  return {
    send: (message) => run('select pg_notify($1, $2)', [CHANNEL, message]),
    async close() {
      isClosed = true;
      clearInterval(probe);
      clearTimeout(retry);
      await sending;
      await link?.end();
    },
  };
}
