/** Stated limits. Each sits well above real use, so that only a mistake or an abuse meets it. */
export const LIMITS = Object.freeze({
  bodyBytes: 256 * 1024,
  name: 200,
  address: 500,
  note: 5000,
  instructions: 1000,
  search: 200,
  pageSize: 200,
  defaultPageSize: 50,
  counted: 10_000,
  bulk: 1000,
  copiedItems: 500,
  attachmentBytes: 10 * 1024 * 1024,
  attachmentsPerCase: 20,
  photosPerVisit: 20,
  importRows: 20_000,
  importBytes: 20 * 1024 * 1024,
  exportDays: 366,
});

export const MIN_NOTE_LENGTH = 5;

/** @param {string | null | undefined} note */
export const isLongEnough = (note) => [...(note ?? '').trim()].length >= MIN_NOTE_LENGTH;

export const REFERENCE_LENGTH = Object.freeze({ min: 3, max: 30 });
/** Characters in the fingerprint by which the server knows that a phone holds a task or case. */
export const DIGEST_LENGTH = 8;
