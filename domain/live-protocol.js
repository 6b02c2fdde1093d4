import * as z from 'zod';
import { id } from './fields.js';

/** What a hint can call out of date. */
export const TOPICS = /** @type {const} */ ([
  'account',
  'tasks',
  'cases',
  'attachments',
  'finance',
  'notifications',
  'held',
]);

/** The server speaks at least this often, which also keeps a proxy from closing the connection. */
export const HEARTBEAT = 25_000;

/** A refused socket closes with this number plus the HTTP status that a call would have got. */
export const REFUSED = 4000;

/** The client's first and only message. `fetchedMsAgo` says how old its oldest data is. */
export const greeting = z.object({
  token: z.string(),
  councilId: id.optional(),
  fetchedMsAgo: z.number().default(0),
});

/** @typedef {(typeof TOPICS)[number]} Topic */
/**
 * @typedef {{ type: 'ready', missed: boolean }
 *   | { type: 'hint', topics: Topic[] }
 *   | { type: 'heartbeat' }} LiveMessage
 */
