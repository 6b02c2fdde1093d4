/** @import { Leaver } from '../data/session/leavers.js' */
// Browsers have no keychain. The content policy keeps foreign scripts away from localStorage.
const KEY = 'session-token';
const LEAVERS_KEY = 'leavers';

export async function readToken() {
  return window.localStorage.getItem(KEY);
}

/** @param {string} token */
export async function saveToken(token) {
  window.localStorage.setItem(KEY, token);
}

export async function eraseToken() {
  window.localStorage.removeItem(KEY);
}

/** @returns {Promise<Leaver[]>} the sign-ins that can only hand in their work, and have yet to */
export async function readLeavers() {
  return JSON.parse(window.localStorage.getItem(LEAVERS_KEY) ?? '[]');
}

/** @param {Leaver[]} leavers */
export async function saveLeavers(leavers) {
  if (leavers.length === 0) window.localStorage.removeItem(LEAVERS_KEY);
  else window.localStorage.setItem(LEAVERS_KEY, JSON.stringify(leavers));
}

// In memory only: the next person at this browser could read a stored one and use it.
let endedTokens = /** @type {string[]} */ ([]);

export const readEndedTokens = async () => endedTokens;

/** @param {string[]} tokens */
export async function saveEndedTokens(tokens) {
  endedTokens = tokens;
}
