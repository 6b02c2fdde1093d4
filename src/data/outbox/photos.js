/** @import { KeptPhoto } from './outbox-entry.js' */
import { useQueries } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { photoFileUri, removePhotoFile, savePhotoFile } from '../../device/photo-files';
import { reportAs, reportError } from '../../device/report-error.js';
import { ApiFailure } from '../http/failure';
import { currentWorkspace } from '../session/session-store';

/**
 * Copies a picked photo to where the system will not delete it. The result is plain data: put it
 * in the visit's draft, then pass it to `useRecordVisit`.
 * @param {{uri: string, name?: string, mimeType?: string}} picked
 * @returns {Promise<KeptPhoto>}
 */
export async function keepPhoto({ uri, name = 'photo.jpg', mimeType = 'image/jpeg' }) {
  const id = randomUUID();
  try {
    await savePhotoFile(id, uri).catch(async (error) => {
      // In a browser, kept documents draw on the same quota. A phone empties its caches by itself.
      if (error?.name !== 'QuotaExceededError') throw error;
      await currentWorkspace().documents.makeRoom();
      await savePhotoFile(id, uri);
    });
  } catch (error) {
    reportError('photos.keep', error);
    await removePhotoFile(id).catch(reportAs('photos.remove'));
    throw new ApiFailure('storage_full');
  }
  return { id, name, mimeType };
}

/** @param {KeptPhoto} photo one that was taken out of a draft */
export function discardPhoto(photo) {
  return removePhotoFile(photo.id);
}

/**
 * For each photo, an address that an image can show, or null while there is none.
 * @param {KeptPhoto[]} photos
 */
export function usePhotoUris(photos) {
  const queries = photos.map(({ id }) => ({
    queryKey: ['kept-photo', id],
    queryFn: () => photoFileUri(id),
  }));
  return useQueries({ queries }).map(({ data }) => data ?? null);
}

/** @param {KeptPhoto} photo */
export function usePhotoUri(photo) {
  return usePhotoUris([photo])[0];
}
