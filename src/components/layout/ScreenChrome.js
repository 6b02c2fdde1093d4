/** @import { ReactNode } from 'react' */
import { createContext } from 'react';

/**
 * What the navigator adds around a screen.
 * @typedef {object} Chrome
 * @property {() => void} [onBack]
 * @property {ReactNode} [actions] Follow the screen's own actions in the masthead.
 * @property {ReactNode} [banner]
 * @property {boolean} [aboveTabs] The tab bar already keeps clear of the home bar.
 */

export const ScreenChrome = createContext(/** @type {Chrome} */ ({}));
