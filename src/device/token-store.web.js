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
