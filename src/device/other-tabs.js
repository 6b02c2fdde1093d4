import { Mutex } from 'async-mutex';

const mutex = new Mutex();

/** @type {<T>(work: () => Promise<T>) => Promise<T>} */
export const exclusively = (work) => mutex.runExclusive(work);

/**
 * A phone runs one copy of the app, so nothing else writes to its storage.
 * @type {(listener: (key: string) => void) => () => void}
 */
export const onOtherTabWrite = () => () => {};
