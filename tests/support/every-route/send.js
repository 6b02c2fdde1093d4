import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import { openSocket } from '../live-client.js';
import { textOfDocument } from './document-calls.js';
import { TODAY } from './scene.js';

const BOUNDARY = 'every-route-boundary';

export function multipart(file, disposition = 'name="file"; filename="upload"') {
  const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return Buffer.concat([Buffer.from(head), file, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);
}

/** What goes on the wire. A request's own `search`, `payload` and `headers` win over the rest. */
function encode({ method, url }, request, { token, councilId }) {
  const { params, query, body, file } = request;
  const path = url.replace(/:(\w+)/g, (_, name) => params[name]);
  const headers = {
    authorization: token && `Bearer ${token}`,
    'x-council-id': councilId,
    'x-device-time': TODAY,
    'idempotency-key': randomUUID(),
    'content-type': file ? `multipart/form-data; boundary=${BOUNDARY}` : body && 'application/json',
    ...request.headers,
  };
  return {
    method,
    url: `${path}?${request.search ?? stringify(query)}`,
    headers: Object.fromEntries(Object.entries(headers).filter(([, value]) => value !== undefined)),
    payload: request.payload ?? (file ? multipart(file) : JSON.stringify(body)),
  };
}

/** A socket's refusal is its close code, which stands for an HTTP status. */
async function greet(office, request, { token = '', councilId }) {
  const greeting = request.payload ?? JSON.stringify({ ...request.body, token, councilId });
  // A longer message never reaches the route: the socket's library hangs up.
  const client = await openSocket(office.url, String(greeting).slice(0, 1000));
  client.socket.once('message', client.close);
  const [code, reason] = await client.closed;
  if (client.messages.length > 0) return { status: 200, text: JSON.stringify(client.messages) };
  return { status: code - 4000, text: reason, json: () => ({ code: reason, message: reason }) };
}

/** Makes a call as one of the office's people, or as nobody. `text` is the headers and the body. */
export async function send(office, call, request, { person, council } = {}) {
  const client = person ? office.as(person, council) : {};
  if (call.route === 'GET /live') return greet(office, request, client);
  const answer = await office.app.inject(encode(call, request, client));
  const status = answer.statusCode;
  if (call.route === 'POST /auth/sign-out' && status === 200) await office.signIn(person);
  const { headers, json } = answer;
  const isPdf = call.isDocument && status === 200;
  const body = isPdf ? await textOfDocument(answer.rawPayload) : answer.body;
  return { status, body, json, text: JSON.stringify(headers) + body };
}
