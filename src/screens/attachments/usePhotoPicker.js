/** @import { FileOrigin } from '../../components/attachments/AddFileButtons' */
/** @import { PickedFile } from '../../device/pick-documents' */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIMITS } from '../../../domain/limits.js';
import { useDraft } from '../../data/drafts';
import { isFailure } from '../../data/http/failure';
import { choosePdfs } from '../../device/pick-documents';
import { allowCamera, choosePhotos, recoverPhotos, takePhoto } from '../../device/pick-photos';

const PICKERS = { camera: takePhoto, gallery: choosePhotos, pdf: choosePdfs };

/**
 * The props of AddFileButtons. Android may kill the app behind the camera: the photo then comes
 * back when the same person opens the same form, and to no other.
 * @param {object} options
 * @param {string} options.owner Names the form, such as `visit/${taskId}`.
 * @param {(files: PickedFile[]) => unknown} options.onPicked
 * @param {() => unknown} [options.beforeCamera] Saves the form's draft.
 * @param {boolean} [options.withPdf]
 * @param {number} [options.room] How many more files may be added.
 * @param {string} [options.whenFull] The refusal of any beyond that.
 */
export function usePhotoPicker({ owner, onPicked, beforeCamera, withPdf, ...limit }) {
  const { room = LIMITS.attachmentsPerCase, whenFull = 'attachments_full' } = limit;
  const opener = useDraft('open-picker');
  const [busy, setBusy] = useState(/** @type {FileOrigin | null} */ (null));
  const [problem, setProblem] = useState(/** @type {string | null} */ (null));

  // The form changes while a picker is open, not least when its draft finishes loading.
  const deliver = useRef(onPicked);
  useEffect(() => {
    deliver.current = onPicked;
  });

  /** @param {PickedFile[]} picked */
  async function accept(picked) {
    const small = picked.filter(({ size = 0 }) => size <= LIMITS.attachmentBytes);
    const taken = small.slice(0, Math.max(0, room));
    if (small.length < picked.length) setProblem('file_too_large');
    else if (taken.length < small.length) setProblem(whenFull);
    if (taken.length > 0) await deliver.current(taken);
  }

  /** @param {Promise<PickedFile[]>} picking */
  const receive = (picking) =>
    picking
      .then(accept)
      .catch((error) => setProblem(isFailure(error, 'storage_full') ? error.code : 'pick_failed'))
      .finally(opener.discard);

  const recover = useEffectEvent(() => receive(recoverPhotos()));
  const wasInterrupted = opener.draft === owner;
  useEffect(() => {
    if (wasInterrupted) recover();
  }, [wasInterrupted]);

  /** @param {FileOrigin} origin */
  async function onPick(origin) {
    setProblem(null);
    if (origin === 'camera' && !(await allowCamera())) return setProblem('camera_denied');
    setBusy(origin);
    await receive(Promise.all([beforeCamera?.(), opener.save(owner)]).then(PICKERS[origin]));
    setBusy(null);
  }

  /** @type {FileOrigin[]} */
  const origins = withPdf ? ['camera', 'gallery', 'pdf'] : ['camera', 'gallery'];
  return { origins, onPick, busy, problem };
}
