import { useState } from 'react';

/**
 * Spins only for a refresh that the person asked for, not for those that run in the background.
 * @param {(() => unknown) | undefined} refetch
 */
export function useRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    try {
      await refetch?.();
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh };
}
