/** @import { Actor } from '../permissions.js' */
/** @import { Attachment } from './attachment-schemas.js' */
import { can } from '../permissions.js';

/**
 * A file put on the wrong case can be taken off again. A visit's photos are evidence and stay.
 * @type {(actor: Actor, attachment: { visitId: string | null }) => boolean}
 */
export const canDeleteAttachment = (actor, { visitId }) =>
  visitId === null && can(actor, 'case.create');

/** How much of her open tasks' files a person's device keeps. */
export const KEPT = Object.freeze({ bytes: 200 * 1024 * 1024, files: 2000 });

/** More than a thumbnail takes. Its real size is not known before it is fetched. */
const THUMBNAIL_BYTES = 64 * 1024;

/**
 * A document is kept whole, and a visit's photo as a small copy.
 * @param {Pick<Attachment, 'visitId'>} file
 */
export const keptSizeOf = ({ visitId }) => (visitId === null ? 'file' : 'thumbnail');

/**
 * Those that fit, taken in order.
 * @type {(files: Attachment[], budgetBytes: number) => Attachment[]}
 */
export function filesToKeep(files, budgetBytes) {
  let room = budgetBytes;
  return files.filter((file) => {
    const bytes = keptSizeOf(file) === 'file' ? file.size : THUMBNAIL_BYTES;
    if (bytes > room) return false;
    room -= bytes;
    return true;
  });
}
