/** @import { ReactNode } from 'react' */
import { isValidElement, memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Box } from './bare';
import { CheckboxRow, Row } from './Row';
import { space } from './theme/theme';
import { themedStyles } from './theme/themedStyles';

/**
 * @template Item
 * @typedef {object} ListRowProps
 * @property {Item} item
 * @property {boolean} isFirst
 * @property {boolean} isWide
 * @property {boolean} [checked] Given only while rows are being ticked.
 * @property {(item: Item) => unknown} [onOpen]
 * @property {(item: Item) => unknown} [onToggle]
 * @property {string} [testID]
 * @property {ReactNode} children
 */

/**
 * @template Item
 * @param {ListRowProps<Item>} props
 */
function RuledRow({ item, isFirst, isWide, checked, onOpen, onToggle, ...row }) {
  const styles = useStyles();
  const toggle = () => onToggle?.(item);
  return (
    <Box style={[styles.ruled, isFirst && styles.first, isWide && styles.inset]}>
      {checked === undefined ? (
        <Row
          onPress={onOpen && (() => onOpen(item))}
          onLongPress={onToggle && toggle}
          trailing={null}
          {...row}
        />
      ) : (
        <CheckboxRow checked={checked} highlighted={checked} onChange={toggle} {...row} />
      )}
    </Box>
  );
}

/** @type {(a: ReactNode, b: ReactNode) => boolean} */
const sameContent = (a, b) =>
  isValidElement(a) && isValidElement(b) && a.type === b.type && shallow(a.props, b.props);

/**
 * A row of PagedList. The list redraws at every step of a scroll, and a row only when its own
 * props, or those of the element inside it, have changed.
 */
export const ListRow = /** @type {typeof RuledRow} */ (
  memo(
    RuledRow,
    ({ children: before, ...was }, { children: now, ...is }) =>
      shallow(was, is) && sameContent(before, now),
  )
);

const useStyles = themedStyles(({ colors }) => ({
  ruled: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  first: { borderTopWidth: StyleSheet.hairlineWidth },
  inset: { marginHorizontal: space.lg, borderLeftWidth: 1, borderRightWidth: 1 },
}));
