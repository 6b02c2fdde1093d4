/** @typedef {{}} Tables */

/** @type {import('../tables.js').Statements} */
export const statements = () => [];
