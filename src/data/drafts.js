/** @import { QueryClient } from '@tanstack/react-query' */
/** @import { DraftRow } from './draft-contents.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import has from 'lodash/has.js';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { reportAs, reportError } from '../device/report-error.js';
import { readDraftRows, toRow } from './draft-contents.js';
import { prefixOf, readRow, removeRows, saveWork } from './storage.js';
import { useWorkspace } from './session/WorkspaceProvider';

const inOrder = new Mutex();

export const draftsKey = ['drafts'];

/**
 * A person's drafts in all councils.
 * @param {string} userId
 */
export const readDrafts = (userId) =>
  inOrder.runExclusive(() => readDraftRows(AsyncStorage, userId));

/**
 * Saves a draft, or deletes it when the value is null, and keeps the list of drafts in step.
 * @type {(queryClient: QueryClient, key: string, value: unknown) => Promise<void>}
 */
export async function writeDraft(queryClient, key, value) {
  await inOrder.runExclusive(() =>
    value === null
      ? removeRows(AsyncStorage, [key])
      : saveWork(AsyncStorage, [[key, JSON.stringify(value)]]),
  );
  queryClient.setQueryData(draftsKey, (/** @type {DraftRow[] | undefined} */ rows) =>
    rows?.filter((row) => row.key !== key).concat(value === null ? [] : toRow(key, value)),
  );
}

/**
 * What someone typed into a form, kept on the device for that person and council alone. It
 * survives a restart and a sign-out. `draft` is what was stored when the form opened: read it once
 * `ready`. `failed` means that the storage is full and the latest `save` was not kept.
 * @template T
 * @param {string} name such as `visit/${taskId}`
 */
export function useDraft(name) {
  const { owner, queryClient, clock } = useWorkspace();
  const key = prefixOf('draft', owner) + name;
  const [loaded, setLoaded] = useState({ key: '', draft: /** @type {T | null} */ (null) });
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    inOrder
      .runExclusive(() => readRow(AsyncStorage, key))
      .catch(reportAs('drafts.read', null))
      // A form takes long to draw, and the screen that waits for it answers the tap first.
      .then((draft) => isCurrent && startTransition(() => setLoaded({ key, draft })));
    return () => {
      isCurrent = false;
    };
  }, [key]);

  const save = useCallback(
    /** @param {T} value */
    (value) => {
      // A task's draft notes when it was typed, in case it has to be handed in.
      const stored = has(value, 'task') ? { ...value, captured: clock.capture() } : value;
      return writeDraft(queryClient, key, stored).then(
        () => setFailed(false),
        (error) => {
          reportError('drafts.write', error);
          setFailed(true);
        },
      );
    },
    [queryClient, key, clock],
  );

  const discard = useCallback(async () => {
    await writeDraft(queryClient, key, null);
    setLoaded({ key, draft: null });
  }, [queryClient, key]);

  const ready = loaded.key === key;
  return { ready, draft: ready ? loaded.draft : null, save, discard, failed };
}
