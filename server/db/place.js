// Where the settings put the database, for commands that work before it is opened.
import { existsSync } from 'node:fs';

/** @typedef {{ databaseUrl?: string, databaseFile: string }} Place */

/**
 * The database lies in the data folder, and so can have only one server.
 * @param {Place} place
 */
export const isInDataFolder = ({ databaseUrl }) => !databaseUrl;

/**
 * Ask before opening the database, which would create an empty one.
 * @param {Place} place
 */
export const isMissing = (place) => isInDataFolder(place) && !existsSync(place.databaseFile);

/** @param {Place & { dataDir: string }} place */
export const nameOfPlace = (place) => (isInDataFolder(place) ? place.dataDir : 'DATABASE_URL');
