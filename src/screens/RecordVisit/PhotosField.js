/** @import { KeptPhoto } from '../../data/core/outbox-entry.js' */
/** @import { VisitForm } from './useVisitDraft' */
import { useWatch } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits.js';
import { AddFileButtons } from '../../components/attachments/AddFileButtons';
import { FileGrid } from '../../components/attachments/FileGrid';
import { FieldFrame } from '../../components/form/FieldFrame';
import { discardPhoto, keepPhoto } from '../../data/photos';
import { useT } from '../../i18n/translate';
import { usePhotoPicker } from '../attachments/usePhotoPicker';
import { useKeptTiles } from './useKeptTiles';

/** @param {{ form: VisitForm, taskId: string, saveDraft: () => unknown }} props */
export function PhotosField({ form, taskId, saveDraft }) {
  const t = useT();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const tiles = useKeptTiles(photos);
  const picker = usePhotoPicker({
    owner: `visit/${taskId}`,
    room: LIMITS.attachmentsPerCase - photos.length,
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

  return (
    <FieldFrame label={t('tasks.visit.photos')}>
      <FileGrid
        tiles={tiles.map((tile, index) => ({ ...tile, onRemove: () => remove(photos[index]) }))}
      />
      <AddFileButtons {...picker} />
    </FieldFrame>
  );
}
