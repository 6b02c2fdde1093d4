export const VERSION = /^\d{1,4}\.\d{1,4}\.\d{1,4}$/;

/** Raised by a release that older apps would misread. An office can ask for a later one. */
export const OLDEST_APP = '1.1.0';

/** Up to this release, the app stated no version. */
export const LAST_SILENT_APP = '1.1.0';

/** @param {string} version */
const asNumber = (version) =>
  version.split('.').reduce((sum, part) => sum * 10_000 + Number(part), 0);

/** @type {(version: string, than: string) => boolean} */
export const isOlder = (version, than) => asNumber(version) < asNumber(than);
