// Browsers have no keychain. The content policy keeps foreign scripts away from localStorage.
const KEY = 'session-token';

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

// In memory only: the next person at this browser could read a stored one and use it.
let endedTokens = /** @type {string[]} */ ([]);

export const readEndedTokens = async () => endedTokens;

/** @param {string[]} tokens */
export async function saveEndedTokens(tokens) {
  endedTokens = tokens;
}
