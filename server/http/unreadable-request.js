import { STATUS_CODES } from 'node:http';

/** @type {Record<string, [status: number, code: string, message: string] | undefined>} */
const ANSWERS = {
  HPE_HEADER_OVERFLOW: [431, 'too_large', 'The address or the headers are too long.'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'bad_request', 'The request took too long to arrive.'],
};

/**
 * Answers what never became a request, in the shape of every other error.
 * @type {(error: { code: string }, socket: import('node:net').Socket) => void}
 */
export function refuseUnreadable(error, socket) {
  const [status, code, message] = ANSWERS[error.code] ?? [400, 'bad_request', 'This is not HTTP.'];
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
