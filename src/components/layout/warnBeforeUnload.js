/**
 * Only a browser can ask before it is closed or reloaded.
 * @returns {(() => void) | undefined} Stops the warning.
 */
export const warnBeforeUnload = () => undefined;
