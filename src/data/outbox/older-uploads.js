/** @import { Owner, Storage } from '../storage.js' */
/** @import { Entry } from './outbox-entry.js' */
import { parseRow, prefixOf, removeRows, rowsUnder, saveWork } from '../storage.js';
import { FORMAT } from './outbox-entry.js';

/**
 * Release 1.1.0 kept a case's unsent files among the drafts, with no time or reference. They move
 * to the outbox under the key that they were first tried with, so none is attached twice.
 * @param {Storage} storage
 * @param {Owner} owner
 */
export async function moveOlderUploads(storage, owner) {
  const rows = await rowsUnder(storage, `${prefixOf('draft', owner)}case-uploads/`);
  for (const [row, text] of rows) {
    const upload = parseRow(text);
    if (!upload) continue;
    const { id, name, mimeType, caseId } = upload;
    /** @type {Entry} */
    const entry = {
      kind: 'case_file',
      key: id,
      photo: { id, name, mimeType },
      body: { caseId, capturedAt: new Date().toISOString(), clockOffsetMs: 0 },
      format: FORMAT,
      position: 0,
    };
    await saveWork(storage, [[prefixOf('outbox', owner) + id, JSON.stringify(entry)]]);
    await removeRows(storage, [row]);
  }
}
