import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../http/refusal.js';

export const fileTooLarge = () =>
  refuse('file_too_large', 'file', `A file can be at most ${LIMITS.attachmentBytes / 2 ** 20} MB.`);

export const ATTACHMENT_LIMIT = { maxBytes: LIMITS.attachmentBytes, tooLarge: fileTooLarge };

/** @param {string} wanted */
export const typeRefused = (wanted) => refuse('file_type_refused', 'file', `Send ${wanted}.`);

export const imageUnreadable = () =>
  refuse('image_unreadable', 'file', 'The picture is damaged, or has too many pixels.');

export const caseFull = () =>
  refuse(
    'attachments_full',
    'file',
    `A case holds at most ${LIMITS.attachmentsPerCase} documents.`,
  );

export const visitFull = () =>
  refuse('visit_photos_full', 'file', `A visit holds at most ${LIMITS.photosPerVisit} photos.`);

export const visitUnknown = () =>
  refuse('visit_unknown', 'visitKey', 'You recorded no such visit on this task.');

export const isEvidence = () =>
  refuse('attachment_is_evidence', undefined, 'The photos of a visit cannot be deleted.');
