/** @import { TokenMessage } from 'firebase-admin/messaging' */
/** @import { Api } from '../app.js' */
/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import * as z from 'zod';
import { TROUBLE } from '../../domain/notification-schemas.js';
import { DAY, MINUTE } from '../../domain/time.js';
import { transact } from '../db/transact.js';
import { enqueue } from '../jobs/queue.js';
import { backOff } from '../jobs/runner.js';
import { openFirebase } from '../outside/push.js';
import { findActiveMember, languageOf } from '../people/active-member.js';
import { signedInDevices } from './devices.js';
import { readTargets, selectNotifications } from './read.js';
import { wordNotification } from './wording.js';

const JOB = 'push';
const CONCURRENCY = 8;
/** An older push is no longer news. The notification stays in the list. */
const LIFETIME = DAY;
/** A door's progress waits this long, and is dropped if the next step has replaced it by then. */
const SETTLING_TIME = MINUTE;

/** @typedef {Pick<Tables['notifications'], 'id' | 'councilId' | 'eventType' | 'thread'>} Pushed */

/**
 * Android's channel. Only `activity` makes a sound: a day's tasks fall due at midnight, and a
 * manager follows hundreds of doors.
 * @param {Pushed} notification
 */
function channelOf({ eventType, thread }) {
  if (eventType === 'due_soon' || eventType === 'overdue') return 'reminders';
  return thread === 'door' && !TROUBLE.includes(eventType) ? 'progress' : 'activity';
}

const pushJob = z.object({ id: z.string(), councilId: z.string(), sessionId: z.string() });

/**
 * One job for each device, so that a retry reaches only the phone that was missed.
 * @type {(transaction: Transaction, notification: Pushed, userIds: string[]) => Promise<void>}
 */
export async function enqueuePushes(transaction, notification, userIds) {
  if (!transaction.context.settings.firebaseCredentials) return;
  const devices = await signedInDevices(transaction.db)
    .select('d.sessionId')
    .where('s.userId', 'in', userIds)
    .execute();
  const { id, councilId } = notification;
  const runAt = transaction.now + (channelOf(notification) === 'progress' ? SETTLING_TIME : 0);
  for (const device of devices)
    await enqueue(transaction, JOB, { id, councilId, ...device }, runAt);
}

/** @param {Db} db @param {z.infer<typeof pushJob>} job */
async function findRecipient(db, { councilId, sessionId }) {
  const device = await signedInDevices(db)
    .select(['d.pushToken', 's.userId'])
    .where('d.sessionId', '=', sessionId)
    .executeTakeFirst();
  const member = device && (await findActiveMember(db, councilId, device.userId));
  return device && member && { ...member, pushToken: device.pushToken };
}

/**
 * The message as things stand now, if there is still someone to tell and something to say.
 * @type {(context: Context, job: z.infer<typeof pushJob>) => Promise<TokenMessage | undefined>}
 */
async function composePush(context, job) {
  const { db } = context.database;
  const reader = await findRecipient(db, job);
  if (!reader) return undefined;
  const row = await selectNotifications(context, reader)
    .where('n.id', '=', job.id)
    .executeTakeFirst();
  if (!row || row.read || context.now() - row.at > LIFETIME) return undefined;
  const target = (await readTargets(db, reader, [row])).get(row.targetId);
  if (!target && row.count === 1 && !row.caseReferences) return undefined;

  const { id, councilId, eventType, targetType, targetId, count, groupId, thread } = row;
  const channelId = channelOf(row);
  const tag = thread ? `${thread}:${targetId}` : id;
  return {
    token: reader.pushToken,
    // A message of data alone would show nothing, and could not be tapped.
    notification: wordNotification(row, target, await languageOf(db, reader)),
    data: {
      targetType,
      targetId,
      councilId,
      eventType,
      notificationId: id,
      count: String(count),
      tag,
      ...(groupId && { groupId }),
    },
    // With the tag and the collapse id, a push replaces its own copy, or the door's earlier one.
    android: { priority: 'high', ttl: LIFETIME, notification: { channelId, tag } },
    apns: {
      headers: {
        'apns-collapse-id': tag,
        // Without it, Apple would deliver a push that is weeks old.
        'apns-expiration': String(Math.floor((row.at + LIFETIME) / 1000)),
      },
      payload: { aps: channelId === 'activity' ? { sound: 'default' } : {} },
    },
  };
}

/** @type {(api: Api, context: Context) => void} */
export function sendPushes(api, context) {
  const { firebaseCredentials } = context.settings;
  /** @type {Promise<Awaited<ReturnType<typeof openFirebase>>> | undefined} */
  let firebase;
  api.addHook('onClose', async () => void (await firebase)?.close());

  /** @type {import('../jobs/runner.js').Handler} */
  async function send(payload, { attempts }) {
    const message = await composePush(context, pushJob.parse(payload));
    if (!message || !firebaseCredentials) return undefined;
    firebase ??= openFirebase(context, firebaseCredentials).catch(() => {
      firebase = undefined;
      // The cause may quote the file, which holds a private key.
      throw new Error('FIREBASE_CREDENTIALS does not name a readable service-account file.');
    });

    const { outcome, code, notBefore = 0 } = await (await firebase).send(message);
    if (outcome === 'dead_token') {
      await transact(context, ({ db }) =>
        db.deleteFrom('devices').where('pushToken', '=', message.token).execute(),
      );
    }
    if (outcome === 'refused') api.log.error({ code }, 'Firebase refused a push: check its set-up');
    if (outcome !== 'retry') return undefined;
    if (code) api.log.warn({ code, attempts }, 'a push will be tried again');
    return { retryIn: Math.max(0, notBefore - context.now()) + backOff(attempts) };
  }

  context.jobs.handle(JOB, send, CONCURRENCY);
}
