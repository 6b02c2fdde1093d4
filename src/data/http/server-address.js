import { serverOrigin } from '../../device/server-origin';

/** @param {string} path a path on the office's server, such as a council's `logoUrl` */
export function serverUrl(path) {
  return `${serverOrigin()}${path}`;
}
