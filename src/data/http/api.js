/** @import { LocalFile } from '../../device/local-file' */
/** @import { Request } from './http.js' */
import { credentialHeaders } from './http.js';
import { lostAnswersOf } from './lost-answers';
import { currentWorkspace } from '../session/session-store';
import { uploadFile } from './upload';

/** @typedef {Pick<Request, 'params' | 'signal' | 'timeout' | 'key'>} Options */

/** @param {Request} request A form's save comes with its `key`. */
async function send({ key, ...request }) {
  const workspace = currentWorkspace();
  return key ? lostAnswersOf(workspace).send({ ...request, key }) : workspace.http(request);
}

/** @param {string} method */
function withBody(method) {
  /**
   * @param {string} url
   * @param {unknown} [data]
   * @param {Options} [options]
   */
  return (url, data = {}, options = {}) => send({ ...options, method, url, data });
}

/** Calls under /api as the signed-in person. Each gives the answer's body or throws an ApiFailure. */
export const api = {
  /**
   * @param {string} url
   * @param {Options} [options]
   */
  get: (url, options) => send({ ...options, url }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  /**
   * @param {string} url
   * @param {Options} [options]
   */
  delete: (url, options) => send({ ...options, method: 'delete', url }),
  /**
   * @param {string} url
   * @param {LocalFile} file
   * @param {Parameters<typeof uploadFile>[3]} [options]
   */
  upload: async (url, file, options) => uploadFile(currentWorkspace().http, url, file, options),
};

/** For requests that the platform makes itself, such as images and downloads. */
export function authHeaders() {
  return credentialHeaders(currentWorkspace().credentials);
}
