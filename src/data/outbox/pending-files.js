/** @import { PickedFile } from '../../device/pick-documents' */
/** @import { KeptPhoto } from './outbox-entry.js' */
import { useState } from 'react';
import { useAttachFiles } from './case-files';
import { useDraft } from '../drafts';
import { discardPhoto, keepPhoto, usePhotoUris } from './photos';

/** @typedef {ReturnType<typeof usePendingFiles>} PendingFiles */

/** The files of a case that is not saved yet. Like its typed text, they survive a restart. */
export function usePendingFiles() {
  /** @type {ReturnType<typeof useDraft<KeptPhoto[]>>} */
  const stored = useDraft('new-case-files');
  const [changed, setChanged] = useState(/** @type {KeptPhoto[] | null} */ (null));
  const kept = changed ?? stored.draft ?? [];
  const uris = usePhotoUris(kept);
  const attach = useAttachFiles();

  /** @param {KeptPhoto[]} files */
  function replace(files) {
    setChanged(files);
    return files.length > 0 ? stored.save(files) : stored.discard();
  }

  return {
    ready: stored.ready,
    /** The files that an earlier opening of the form left. */
    restoredIds: stored.draft?.map(({ id }) => id) ?? [],
    files: kept.map((file, index) => ({ ...file, uri: uris[index] })),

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

    /** @param {{id: string, reference: string}} saved The uploads go on in the background and show on that case. */
    async uploadTo(saved) {
      await attach(saved, kept);
      await replace([]);
    },
  };
}
