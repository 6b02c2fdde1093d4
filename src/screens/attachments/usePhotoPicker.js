/** @import { FileOrigin, LeftOut } from '../../components/attachments/AddFileButtons' */
/** @import { PickedFile } from '../../device/pick-documents' */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIMITS } from '../../../domain/limits.js';
import { useDraft } from '../../data/drafts';
import { isFailure } from '../../data/http/failure';
import { readBytes } from '../../device/local-file';
import { choosePdfs } from '../../device/pick-documents';
import { allowCamera, choosePhotos, recoverPhotos, takePhoto } from '../../device/pick-photos';
import { reportAs, reportError } from '../../device/report-error.js';

const PICKERS = { camera: takePhoto, gallery: choosePhotos, pdf: choosePdfs };

/**
 * Why the server would refuse this file, which it could only say once the file is sent.
 * @param {PickedFile} file
 */
async function faultOf({ uri, mimeType, size = 0, isUnreadable }) {
  if (isUnreadable) return 'not_a_picture';
  if (size > LIMITS.attachmentBytes) return 'file_too_large';
  if (mimeType === 'image/jpeg') return null;
  const bytes = await readBytes(uri).catch(reportAs('photos.read', null));
  if (!bytes) return 'pick_failed';
  if (bytes.byteLength === 0) return 'attachment_empty';
  if (bytes.byteLength > LIMITS.attachmentBytes) return 'file_too_large';
  return String.fromCharCode(...new Uint8Array(bytes.slice(0, 4))) === '%PDF' ? null : 'not_a_pdf';
}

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
  const [leftOut, setLeftOut] = useState(/** @type {LeftOut[]} */ ([]));

  // The form changes while a picker is open, not least when its draft finishes loading.
  const deliver = useRef(onPicked);
  useEffect(() => {
    deliver.current = onPicked;
  });

  /** @param {PickedFile[]} picked */
  async function accept(picked) {
    const taken = [];
    /** @type {LeftOut[]} */
    const refused = [];
    for (const file of picked) {
      /** @type {string | null} */
      const code = (await faultOf(file)) ?? (taken.length < room ? null : whenFull);
      if (code) refused.push({ name: file.name, code });
      else taken.push(file);
    }
    setLeftOut(refused);
    if (taken.length > 0) await deliver.current(taken);
  }

  /** @param {Promise<PickedFile[]>} picking */
  const receive = (picking) =>
    picking
      .then(accept)
      .catch((error) => {
        reportError('photos.pick', error);
        setProblem(isFailure(error, 'storage_full') ? error.code : 'pick_failed');
      })
      .finally(opener.discard);

  const recover = useEffectEvent(() => receive(recoverPhotos()));
  const wasInterrupted = opener.draft === owner;
  useEffect(() => {
    if (wasInterrupted) recover();
  }, [wasInterrupted]);

  /** @param {FileOrigin} origin */
  async function onPick(origin) {
    setProblem(null);
    setLeftOut([]);
    if (origin === 'camera' && !(await allowCamera())) return setProblem('camera_denied');
    setBusy(origin);
    await receive(Promise.all([beforeCamera?.(), opener.save(owner)]).then(PICKERS[origin]));
    setBusy(null);
  }

  /** @type {FileOrigin[]} */
  const origins = withPdf ? ['camera', 'gallery', 'pdf'] : ['camera', 'gallery'];
  return { origins, onPick, busy, problem, leftOut };
}
