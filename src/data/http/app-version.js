import { create } from 'zustand';
import manifest from '../../../package.json';

export const APP_VERSION = manifest.version;

const useNeeded = create(() => /** @type {string | null} */ (null));

/** @param {unknown} header an answer's X-App-Update, which only an app that is too old gets */
export const noteNeededVersion = (header) =>
  useNeeded.setState(typeof header === 'string' ? header : null, true);

/** The version that the server asks this app to update to, if any. */
export const useNeededVersion = () => useNeeded();
