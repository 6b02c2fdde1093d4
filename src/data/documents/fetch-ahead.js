/** @import { Workspace } from '../session/workspace' */
import { reportAs } from '../../device/report-error.js';
import { retrying } from '../http/retrying.js';

/**
 * Fetches documents after each refresh of the offline copy, and never by a timer of its own. It
 * lets go of the link while work is being sent or the copy refreshed.
 * @param {Workspace} workspace
 */
export function startFetchingDocuments({ documents, store, caches, loaded }) {
  let isCopyFresh = false;
  let isListDue = false;
  let isUnfinished = false;
  let transfer = new AbortController();

  const job = retrying(async () => {
    if (!isUnfinished || !isCopyFresh || store.getState().isSending) return;
    const { signal } = (transfer = new AbortController());
    if (isListDue) await documents.fetchList(signal);
    if (signal.aborted) return;
    isListDue = false;
    await documents.fetchFiles(signal);
    if (!signal.aborted) isUnfinished = false;
  });

  // Before the copy is read from disk, it would seem that no task is hers.
  const settle = () =>
    void loaded.then(() => documents.settle()).catch(reportAs('documents.settle'));
  settle();
  const stops = [
    caches.tasks.store.subscribe(settle),
    store.subscribe(({ isSending }, before) => {
      if (isSending && !before.isSending) transfer.abort();
      if (!isSending && before.isSending) job.run();
    }),
    job.stop,
    () => transfer.abort(),
  ];

  return {
    beforeRefresh() {
      isCopyFresh = false;
      transfer.abort();
    },
    afterRefresh() {
      isCopyFresh = isListDue = isUnfinished = true;
      job.run();
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
