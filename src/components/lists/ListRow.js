/** @import { ReactNode } from 'react' */
import { createContext, isValidElement, memo, use } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { shallow } from 'zustand/shallow';
import { Box } from '../text/bare';
import { CheckboxRow, Row } from '../layout/Row';
import { space } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';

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

const RowContent = createContext(/** @type {ReactNode} */ (null));
const Content = () => use(RowContent);

/**
 * @param {Pick<ListRowProps<unknown>, 'isFirst' | 'isWide' | 'checked' | 'testID'>
 *   & { onOpen?: () => unknown, onToggle?: () => unknown }} props
 */
function PlainFrame({ isFirst, isWide, checked, onOpen, onToggle, testID }) {
  const styles = useStyles();
  const row = { testID, children: <Content /> };
  return (
    <Box style={[styles.ruled, isFirst && styles.first, isWide && styles.inset]}>
      {checked === undefined ? (
        <Row onPress={onOpen} onLongPress={onToggle} trailing={null} {...row} />
      ) : (
        <CheckboxRow
          checked={checked}
          highlighted={checked}
          onChange={() => onToggle?.()}
          {...row}
        />
      )}
    </Box>
  );
}

const Frame = memo(PlainFrame);

/**
 * The content goes round the frame, so that a row which takes another item keeps its button as it is.
 * @template Item
 * @param {ListRowProps<Item>} props
 */
function PlainListRow({ item, onOpen, onToggle, children, ...frame }) {
  const open = useLatestCallback(() => onOpen?.(item));
  const toggle = useLatestCallback(() => onToggle?.(item));
  return (
    <RowContent value={children}>
      <Frame onOpen={onOpen && open} onToggle={onToggle && toggle} {...frame} />
    </RowContent>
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

const useStyles = themedStyles(({ colors }) => ({
  ruled: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  first: { borderTopWidth: StyleSheet.hairlineWidth },
  inset: { marginHorizontal: space.lg, borderLeftWidth: 1, borderRightWidth: 1 },
}));
