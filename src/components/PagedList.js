/** @import { ReactElement, ReactNode } from 'react' */
/** @import { Empty } from './States' */
/** @import { Selection } from './useSelection' */
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useT } from '../i18n/translate';
import { CheckboxRow, Row } from './Row';
import { EmptyState, ErrorState, Loading } from './States';
import { space, useAppTheme } from './theme/theme';
import { useIsWide } from './theme/useIsWide';
import { useRefresh } from './useRefresh';

/**
 * @template Item
 * @typedef {object} Pages
 * @property {Item[]} items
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
 * @param {Selection | false} [props.selection] A long press starts it.
 * @param {string} [props.rowTestID]
 */
export function PagedList({ list, renderItem, onOpen, empty, header, selection, rowTestID }) {
  const t = useT();
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const refresh = useRefresh(list.refetch);
  const { items, error } = list;
  const selecting = selection && selection.active;
  const failure = error ? <ErrorState error={error} onRetry={list.refetch} /> : null;
  const sheet = [
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    isWide && styles.inset,
  ];

  /** @param {Item} item */
  function row(item) {
    if (selecting) {
      const checked = selection.ids.includes(item.id);
      const toggle = () => selection.toggle(item.id);
      return (
        <CheckboxRow checked={checked} highlighted={checked} onChange={toggle} testID={rowTestID}>
          {renderItem(item)}
        </CheckboxRow>
      );
    }
    return (
      <Row
        onPress={onOpen && (() => onOpen(item))}
        onLongPress={selection ? () => selection.toggle(item.id) : undefined}
        trailing={null}
        testID={rowTestID}
      >
        {renderItem(item)}
      </Row>
    );
  }

  function footer() {
    if (items.length === 0) return null;
    if (list.isLoadingMore) return <Loading />;
    return list.hasMore && error ? <ErrorState error={error} onRetry={list.loadMore} /> : null;
  }

  const allChosen = selecting && items.every((item) => selection.ids.includes(item.id));
  return (
    <FlatList
      testID="paged-list"
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={sheet}>
          {index === 0 && <Divider />}
          {row(item)}
          <Divider />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {selecting && items.length > 0 && (
            <View style={isWide && styles.margins}>
              <CheckboxRow
                title={t('common.selectShown', { count: items.length })}
                checked={Boolean(allChosen)}
                onChange={(all) => selection.set(all ? items.map((item) => item.id) : [])}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={failure ?? (list.isPending ? <Loading /> : <EmptyState {...empty} />)}
      ListFooterComponent={footer()}
      onEndReached={() => list.hasMore && !list.isLoadingMore && !error && list.loadMore?.()}
      onEndReachedThreshold={1}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.lg },
  margins: { marginHorizontal: space.lg },
  inset: { marginHorizontal: space.lg, borderLeftWidth: 1, borderRightWidth: 1 },
});
