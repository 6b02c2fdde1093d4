/**
 * A phone runs one copy of the app, so nothing else writes to its storage.
 * @type {(listener: (key: string) => void) => () => void}
 */
export const onOtherTabWrite = () => () => {};
