/**
 * @typedef {object} Tables
 * @property {{ appVersion: string | null }} sessions What the device last stated, if anything.
 */

/** @type {import('../tables.js').Statements} */
export const statements = () => ['alter table sessions add column "appVersion" text'];
