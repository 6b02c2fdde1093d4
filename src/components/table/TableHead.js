/** @import { ReactNode } from 'react' */
/** @import { PlacedColumn, Sorting } from './columns' */
import { mdiArrowDown, mdiArrowUp, mdiUnfoldMoreHorizontal } from '@mdi/js';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { space, useAppTheme } from '../theme/theme';
import { CellText } from './CellText';
import { ROW_HEIGHT } from './columns';

const ORDERS = /** @type {const} */ ({
  asc: { icon: mdiArrowUp, aria: 'ascending', opposite: 'desc' },
  desc: { icon: mdiArrowDown, aria: 'descending', opposite: 'asc' },
});

/**
 * @template Item
 * @param {object} props
 * @param {PlacedColumn<Item>} props.column
 * @param {Sorting['order']} [props.order] Given to the column that the rows are sorted by.
 * @param {(sorting: Sorting) => void} props.onSort
 */
function PlainHeading({ column, order, onSort }) {
  const t = useT();
  const { colors } = useAppTheme();
  const own = column.sorting;
  const current = order && ORDERS[order];
  const name = t(column.title);
  const title = (
    <CellText small strong tone={current ? undefined : 'muted'}>
      {name}
    </CellText>
  );
  return (
    <View role="columnheader" {...{ 'aria-sort': current?.aria }} style={column.style}>
      {own ? (
        <Pressable
          role="button"
          aria-label={t('lists.sortBy', { name })}
          onPress={() => onSort({ sort: own.sort, order: current?.opposite ?? own.order })}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          {title}
          <Icon
            source={current?.icon ?? mdiUnfoldMoreHorizontal}
            size={14}
            color={current ? colors.onSurface : colors.outline}
          />
        </Pressable>
      ) : (
        title
      )}
    </View>
  );
}

const Heading = /** @type {typeof PlainHeading} */ (memo(PlainHeading));

/**
 * @template Item
 * @param {object} props
 * @param {PlacedColumn<Item>[]} props.columns
 * @param {Sorting} props.sorting
 * @param {(sorting: Sorting) => void} props.onSort
 * @param {ReactNode} props.children Before the headings.
 */
export function TableHead({ columns, sorting, onSort, children }) {
  const { colors } = useAppTheme();
  const band = { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant };
  return (
    <View role="row" {...{ 'aria-rowindex': 1 }} style={[styles.row, band]}>
      {children}
      {columns.map((column) => (
        <Heading
          key={column.title}
          column={column}
          order={column.sorting?.sort === sorting.sort ? sorting.order : undefined}
          onSort={onSort}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
  },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: -space.sm,
    paddingLeft: space.sm,
  },
  pressed: { opacity: 0.6 },
});
