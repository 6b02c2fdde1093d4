import assert from 'node:assert/strict';
import { readPdf } from './pdf.js';
import { fileForm, picture } from './uploads.js';

/** Fetches a document that must exist, and reads it back. */
export async function documentAt(client, path) {
  const { status, body, headers } = await client.get(path);
  assert.equal(status, 200, body.message);
  assert.equal(headers.get('content-type'), 'application/pdf');
  const name = decodeURIComponent(headers.get('content-disposition').split("''")[1]);
  return { ...(await readPdf(body)), name };
}

/** Asserts that the text holds these passages, in this order. */
export function assertReads(text, ...passages) {
  let from = 0;
  for (const passage of passages) {
    const at = text.indexOf(passage, from);
    assert.ok(at >= 0, `“${passage}” is missing, or out of place, in: ${text}`);
    from = at + passage.length;
  }
}

/** Adds photos to a visit. Each has a colour of its own, since a PDF holds equal pictures once. */
export async function addPhotos(client, visit, count, red = 0) {
  for (let index = 0; index < count; index += 1) {
    const photo = await picture({ r: red, g: 12 * index, b: 90 })
      .jpeg()
      .toBuffer();
    await client.ok.post(`/tasks/${visit.taskId}/photos?visitKey=${visit.id}`, fileForm(photo));
  }
}

/** The audit log's entries about documents, as this person reads them, oldest first. */
export const auditedDocuments = async (client) =>
  (await client.ok.get('/audit?topic=documents')).items
    .map(({ action, user, details, note }) => ({ action, by: user.id, ...details, note }))
    .reverse();
