/**
 * Every way in which a call or a save can fail. `offline` also covers a server too slow to wait for.
 * @typedef {'offline' | 'server' | 'throttled' | 'unauthorized' | 'forbidden' | 'not_found'
 *   | 'conflict' | 'refused' | 'storage_full'} FailureKind
 * @typedef {{code: string, message: string, params?: Record<string, string | undefined>}} Refusal
 */

export class ApiFailure extends Error {
  /**
   * @param {FailureKind} kind
   * @param {Partial<Refusal> & {field?: string, lostKey?: string}} [details] the server's error
   *   body, and the key of a save whose answer was lost
   */
  constructor(kind, details = {}) {
    super(details.message ?? details.code ?? kind);
    this.name = 'ApiFailure';
    this.kind = kind;
    this.code = details.code ?? kind;
    this.field = details.field;
    this.params = details.params;
    /** @type {Record<string, unknown>} */
    this.details = details;
  }
}

/**
 * @param {unknown} error
 * @param {...FailureKind} kinds
 * @returns {error is ApiFailure}
 */
export function isFailure(error, ...kinds) {
  return error instanceof ApiFailure && kinds.includes(error.kind);
}

/** @param {unknown} error */
export function isOffline(error) {
  return isFailure(error, 'offline');
}

/**
 * The server looked at the request and said no, so sending it again would change nothing.
 * @param {unknown} error
 * @returns {error is ApiFailure}
 */
export function isRefusal(error) {
  return isFailure(error, 'not_found', 'conflict', 'refused');
}

/**
 * Nothing tells whether the server did what was asked.
 * @param {unknown} error
 * @returns {error is ApiFailure}
 */
export function isUnanswered(error) {
  return isFailure(error, 'offline', 'server');
}
