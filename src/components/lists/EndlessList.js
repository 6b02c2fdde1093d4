/** @import { ComponentType, ReactElement, ReactNode } from 'react' */
/** @import { CellRendererProps, FlatListProps } from 'react-native' */
/** @import { Empty } from '../layout/States' */
import { useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, InteractionManager, Platform, View } from 'react-native';
import { EmptyState, ErrorState, Loading } from '../layout/States';
import { useRefresh } from './useRefresh';

// Without a deadline, react-native-web draws further rows only in the browser's idle time. Chromium
// grants none after a turn of the wheel that moves nothing, and the list would seem to end there.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

/**
 * In a browser the rows of a covered screen measure nothing, and the list would go on drawing
 * more of them to fill its window.
 * @param {CellRendererProps<unknown>} props
 */
function Cell({ onLayout, style, children, onFocusCapture }) {
  return (
    <View
      style={style}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
      {...{ onFocusCapture }}
    >
      {children}
    </View>
  );
}

/**
 * @template Item
 * @typedef {object} Pages
 * @property {Item[]} items
 * @property {string} [asked] Changes with the search and the filters.
 * @property {boolean} isPending
 * @property {unknown} error
 * @property {() => unknown} refetch
 * @property {boolean} [hasMore]
 * @property {() => unknown} [loadMore]
 * @property {boolean} [isLoadingMore]
 */

/**
 * @template Item
 * @typedef {object} EndlessProps
 * @property {Pages<Item>} list
 * @property {(item: Item, index: number) => ReactElement} renderRow
 * @property {number} screenful How many rows are drawn first. The rest come in short bursts.
 * @property {Empty} empty
 * @property {ComponentType<{ children: ReactNode }>} [Frame] Goes round the states.
 */

/**
 * What PagedList and Table share: paging, pull to refresh, and the loading, empty and error states.
 * @template {{ id: string }} Item
 * @param {EndlessProps<Item> & Omit<FlatListProps<Item>, 'data' | 'renderItem'>} props
 */
export function EndlessList({ list, renderRow, screenful, empty, Frame, ...flatList }) {
  const refresh = useRefresh(list.refetch);
  const { items, error } = list;
  // A new search starts with one screenful, or it would redraw as many rows as were mounted.
  const isNewList = useDeferredValue(list.asked) !== list.asked;
  const wantsMore = list.hasMore && !list.isLoadingMore && !error && !isNewList;

  const scroller = useRef(/** @type {FlatList<Item> | null} */ (null));
  useEffect(() => {
    if (isNewList) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isNewList]);

  function insteadOfRows() {
    if (error) return <ErrorState error={error} onRetry={list.refetch} />;
    return list.isPending ? <Loading /> : <EmptyState {...empty} />;
  }

  function afterRows() {
    if (items.length === 0) return null;
    if (list.isLoadingMore) return <Loading />;
    return list.hasMore && error ? <ErrorState error={error} onRetry={list.loadMore} /> : null;
  }

  /** @param {ReactElement | null} state */
  const framed = (state) => (state && Frame ? <Frame>{state}</Frame> : state);

  return (
    <FlatList
      ref={scroller}
      testID="paged-list"
      data={isNewList ? items.slice(0, screenful) : items}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListEmptyComponent={framed(insteadOfRows())}
      ListFooterComponent={framed(afterRows())}
      onEndReached={() => wantsMore && list.loadMore?.()}
      onEndReachedThreshold={2}
      CellRendererComponent={Cell}
      initialNumToRender={screenful}
      maxToRenderPerBatch={Math.floor(screenful / 2)}
      updateCellsBatchingPeriod={16}
      // Two screens ahead and behind.
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...refresh}
      {...flatList}
    />
  );
}
