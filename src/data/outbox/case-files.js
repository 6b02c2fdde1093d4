/** @import { CaseFileEntry, KeptPhoto } from './outbox-entry.js' */
import { useStore } from 'zustand';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useOutboxEntries } from './sync-status';

/** Gives a function that resolves once the files are in the outbox, before they are sent. */
export function useAttachFiles() {
  const { outbox, clock } = useWorkspace();
  /** @type {(to: {id: string, reference: string}, files: KeptPhoto[]) => Promise<void>} */
  return ({ id: caseId, reference }, files) =>
    outbox.add(
      files.map((photo) => ({
        kind: 'case_file',
        key: photo.id,
        photo,
        body: { caseId, reference, ...clock.capture() },
      })),
    );
}

/**
 * The files on their way to a case, and those that it refused.
 * @param {string} caseId
 * @returns {(CaseFileEntry & {progress?: number})[]}
 */
export function useUnsentFiles(caseId) {
  const upload = useStore(useWorkspace().outbox.upload);
  return useOutboxEntries()
    .filter((entry) => entry.kind === 'case_file')
    .filter(({ body }) => body.caseId === caseId)
    .map((entry) => (entry.key === upload.key ? { ...entry, progress: upload.progress } : entry));
}
