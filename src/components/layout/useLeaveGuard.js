/** @import { NavigationAction } from '@react-navigation/native' */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { DiscardDialog } from '../dialogs/ConfirmDialog';
import { SaveState } from '../form/SaveState';
import { warnBeforeUnload } from './warnBeforeUnload';

/**
 * Asks before a screen with unsaved changes is left. Render `dialog`, and call `allowLeaving()`
 * once the changes are saved. While they are being saved, the screen stays.
 * @param {boolean} unsaved
 * @param {() => unknown} [onDiscard]
 */
export function useLeaveGuard(unsaved, onDiscard) {
  const navigation = useNavigation();
  const { isSaving } = useContext(SaveState);
  const allowed = useRef(false);
  const [held, setHeld] = useState(/** @type {NavigationAction | null} */ (null));

  usePreventRemove(unsaved, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else if (!isSaving) setHeld(data.action);
  });
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);

  function discard() {
    setHeld(null);
    onDiscard?.();
    if (held) navigation.dispatch(held);
  }

  return {
    isAsking: held !== null,
    dialog: (
      <DiscardDialog visible={held !== null} onDiscard={discard} onKeep={() => setHeld(null)} />
    ),
    allowLeaving() {
      allowed.current = true;
    },
  };
}
