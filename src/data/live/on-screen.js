/** @import { Query } from '@tanstack/react-query' */
import { NavigationContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

/** @param {Query} query */
export const isOnScreen = ({ meta }) => typeof meta?.isFocused !== 'function' || meta.isFocused();

/**
 * Tabs, and screens under another, stay mounted. A list that takes this as its query's `meta` is
 * left alone by hints while it cannot be seen, and catches up when its screen comes back.
 * @param {string} topic
 */
export function useLiveWhileOnScreen(topic) {
  const navigation = useContext(NavigationContext);
  const queryClient = useQueryClient();
  useEffect(() => {
    /** @param {Query} query */
    const predicate = (query) => query.state.isInvalidated && isOnScreen(query);
    return navigation?.addListener('focus', () =>
      queryClient.refetchQueries(
        { queryKey: [topic, 'list'], type: 'active', predicate },
        { cancelRefetch: false },
      ),
    );
  }, [navigation, queryClient, topic]);
  return { isFocused: navigation?.isFocused };
}
