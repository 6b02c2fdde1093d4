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
]);

/** The server speaks at least this often, which also keeps a proxy from closing the connection. */
export const HEARTBEAT = 25_000;

/** A refused socket closes with this number plus the HTTP status that a call would have got. */
export const REFUSED = 4000;

/** The client's first and only message. */
export const greeting = z.object({ token: z.string(), councilId: id.optional() });

/** @typedef {(typeof TOPICS)[number]} Topic */
/** @typedef {{ type: 'ready' | 'heartbeat' } | { type: 'hint', topics: Topic[] }} LiveMessage */
