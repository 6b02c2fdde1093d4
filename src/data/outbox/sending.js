/** @import { Actor } from '../../../domain/permissions.js' */
/** @import { FileEntry } from './outbox-entry.js' */
/** @import { Workspace } from '../session/workspace' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { photoFileUri, removePhotoFile } from '../../device/photo-files';
import { connect } from '../http/connection';
import { createOfflineWork } from '../offline-work.js';
import { attachmentsKey } from '../queries/attachments';
import { casesKey } from '../queries/cases';
import { tasksKey } from '../queries/tasks';
import { kindOf, requestOf } from './kinds.js';
import { isWaiting } from './outbox-entry.js';
import { retrying } from '../http/retrying.js';
import { sendPhotos } from './send-photos.js';
import { ApiFailure } from '../http/failure';
import { uploadFile } from '../http/upload';

const QUERY_KEYS = { tasks: tasksKey, cases: casesKey, attachments: attachmentsKey };

/**
 * @param {Pick<Workspace, 'outbox' | 'http' | 'isOpen'>} work
 * @param {Pick<Actor, 'permissions'>} rights
 * @param {() => Promise<unknown>} [onArrival] awaited before the file leaves the outbox
 */
function sendPhotosOf({ outbox, http, isOpen }, { permissions }, onArrival) {
  /** @param {FileEntry} entry */
  async function upload(entry) {
    const { needs } = kindOf(entry);
    if (needs && !permissions.includes(needs)) {
      throw new ApiFailure('refused', { code: 'not_allowed' });
    }
    const uri = await photoFileUri(entry.photo.id);
    if (!uri) throw new ApiFailure('refused', { code: 'photo_missing' });
    const { url = '', ...options } = requestOf(entry);
    /** @param {number} progress */
    const onProgress = (progress) => outbox.upload.setState({ progress });
    outbox.upload.setState({ key: entry.key, progress: 0 });
    try {
      await uploadFile(http, url, { ...entry.photo, uri }, { ...options, onProgress });
      await onArrival?.();
    } finally {
      outbox.upload.setState({ key: '' });
    }
  }
  return sendPhotos({ outbox, isOpen, upload, removeFile: removePhotoFile });
}

/**
 * Work left in the person's other councils must not wait for them to switch back.
 * @param {Workspace} workspace
 */
async function sendForOtherCouncils({ store, owner, credentials, clock }) {
  const { user, author } = store.getState();
  for (const { council, permissions } of user.memberships) {
    if (council.id === owner.councilId) continue;
    const work = createOfflineWork({
      storage: AsyncStorage,
      http: connect({ ...credentials, councilId: council.id }),
      clock,
      owner: { ...owner, councilId: council.id },
      author: () => author,
      newKey: randomUUID,
    });
    // That council's offline copy is fetched when it is opened; here it must stay as it is.
    await Promise.all([work.caches.tasks.close(), work.outbox.load()]);
    await work.sendRecords();
    await sendPhotosOf(work, { permissions });
  }
}

/**
 * Records and photos go in separate lanes, so that no upload ever holds up a record.
 * @param {Workspace} workspace
 */
export function startSending(workspace) {
  const { outbox, store } = workspace;
  const waiting = () => outbox.entries().filter(isWaiting);
  let busyLanes = 0;

  /** @param {() => Promise<void>} send */
  const lane = (send) =>
    retrying(async () => {
      await workspace.loaded.catch(workspace.load);
      const before = waiting();
      if (before.length === 0) return;
      store.setState({ isSending: ++busyLanes > 0 });
      try {
        await send();
      } finally {
        store.setState({ isSending: --busyLanes > 0 });
        const left = new Set(waiting().map(({ key }) => key));
        const settled = before.filter(({ key }) => !left.has(key));
        const outdated = new Set(settled.flatMap((entry) => kindOf(entry).refreshes));
        workspace.invalidate([...outdated].map((resource) => QUERY_KEYS[resource]));
      }
    });

  const photos = lane(() =>
    sendPhotosOf(workspace, store.getState().author, () => workspace.invalidate([attachmentsKey])),
  );
  const records = lane(async () => {
    await workspace.sendRecords();
    photos.run();
  });
  const otherCouncils = retrying(() => sendForOtherCouncils(workspace));

  const unsubscribe = outbox.store.subscribe(({ entries }, before) => {
    const known = new Set(before.entries.map(({ key }) => key));
    // The screen shows the tap first.
    if (entries.some(({ key }) => !known.has(key))) setTimeout(records.run);
  });

  function run() {
    records.run();
    otherCouncils.run();
  }

  function stop() {
    unsubscribe();
    [records, photos, otherCouncils].forEach((each) => each.stop());
  }

  run();
  return { run, stop };
}
