/**
 * @typedef {object} Tables
 * @property {{ invitation: 'sending' | 'sent' | 'delayed' | 'failed' | null }} memberships
 *   What became of the last invitation. Null where none is known.
 */

/** @type {import('../tables.js').Statements} */
export const statements = () => ['alter table memberships add column invitation text'];
