import assert from 'node:assert/strict';

/**
 * Calls the API over HTTP. Each call answers `{status, body, headers}`; the same calls under `ok`
 * insist on success and answer the body. Options are `{key, headers}`.
 */
export function apiClient(url, { token, councilId } = {}) {
  async function call(method, path, body, { key, headers } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(councilId && { 'x-council-id': councilId }),
        ...(key && { 'idempotency-key': key }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answeredJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function succeed(...request) {
    const { status, body } = await call(...request);
    assert.equal(status, 200, `${request[0]} ${request[1]}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const verbs = (send) => ({
    get: (path, options) => send('GET', path, undefined, options),
    post: (path, body, options) => send('POST', path, body, options),
    put: (path, body, options) => send('PUT', path, body, options),
    patch: (path, body, options) => send('PATCH', path, body, options),
    delete: (path, options) => send('DELETE', path, undefined, options),
  });
  return { ...verbs(call), ok: verbs(succeed), call, token, councilId };
}

/** Asserts an answer's status and error code. */
export function assertRefused(answer, status, code) {
  assert.deepEqual([answer.status, answer.body.code], [status, code], answer.body.message);
}

/** All the items of a list, read page by page. */
export async function readEveryPage(client, path, params = {}) {
  const items = [];
  let cursor;
  do {
    const query = new URLSearchParams({ ...params, ...(cursor && { cursor }) });
    const page = await client.ok.get(`${path}?${query}`);
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
