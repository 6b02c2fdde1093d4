import { useState } from 'react';
import { useErrorText } from '../../i18n/translate';
import { showMessage } from '../layout/messages';

/**
 * Spins only for a refresh that the person asked for, not for those that run in the background.
 * @param {(() => unknown) | undefined} refetch
 */
export function useRefresh(refetch) {
  const errorText = useErrorText();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    try {
      /** @type {{ error?: unknown }} */
      const { error } = (await refetch?.()) ?? {};
      // What was loaded before stays on the screen, so nothing else would show the failure.
      if (error) showMessage(errorText(error));
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh };
}
