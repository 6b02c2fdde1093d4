/** @import { PickedFile } from '../device/pick-documents' */
/** @import { KeptPhoto } from './core/outbox-entry.js' */
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { photoFileUri } from '../device/photo-files';
import { startUpload } from './case-uploads';
import { useDraft } from './drafts';
import { discardPhoto, keepPhoto } from './photos';

/** @typedef {ReturnType<typeof usePendingFiles>} PendingFiles */

/** The files of a case that is not saved yet. Like its typed text, they survive a restart. */
export function usePendingFiles() {
  /** @type {ReturnType<typeof useDraft<KeptPhoto[]>>} */
  const stored = useDraft('new-case-files');
  const [changed, setChanged] = useState(/** @type {KeptPhoto[] | null} */ (null));
  const kept = changed ?? stored.draft ?? [];
  const { data: uris } = useQuery({
    queryKey: ['kept-files', kept],
    queryFn: async () =>
      new Map(
        await Promise.all(
          kept.map(async ({ id }) => /** @type {const} */ ([id, await photoFileUri(id)])),
        ),
      ),
    placeholderData: (previous) => previous,
  });

  /** @param {KeptPhoto[]} files */
  function replace(files) {
    setChanged(files);
    return files.length > 0 ? stored.save(files) : stored.discard();
  }

  return {
    ready: stored.ready,
    files: kept.map((file) => ({ ...file, uri: uris?.get(file.id) })),

    /** @param {PickedFile[]} picked */
    add: async (picked) => replace([...kept, ...(await Promise.all(picked.map(keepPhoto)))]),

    /** @param {KeptPhoto} file */
    async remove(file) {
      await replace(kept.filter(({ id }) => id !== file.id));
      await discardPhoto(file);
    },

    async discard() {
      await replace([]);
      await Promise.all(kept.map(discardPhoto));
    },

    /** @param {string} caseId The uploads go on in the background and show on that case. */
    async uploadTo(caseId) {
      for (const file of kept) {
        const uri = await photoFileUri(file.id);
        if (uri) startUpload(caseId, { ...file, uri }, () => discardPhoto(file));
      }
      await replace([]);
    },
  };
}
