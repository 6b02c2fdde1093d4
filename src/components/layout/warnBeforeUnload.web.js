export function warnBeforeUnload() {
  /** @param {BeforeUnloadEvent} event */
  const warn = (event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
