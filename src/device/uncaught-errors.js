/** @typedef {{enablePromiseRejectionTracker?: (options: {allRejections: boolean, onUnhandled: (id: number, error: unknown) => void}) => void}} Hermes */

/**
 * Hears what no code caught. React Native still does with it what it would have done.
 * @param {(error: unknown) => void} listener
 */
export function onUncaughtError(listener) {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usual(error, isFatal);
  });
  // React Native tracks rejected promises in development alone, and there is only one tracker.
  if (__DEV__) return;
  const { HermesInternal } = /** @type {{HermesInternal?: Hermes}} */ (globalThis);
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => listener(error),
  });
}
