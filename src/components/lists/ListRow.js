/** @import { ReactNode } from 'react' */
import { isValidElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { CheckboxRow, Row } from '../layout/Row';
import { space, useAppTheme } from '../theme/theme';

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
function PlainListRow({ item, isFirst, isWide, checked, onOpen, onToggle, ...row }) {
  const { colors } = useAppTheme();
  const sheet = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const open = onOpen && (() => onOpen(item));
  const toggle = onToggle && (() => onToggle(item));
  return (
    <View style={[styles.ruled, sheet, isFirst && styles.first, isWide && styles.inset]}>
      {checked === undefined ? (
        <Row onPress={open} onLongPress={toggle} trailing={null} {...row} />
      ) : (
        <CheckboxRow checked={checked} highlighted={checked} onChange={() => toggle?.()} {...row} />
      )}
    </View>
  );
}

/** @type {(a: ReactNode, b: ReactNode) => boolean} */
const sameContent = (a, b) =>
  isValidElement(a) && isValidElement(b) && a.type === b.type && shallow(a.props, b.props);

/**
 * A row of PagedList. The list redraws at every step of a scroll, and a row only when its own
 * props, or those of the element inside it, have changed.
 */
export const ListRow = /** @type {typeof PlainListRow} */ (
  memo(
    PlainListRow,
    ({ children: before, ...was }, { children: now, ...is }) =>
      was.item === is.item && shallow(was, is) && sameContent(before, now),
  )
);

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth },
  first: { borderTopWidth: StyleSheet.hairlineWidth },
  inset: { marginHorizontal: space.lg, borderLeftWidth: 1, borderRightWidth: 1 },
});
