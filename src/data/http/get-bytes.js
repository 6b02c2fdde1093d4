/** @import { Http, Request } from './http.js' */
import { parseRow } from '../storage.js';

/**
 * Fetches a file into memory. A refusal comes as bytes too, and keeps its reason.
 * @type {(http: Http, request: Request) => Promise<Uint8Array<ArrayBuffer>>}
 */
export async function getBytes(http, request) {
  /** @type {ArrayBuffer} */
  const file = await http({
    ...request,
    responseType: 'arraybuffer',
    transformResponse: (data, _headers, status = 0) =>
      status < 300 ? data : parseRow(new TextDecoder().decode(data)),
  });
  return new Uint8Array(file);
}
