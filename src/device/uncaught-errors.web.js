/** @type {typeof import('./uncaught-errors.js').onUncaughtError} */
export function onUncaughtError(listener) {
  window.addEventListener('error', ({ error }) => error && listener(error));
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}
