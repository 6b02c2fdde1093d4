import { createContext } from 'react';

/**
 * @typedef {object} LostSave A save that got no answer.
 * @property {string} key
 * @property {number} at
 * @property {string | null | undefined} recordId Null if it was not saved, undefined while unknown.
 * @property {() => unknown} acknowledge
 *
 * @typedef {{ isSaving: boolean, saves: LostSave[], latestKey: string | null }} Saves
 */

/** Tells forms and dialogs of the saves under way, and of those whose answer was lost. */
export const SaveState = createContext(
  /** @type {Saves} */ ({ isSaving: false, saves: [], latestKey: null }),
);
