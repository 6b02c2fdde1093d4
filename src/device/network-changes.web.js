/**
 * @param {() => void} listener
 * @returns {() => void} stops listening
 */
export function onNetworkChange(listener) {
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
  return () => {
    window.removeEventListener('online', listener);
    window.removeEventListener('offline', listener);
  };
}
