/** @import { PhotoEntry } from './outbox-entry.js' */
/** @import { Workspace } from '../session/workspace' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { photoFileUri, removePhotoFile } from '../../device/photo-files';
import { connect } from '../http/connection';
import { createOfflineWork } from '../offline-work.js';
import { isWaiting } from './outbox-entry.js';
import { retrying } from '../http/retrying.js';
import { sendPhotos } from './send-photos.js';
import { ApiFailure } from '../http/failure';
import { uploadFile } from '../http/upload';

/** @param {Pick<Workspace, 'outbox' | 'http' | 'isOpen'>} work */
function sendPhotosOf({ outbox, http, isOpen }) {
  /** @param {PhotoEntry} entry */
  async function upload({ task, photo, body, key }) {
    const uri = await photoFileUri(photo.id);
    if (!uri) throw new ApiFailure('refused', { code: 'photo_missing' });
    const params = { visitKey: body.visitKey };
    await uploadFile(http, `/tasks/${task.id}/photos`, { ...photo, uri }, { key, params });
  }
  return sendPhotos({ outbox, isOpen, upload, removeFile: removePhotoFile });
}

/**
 * Work left in the person's other councils must not wait for them to switch back.
 * @param {Workspace} workspace
 */
async function sendForOtherCouncils({ store, owner, credentials, clock }) {
  const { user, author } = store.getState();
  for (const { council } of user.memberships) {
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
    await sendPhotosOf(work);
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
        const anySettled = before.some(({ key }) => !left.has(key));
        if (anySettled) workspace.invalidate([['tasks'], ['cases'], ['attachments']]);
      }
    });

  const photos = lane(() => sendPhotosOf(workspace));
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
