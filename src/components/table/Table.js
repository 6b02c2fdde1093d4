/** @import { ReactNode } from 'react' */
/** @import { Translate } from '../../i18n/translate' */
/** @import { Empty } from '../layout/States' */
/** @import { Pages } from '../lists/EndlessList' */
/** @import { Selection } from '../lists/useSelection' */
/** @import { Column, Sorting } from './columns' */
/** @import { RowProps } from './TableRow' */
import { startTransition, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useT } from '../../i18n/translate';
import { EndlessList } from '../lists/EndlessList';
import { radius, space, useAppTheme } from '../theme/theme';
import { ROW_HEIGHT, useColumns } from './columns';
import { showsTooltips } from '../keyboard/pointer';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { TickCell } from './TickCell';
import { useTicks } from './useTicks';

/** The masthead, the filters and the headings. */
const ABOVE_THE_ROWS = 160;

/**
 * A row that takes the focus must not scroll under the headings.
 * @type {object | false}
 */
const clearOfHeadings = Platform.OS === 'web' && { scrollPaddingTop: ROW_HEIGHT };

/** @param {{ children: ReactNode }} props */
const WholeRow = ({ children }) => (
  <View role="row" style={styles.grow}>
    <View role="cell" style={styles.grow}>
      {children}
    </View>
  </View>
);

/**
 * @template Item
 * @typedef {object} TableLayout
 * @property {string} label
 * @property {Column<Item>[]} columns Keep it and `nameOf` stable between renders.
 * @property {(item: Item, t: Translate) => string} nameOf What a row's controls are called.
 * @property {Sorting} sorting
 * @property {(sorting: Sorting) => void} onSort
 */

/**
 * An endless list as a dense table, under headings that stay in view.
 * @template {{ id: string }} Item
 * @param {TableLayout<Item> & { list: Pages<Item>, onOpen: (item: Item) => unknown, empty: Empty,
 *   selection?: Selection<Item> | false, rowTestID?: string }} props
 */
export function Table({ list, onOpen, empty, selection, sorting, onSort, ...table }) {
  const t = useT();
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const { items } = list;
  const columns = useColumns(table.columns, items);
  const { ticked, drawn, ...ticks } = useTicks(items, selection);
  const [openedId, setOpenedId] = useState('');
  const [buttons] = useState(() => /** @type {Map<string, View>} */ (new Map()));

  /** @type {RowProps<Item>['onPress']} */
  const press = useLatestCallback((item, { withShift, on }) => {
    const ticksIt = selection && (withShift || on === 'box' || (on === 'row' && selection.active));
    if (ticksIt) return ticks.toggle(item, withShift);
    // The mark is first seen on coming back.
    startTransition(() => setOpenedId(item.id));
    onOpen(item);
  });

  /** @type {RowProps<Item>['onStep']} */
  const step = useLatestCallback((item, by, withShift) => {
    const next = items[items.indexOf(item) + by];
    if (!next) return;
    buttons.get(next.id)?.focus();
    if (withShift) ticks.set([item, next], true);
  });

  const tickedHere = items.filter(({ id }) => ticked.has(id)).length;
  const hasAll = tickedHere > 0 && tickedHere === items.length;
  const sheet = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.sheet, sheet]} {...showsTooltips}>
      <EndlessList
        role="table"
        aria-label={table.label}
        // Only some of the rows are drawn, and -1 says that more may follow.
        {...{ 'aria-rowcount': list.hasMore ? -1 : items.length + 1 }}
        list={list}
        screenful={Math.max(7, Math.ceil((height - ABOVE_THE_ROWS) / ROW_HEIGHT))}
        empty={empty}
        Frame={WholeRow}
        onEndReachedThreshold={1}
        stickyHeaderIndices={[0]}
        ListHeaderComponent={
          <TableHead columns={columns} sorting={sorting} onSort={onSort}>
            {selection && (
              <TickCell
                role="columnheader"
                label={t('common.selectShown', { count: items.length })}
                checked={hasAll || (tickedHere > 0 && 'mixed')}
                onPress={() => items.length > 0 && ticks.set(items, !hasAll)}
              />
            )}
          </TableHead>
        }
        renderRow={(item, index) => (
          <TableRow
            item={item}
            index={index}
            columns={columns}
            nameOf={table.nameOf}
            checked={selection ? drawn.has(item.id) : undefined}
            wasOpened={item.id === openedId}
            buttons={buttons}
            onPress={press}
            onStep={step}
            testID={table.rowTestID}
          />
        )}
        style={clearOfHeadings}
        contentContainerStyle={styles.grow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    marginHorizontal: space.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    overflow: 'hidden',
  },
  grow: { flexGrow: 1 },
});
