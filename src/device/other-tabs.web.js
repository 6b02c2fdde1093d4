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
