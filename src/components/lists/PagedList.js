/** @import { ReactElement, ReactNode } from 'react' */
/** @import { CellRendererProps } from 'react-native' */
/** @import { Empty } from '../layout/States' */
/** @import { Selection } from './useSelection' */
import { useDeferredValue } from 'react';
import { FlatList, InteractionManager, Platform, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useT } from '../../i18n/translate';
import { ListRow } from './ListRow';
import { CheckboxRow } from '../layout/Row';
import { EmptyState, ErrorState, Loading } from '../layout/States';
import { space } from '../theme/theme';
import { useIsWide } from '../theme/useIsWide';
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

/** One screenful comes first. The rest is drawn in short bursts, two screens ahead and behind. */
const drawing = {
  CellRendererComponent: Cell,
  initialNumToRender: 7,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
};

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
 * An endless list with pull to refresh and its loading, empty, error and offline states.
 * @template {{ id: string }} Item
 * @param {object} props
 * @param {Pages<Item>} props.list
 * @param {(item: Item) => ReactNode} props.renderItem What goes inside the row.
 * @param {(item: Item) => unknown} [props.onOpen]
 * @param {Empty} props.empty
 * @param {ReactElement} [props.header] Scrolls away with the list.
 * @param {Selection<Item> | false} [props.selection] A long press starts it.
 * @param {string} [props.rowTestID]
 */
export function PagedList({ list, renderItem, onOpen, empty, header, selection, rowTestID }) {
  const t = useT();
  const isWide = useIsWide();
  const refresh = useRefresh(list.refetch);
  const { items, error } = list;
  // A new search starts with one screenful, or it would redraw as many rows as were mounted.
  const isNewList = useDeferredValue(list.asked) !== list.asked;
  const selecting = selection && selection.active;
  const failure = error ? <ErrorState error={error} onRetry={list.refetch} /> : null;
  const ticked = new Set(selecting ? selection.ids : []);
  const open = useLatestCallback((/** @type {Item} */ item) => onOpen?.(item));
  const toggle = useLatestCallback(
    (/** @type {Item} */ item) => selection && selection.toggle(item),
  );

  function footer() {
    if (items.length === 0) return null;
    if (list.isLoadingMore) return <Loading />;
    return list.hasMore && error ? <ErrorState error={error} onRetry={list.loadMore} /> : null;
  }

  const wantsMore = list.hasMore && !list.isLoadingMore && !error && !isNewList;
  const allChosen = selecting && items.every((item) => ticked.has(item.id));
  return (
    <FlatList
      testID="paged-list"
      data={isNewList ? items.slice(0, drawing.initialNumToRender) : items}
      renderItem={({ item, index }) => (
        <ListRow
          item={item}
          isFirst={index === 0}
          isWide={isWide}
          checked={selecting ? ticked.has(item.id) : undefined}
          onOpen={onOpen && open}
          onToggle={selection ? toggle : undefined}
          testID={rowTestID}
        >
          {renderItem(item)}
        </ListRow>
      )}
      ListHeaderComponent={
        <>
          {header}
          {selecting && items.length > 0 && (
            <View style={isWide && styles.margins}>
              <CheckboxRow
                title={t('common.selectShown', { count: items.length })}
                checked={Boolean(allChosen)}
                onChange={(all) => (all ? selection.add(items) : selection.remove(items))}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={failure ?? (list.isPending ? <Loading /> : <EmptyState {...empty} />)}
      ListFooterComponent={footer()}
      onEndReached={() => wantsMore && list.loadMore?.()}
      onEndReachedThreshold={2}
      {...drawing}
      // Lets a keyboard scroll rows that take no focus.
      tabIndex={Platform.OS === 'web' && !onOpen ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.lg },
  margins: { marginHorizontal: space.lg },
});
