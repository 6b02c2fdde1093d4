/**
 * Notes each timer that is set until `stop`, as `[callback, delay]`. With a jest spy instead, Testing
 * Library would take the timers for fake ones, and give up its waits at once.
 */
export function watchTimers() {
  const { setTimeout } = globalThis;
  const set = [];
  globalThis.setTimeout = (...timer) => {
    set.push(timer);
    return setTimeout(...timer);
  };
  return { set, stop: () => Object.assign(globalThis, { setTimeout }) };
}
