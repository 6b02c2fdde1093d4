/** @import { ReactNode } from 'react' */
/** @import { Empty } from '../layout/States' */
/** @import { TableLayout } from '../table/Table' */
/** @import { Pages } from './EndlessList' */
/** @import { Selection } from './useSelection' */
import { useDeferredValue } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useT } from '../../i18n/translate';
import { Table } from '../table/Table';
import { Muted } from '../text/Muted';
import { space, touchTarget } from '../theme/theme';
import { useIsWide } from '../theme/useIsWide';
import { ChipRow, RemovableChip } from './Filters';
import { PagedList } from './PagedList';

/**
 * Tasks or cases under their search and filters: a table where there is room, and rows on a phone,
 * where the filters scroll away with them.
 * @template {{ id: string }} Item
 * @param {object} props
 * @param {ReactNode} [props.views] Before the search box.
 * @param {ReactNode} props.search
 * @param {ReactNode} props.chips
 * @param {string} [props.count]
 * @param {string | false} [props.note]
 * @param {TableLayout<Item>} props.table
 * @param {(() => void) | false} props.onUnsort Given while the order is not the usual one.
 * @param {(item: Item) => ReactNode} props.renderItem
 * @param {Pages<Item>} props.list
 * @param {(item: Item) => unknown} props.onOpen
 * @param {Empty} props.empty
 * @param {Selection<Item> | false} props.selection
 * @param {string} props.rowTestID
 */
export function FilteredList({ views, search, chips, count, note, table, ...props }) {
  const { onUnsort, renderItem, ...rows } = props;
  const t = useT();
  const isWide = useIsWide();
  // A table takes long to draw, so the screen around it answers the click first.
  const isDue = useDeferredValue(true, !isWide);
  if (!isDue) return null;

  const { sort, order } = table.sorting;
  const column = table.columns.find(({ sorting }) => sorting?.sort === sort);
  const sorted = t(`lists.sorted.${order}`, { name: column && t(column.title) });

  const summary = (
    <View role="status" style={isWide ? styles.beside : styles.under}>
      {count ? <Muted variant={isWide ? 'labelLarge' : 'labelMedium'}>{count}</Muted> : null}
      {note ? <Muted variant="bodySmall">{note}</Muted> : null}
      {isWide && <Text style={styles.readOutOnly}>{sorted}</Text>}
    </View>
  );

  return (
    <>
      <View style={[styles.bar, isWide && styles.oneLine]}>
        {views && <View style={isWide && styles.views}>{views}</View>}
        <View style={isWide && styles.search}>{search}</View>
        {isWide && chips}
        {isWide && summary}
      </View>
      {isWide ? (
        <Table {...table} {...rows} />
      ) : (
        <PagedList
          renderItem={renderItem}
          header={
            <>
              <ChipRow>
                {chips}
                {onUnsort && <RemovableChip label={sorted} onRemove={onUnsort} />}
              </ChipRow>
              {summary}
            </>
          }
          {...rows}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    gap: space.sm,
  },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 0,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  views: { minWidth: 260 },
  search: { flexGrow: 1, flexBasis: 270, maxWidth: 360 },
  beside: {
    marginLeft: 'auto',
    minHeight: touchTarget / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  under: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  readOutOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
