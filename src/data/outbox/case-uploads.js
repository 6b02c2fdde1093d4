/** @import { KeptPhoto } from './outbox-entry.js' */
/** @import { Workspace } from '../session/workspace' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore, useStore } from 'zustand';
import { photoFileUri } from '../../device/photo-files';
import { ATTACHMENT_QUERIES } from '../queries/attachments';
import { parseRow, prefixOf, removeRows, rowsUnder, saveWork } from '../storage.js';
import { ApiFailure } from '../http/failure';
import { discardPhoto } from './photos';
import { uploadFile } from '../http/upload';
import { useWorkspace } from '../session/WorkspaceProvider';

/**
 * The kept file's id is also its Idempotency-Key, so trying again cannot attach it twice.
 * @typedef {KeptPhoto & { caseId: string, progress?: number, error?: unknown }} Upload
 */

/**
 * Files on their way to a case. They go on when their screen is left, and stay on the device,
 * like a draft, until they have arrived or are removed.
 * @param {Workspace} workspace
 */
function createUploads(workspace) {
  const prefix = `${prefixOf('draft', workspace.owner)}case-uploads/`;
  const store = createStore(() => /** @type {Record<string, Upload>} */ ({}));
  const oneAtATime = new Mutex();
  /** @param {Upload} upload */
  const show = (upload) => store.setState({ [upload.id]: upload });
  /** @param {Upload} upload */
  const isSending = ({ id }) => store.getState()[id]?.progress !== undefined;

  // These wait for a tap: sent by themselves after a change of role, they would sign their author out.
  const restored = rowsUnder(AsyncStorage, prefix).then(
    (rows) => {
      const error = new ApiFailure('offline', { code: 'upload_interrupted' });
      for (const upload of rows.map(([, text]) => parseRow(text))) {
        if (upload) show({ ...upload, error });
      }
    },
    () => {},
  );

  /** @param {Upload} upload */
  async function remove(upload) {
    store.setState(({ [upload.id]: removed, ...others }) => others, true);
    await removeRows(AsyncStorage, [prefix + upload.id]);
    await discardPhoto(upload);
  }

  /** @param {Upload} upload */
  async function transfer(upload) {
    const uri = await photoFileUri(upload.id);
    if (!uri) throw new ApiFailure('refused', { code: 'pick_failed' });
    await uploadFile(
      workspace.http,
      `/cases/${upload.caseId}/attachments`,
      { ...upload, uri },
      {
        key: upload.id,
        // axios spaces its reports out, so the last can come after the upload has ended.
        onProgress: (progress) => isSending(upload) && show({ ...upload, progress }),
      },
    );
  }

  /** @param {Upload} upload */
  async function send({ error: earlierError, ...upload }) {
    show({ ...upload, progress: 0 });
    try {
      await oneAtATime.runExclusive(() => transfer(upload));
      await workspace.invalidate(ATTACHMENT_QUERIES);
      await remove(upload);
    } catch (error) {
      show({ ...upload, error });
    }
  }

  /**
   * Resolves once the files are recorded, before they are sent.
   * @type {(caseId: string, files: KeptPhoto[]) => Promise<void>}
   */
  async function start(caseId, files) {
    await restored;
    const uploads = files.map((file) => ({ ...file, caseId }));
    // A full device is no reason not to send them.
    await saveWork(
      AsyncStorage,
      uploads.map((upload) => [prefix + upload.id, JSON.stringify(upload)]),
    ).catch(() => {});
    uploads.forEach(send);
  }

  return { store, start, send, remove };
}

/** @type {WeakMap<Workspace, ReturnType<typeof createUploads>>} */
const byWorkspace = new WeakMap();

/** @param {Workspace} workspace */
function uploadsOf(workspace) {
  const uploads = byWorkspace.get(workspace) ?? createUploads(workspace);
  byWorkspace.set(workspace, uploads);
  return uploads;
}

export const useUploader = () => uploadsOf(useWorkspace());

/** @param {string} caseId */
export const useCaseUploads = (caseId) =>
  Object.values(useStore(useUploader().store)).filter((upload) => upload.caseId === caseId);
