import { isIPv4 } from 'node:net';

/**
 * Whether a host can be reached from this machine alone.
 * @param {string} host As in HOST, or as a URL's `hostname`.
 */
export const isLoopback = (host) =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
