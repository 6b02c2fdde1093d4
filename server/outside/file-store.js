/** @import { Readable } from 'node:stream' */

/**
 * Store a file before the row that names it is committed, and remove it after.
 * @typedef {object} FileStore
 * @property {string} place For messages to the operator.
 * @property {(key: string, content: Buffer | Readable) => Promise<void>} put Resolves once durable.
 * @property {(key: string) => Promise<Readable | undefined>} read
 * @property {(key: string) => Promise<void>} remove Also what a `put` that was cut short left.
 */

export {};
