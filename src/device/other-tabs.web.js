/**
 * Runs in one tab at a time. A page on plain http has no locks.
 * @type {<T>(work: () => Promise<T>) => Promise<T>}
 */
export const exclusively = async (work) =>
  navigator.locks ? navigator.locks.request('storage', work) : work();

/**
 * @param {(key: string) => void} listener gets the storage key that another tab wrote or removed
 * @returns {() => void} stops listening
 */
export function onOtherTabWrite(listener) {
  /** @param {StorageEvent} event */
  const relay = (event) => listener(event.key ?? '');
  window.addEventListener('storage', relay);
  return () => window.removeEventListener('storage', relay);
}
