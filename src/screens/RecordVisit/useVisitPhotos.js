/** @import { KeptPhoto } from '../../data/outbox/outbox-entry.js' */
/** @import { VisitForm } from './useVisitDraft' */
import { useWatch } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits.js';
import { discardPhoto, keepPhoto } from '../../data/outbox/photos';
import { usePhotoPicker } from '../attachments/usePhotoPicker';
import { useKeptTiles } from './useKeptTiles';

/**
 * The photos of the visit being written, and the picker that adds to them.
 * @param {VisitForm} form
 * @param {string} taskId
 * @param {() => unknown} saveDraft
 */
export function useVisitPhotos(form, taskId, saveDraft) {
  const photos = useWatch({ control: form.control, name: 'photos' });
  const tiles = useKeptTiles(photos);
  const picker = usePhotoPicker({
    owner: `visit/${taskId}`,
    room: LIMITS.photosPerVisit - photos.length,
    whenFull: 'visit_photos_full',
    beforeCamera: saveDraft,
    async onPicked(files) {
      for (const file of files) {
        const photo = await keepPhoto(file);
        form.setValue('photos', [...form.getValues('photos'), photo]);
      }
    },
  });

  /** @param {KeptPhoto} photo */
  function remove(photo) {
    form.setValue(
      'photos',
      photos.filter(({ id }) => id !== photo.id),
    );
    return discardPhoto(photo);
  }

  return {
    picker,
    tiles: tiles.map((tile, index) => ({ ...tile, onRemove: () => remove(photos[index]) })),
  };
}
