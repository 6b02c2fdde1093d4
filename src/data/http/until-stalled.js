/** @import { AxiosAdapter, AxiosProgressEvent } from 'axios' */
import axios, { AxiosError } from 'axios';

/**
 * The platform's transport, for which `timeout` is the longest time that no byte may move. Left to
 * the platform, it would limit the whole call on Android and in a browser, however well it moves.
 * @type {AxiosAdapter}
 */
export async function untilStalled(config) {
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  let timer = setTimeout(abort, config.timeout);
  let isOver = false;

  /** @param {(event: AxiosProgressEvent) => void} [listener] */
  const watch = (listener) => (/** @type {AxiosProgressEvent} */ event) => {
    // axios spaces its reports out, so the last can come after the answer.
    if (isOver) return;
    clearTimeout(timer);
    timer = setTimeout(abort, config.timeout);
    listener?.(event);
  };

  config.signal?.addEventListener?.('abort', abort);
  try {
    return await axios.getAdapter(axios.defaults.adapter)({
      ...config,
      timeout: 0,
      signal: transfer.signal,
      onDownloadProgress: watch(config.onDownloadProgress),
      onUploadProgress: config.data ? watch(config.onUploadProgress) : undefined,
    });
  } catch (error) {
    const hasStalled = transfer.signal.aborted && !config.signal?.aborted;
    throw hasStalled ? new AxiosError('The transfer stalled.', AxiosError.ETIMEDOUT) : error;
  } finally {
    isOver = true;
    clearTimeout(timer);
    config.signal?.removeEventListener?.('abort', abort);
  }
}
