/** @import { ReactNode } from 'react' */
/** @import { GestureResponderEvent, PressableStateCallbackType } from 'react-native' */
/** @import { Translate } from '../../i18n/translate' */
/** @import { PlacedColumn, Words } from './columns' */
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { space, useAppTheme } from '../theme/theme';
import { CellText } from './CellText';
import { ROW_HEIGHT } from './columns';
import { hasShift, TickCell } from './TickCell';

/** @type {Record<string, number | undefined>} */
const STEPS = { ArrowUp: -1, ArrowDown: 1 };

/**
 * @template Item
 * @typedef {object} RowProps
 * @property {Item} item
 * @property {number} index
 * @property {PlacedColumn<Item>[]} columns The first one opens the row.
 * @property {(item: Item, t: Translate) => string} nameOf
 * @property {boolean} [checked] Given only where rows can be ticked.
 * @property {boolean} wasOpened
 * @property {Map<string, View>} buttons Each drawn row's button, for the arrow keys.
 * @property {(item: Item, click: { withShift: boolean, on: 'row' | 'name' | 'box' }) => void} onPress
 * @property {(item: Item, step: number, withShift: boolean) => void} onStep
 * @property {string} [testID]
 */

/** @type {<Item>(column: PlacedColumn<Item>, item: Item, words: Words) => ReactNode} */
function contentOf({ cell, under }, item, words) {
  const [own, tucked] = [cell(item, words), under?.(item, words, true)];
  return (
    <>
      {typeof own === 'string' ? <CellText>{own}</CellText> : own}
      {typeof tucked === 'string' ? (
        <CellText small tone="muted">
          {tucked}
        </CellText>
      ) : (
        tucked
      )}
    </>
  );
}

/**
 * @template Item
 * @param {Pick<RowProps<Item>, 'item' | 'columns'>} props
 * @returns {ReactNode}
 */
function PlainCells({ item, columns }) {
  const words = { t: useT(), format: useFormat() };
  return columns.slice(1).map((column) => (
    <View key={column.title} role="cell" style={column.style}>
      {contentOf(column, item, words)}
    </View>
  ));
}

/** Those after the first, which a tick leaves as they are. */
const OtherCells = /** @type {typeof PlainCells} */ (memo(PlainCells));

/**
 * @template {{ id: string }} Item
 * @param {RowProps<Item>} props
 */
function PlainRow({ item, index, columns, nameOf, checked, wasOpened, buttons, ...row }) {
  const words = { t: useT(), format: useFormat() };
  const { colors } = useAppTheme();
  const name = nameOf(item, words.t);
  /** @param {'row' | 'name'} on */
  const pressing = (on) => (/** @type {GestureResponderEvent} */ event) =>
    row.onPress(item, { withShift: hasShift(event), on });

  /** @param {PressableStateCallbackType & { hovered?: boolean }} state */
  function look({ pressed, hovered }) {
    const atRest = pressed || hovered ? colors.background : colors.surface;
    const themed = checked
      ? { backgroundColor: colors.secondaryContainer, borderColor: colors.surface }
      : { backgroundColor: atRest, borderColor: colors.outlineVariant };
    return [styles.row, themed, columns.some(({ under }) => under) && styles.twoLines];
  }

  const inBrowser = {
    'aria-rowindex': index + 2,
    /** @param {{ key: string, shiftKey: boolean, preventDefault: () => void }} event */
    onKeyDownCapture(event) {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      row.onStep(item, step, event.shiftKey);
    },
  };

  const [first] = columns;
  return (
    // The whole row takes a click. Keys and screen readers use the controls inside it.
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      testID={row.testID}
      onPress={pressing('row')}
      style={look}
      {...inBrowser}
    >
      {wasOpened && <View style={[styles.mark, { backgroundColor: colors.brass }]} />}
      {checked !== undefined && (
        <TickCell
          role="cell"
          label={name}
          checked={checked}
          onPress={(withShift) => row.onPress(item, { withShift, on: 'box' })}
        />
      )}
      <View role="rowheader" style={first.style}>
        <Pressable
          role="button"
          aria-label={name}
          ref={(button) => void (button ? buttons.set(item.id, button) : buttons.delete(item.id))}
          onPress={pressing('name')}
          style={styles.name}
        >
          {contentOf(first, item, words)}
        </Pressable>
      </View>
      <OtherCells item={item} columns={columns} />
    </Pressable>
  );
}

/** The table redraws at every step of a scroll, and a row only when its props have changed. */
export const TableRow = /** @type {typeof PlainRow} */ (memo(PlainRow));

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    // A click with Shift would select the text in between.
    userSelect: 'none',
  },
  twoLines: { minHeight: Math.max(ROW_HEIGHT, 44) },
  mark: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
  name: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
  },
});
