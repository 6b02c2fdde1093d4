import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useState } from 'react';
import { prefixOf, readRow, removeRows, saveWork } from './storage.js';
import { useWorkspace } from './session/WorkspaceProvider';

const inOrder = new Mutex();

/**
 * What someone typed into a form, kept on the device for that person and council alone. It
 * survives a restart and a sign-out. `draft` is what was stored when the form opened: read it once
 * `ready`. `failed` means that the storage is full and the latest `save` was not kept.
 * @template T
 * @param {string} name such as `visit/${taskId}`
 */
export function useDraft(name) {
  const key = prefixOf('draft', useWorkspace().owner) + name;
  const [loaded, setLoaded] = useState({ key: '', draft: /** @type {T | null} */ (null) });
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    inOrder
      .runExclusive(() => readRow(AsyncStorage, key))
      .catch(() => null)
      .then((draft) => isCurrent && setLoaded({ key, draft }));
    return () => {
      isCurrent = false;
    };
  }, [key]);

  const save = useCallback(
    /** @param {T} value */
    (value) =>
      inOrder
        .runExclusive(() => saveWork(AsyncStorage, [[key, JSON.stringify(value)]]))
        .then(
          () => setFailed(false),
          () => setFailed(true),
        ),
    [key],
  );

  const discard = useCallback(async () => {
    await inOrder.runExclusive(() => removeRows(AsyncStorage, [key]));
    setLoaded({ key, draft: null });
  }, [key]);

  const ready = loaded.key === key;
  return { ready, draft: ready ? loaded.draft : null, save, discard, failed };
}
