/** Sends one part of an upload to the server at `url`, as this client's person. */
export async function sendPart(url, { token }, uploadId, offset, bytes) {
  const response = await fetch(`${url}/api/uploads/${uploadId}?offset=${offset}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
    body: bytes,
  });
  return { status: response.status, body: await response.json() };
}
