/** @import { PickedFile } from '../device/pick-documents' */
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { LIMITS } from '../../domain/limits.js';
import { ATTACHMENT_QUERIES } from './attachments';
import { ApiFailure } from './failure';
import { onSignOut } from './session';
import { currentWorkspace } from './session-store';
import { uploadFile } from './upload';

/**
 * @typedef {object} Upload
 * @property {string} key Its Idempotency-Key, so that trying again cannot attach it twice.
 * @property {string} caseId
 * @property {PickedFile} file
 * @property {number} progress From 0 to 1.
 * @property {unknown} [error]
 * @property {() => unknown} [release] Called once the local file is no longer needed.
 */

// Outside React, so that uploads go on when their screen is left.
const useUploads = create(() => ({ uploads: /** @type {Upload[]} */ ([]) }));
const oneAtATime = new Mutex();

/** @param {(uploads: Upload[]) => Upload[]} change */
const setUploads = (change) => useUploads.setState(({ uploads }) => ({ uploads: change(uploads) }));

/** @type {(key: string, changes: Partial<Upload>) => void} */
const update = (key, changes) =>
  setUploads((all) =>
    all.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
  );

/** @param {Upload} upload */
export function dismissUpload({ key, release }) {
  setUploads((all) => all.filter((upload) => upload.key !== key));
  release?.();
}

onSignOut(() => useUploads.getState().uploads.forEach(dismissUpload));

/** @param {Upload} upload */
export async function sendUpload(upload) {
  const { key, caseId, file } = upload;
  const workspace = currentWorkspace();
  update(key, { error: undefined, progress: 0 });
  try {
    if ((file.size ?? 0) > LIMITS.attachmentBytes) {
      throw new ApiFailure('refused', { code: 'file_too_large' });
    }
    await oneAtATime.runExclusive(() =>
      uploadFile(workspace.http, `/cases/${caseId}/attachments`, file, {
        key,
        onProgress: (progress) => update(key, { progress }),
      }),
    );
    await workspace.invalidate(ATTACHMENT_QUERIES);
    dismissUpload(upload);
  } catch (error) {
    update(key, { error });
  }
}

/**
 * @param {string} caseId
 * @param {PickedFile} file
 * @param {Upload['release']} [release]
 */
export function startUpload(caseId, file, release) {
  const upload = { key: randomUUID(), caseId, file, progress: 0, release };
  setUploads((all) => [...all, upload]);
  sendUpload(upload);
}

/** @param {string} caseId */
export const useCaseUploads = (caseId) =>
  useUploads().uploads.filter((upload) => upload.caseId === caseId);
