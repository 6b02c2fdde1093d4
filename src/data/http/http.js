/** @import { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios' */
/** @import { FailureKind } from './failure.js' */
import axios from 'axios';
import { LATEST_EVENTS_ONLY } from '../../../domain/tasks/timeline.js';
import { ApiFailure } from './failure.js';
import { untilStalled } from './until-stalled.js';

// How long a call may go without a byte moving.
const READ_TIMEOUT_MS = 8_000;
const WRITE_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** @type {Record<number, FailureKind>} */
const KIND_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  408: 'offline',
  409: 'conflict',
  429: 'throttled',
};

/**
 * @typedef {{token?: string, councilId?: string}} Credentials
 * @typedef {AxiosRequestConfig & {key?: string}} Request `key` is the write's Idempotency-Key
 * @typedef {ReturnType<typeof createHttp>} Http
 */

/** @param {Credentials} credentials */
export function credentialHeaders({ token, councilId }) {
  /** @type {Record<string, string>} */
  const headers = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (councilId) headers['X-Council-Id'] = councilId;
  return headers;
}

/** @param {AxiosResponse} response */
function failureOf({ status, data, headers }) {
  if (status < 300) {
    // A hotel's sign-in page answers 200 to everything; taking that for a receipt would lose work.
    const isWebPage = String(headers['content-type']).includes('text/html');
    return isWebPage ? new ApiFailure('offline') : null;
  }
  // Only our server's errors carry a code. Anything else came from a proxy on the way.
  if (typeof data?.code !== 'string') {
    if (status === 413) return new ApiFailure('refused', { code: 'too_large' });
    return new ApiFailure(status < 500 || GATEWAY_STATUSES.includes(status) ? 'offline' : 'server');
  }
  return new ApiFailure(status >= 500 ? 'server' : (KIND_BY_STATUS[status] ?? 'refused'), data);
}

/**
 * A client tied to one sign-in and council for good, so that nothing started under one person
 * can go out under the next. It resolves to the answer's body or throws an ApiFailure.
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {Credentials} options.credentials
 * @param {string} [options.appVersion]
 * @param {() => number} options.now
 * @param {() => string} options.newKey
 * @param {(headers: AxiosResponse['headers'], sentAt: number) => void} [options.onAnswer] any answer of our server
 * @param {(failure: ApiFailure, request: Request) => void} [options.onFailure]
 * @param {AxiosAdapter} [options.adapter] the transport, when it is not the platform's own
 */
export function createHttp(options) {
  const { baseUrl, credentials, appVersion, now, newKey, onAnswer, onFailure, adapter } = options;
  const client = axios.create({
    baseURL: baseUrl,
    adapter: adapter ?? untilStalled,
    headers: { Prefer: LATEST_EVENTS_ONLY, 'X-App-Version': appVersion },
    allowAbsoluteUrls: false,
    proxy: false,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });

  client.interceptors.request.use((config) => {
    config.headers.set(credentialHeaders(credentials));
    config.headers.set('X-Device-Time', new Date(now()).toISOString());
    return config;
  });

  /** @param {Request} request */
  async function exchange({ key, ...config }) {
    const isWrite = (config.method ?? 'get') !== 'get';
    try {
      const response = await client.request({
        ...config,
        timeout: config.timeout ?? (isWrite ? WRITE_TIMEOUT_MS : READ_TIMEOUT_MS),
        headers: { ...config.headers, ...(isWrite && { 'Idempotency-Key': key ?? newKey() }) },
      });
      return { response, failure: failureOf(response) };
    } catch (error) {
      if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
      return { response: null, failure: new ApiFailure('offline') };
    }
  }

  /** @param {Request} request */
  return async function http(request) {
    const sentAt = now();
    const { response, failure } = await exchange(request);
    if (response && failure?.kind !== 'offline') onAnswer?.(response.headers, sentAt);
    if (!failure) return response?.data;
    onFailure?.(failure, request);
    throw failure;
  };
}
