/** @import { ReactNode } from 'react' */
/** @import { ViewStyle } from 'react-native' */
/** @import { TextKey } from '../../i18n/catalogue' */
/** @import { formatsFor } from '../../i18n/format' */
/** @import { Translate } from '../../i18n/translate' */
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { space, touchTarget } from '../theme/theme';
import { hasMouse } from '../keyboard/pointer';

export const ROW_HEIGHT = hasMouse ? 32 : touchTarget;

/** @typedef {{ sort: string, order: 'asc' | 'desc' }} Sorting */
/** @typedef {{ t: Translate, format: ReturnType<typeof formatsFor> }} Words */

/**
 * @template Item
 * @typedef {object} Column
 * @property {TextKey} title
 * @property {(item: Item, words: Words, small?: boolean) => ReactNode} cell Text is styled by the table.
 * @property {number} width
 * @property {number} [grow] Its share of the width that is left over.
 * @property {number} [from] The narrowest window that has room for it.
 * @property {boolean} [tucks] In a narrower window, it stands under the column before it.
 * @property {(item: Item) => string} [fits] The column widens until this text is whole in every row.
 * @property {boolean} [isFigure]
 * @property {Sorting} [sorting] What a first click on its heading asks for.
 */

/**
 * @template Item
 * @typedef {Column<Item> & { style: ViewStyle, under?: Column<Item>['cell'] }} PlacedColumn
 */

const CHARACTER_WIDTH = 8;

/**
 * The columns that the window has room for.
 * @template Item
 * @param {Column<Item>[]} columns Keep it stable between renders.
 * @param {Item[]} items
 * @returns {PlacedColumn<Item>[]}
 */
export function useColumns(columns, items) {
  const { width, fontScale } = useWindowDimensions();
  const fits = columns.find((column) => column.fits)?.fits;
  const longest = items.reduce((most, item) => Math.max(most, fits?.(item).length ?? 0), 0);
  return useMemo(() => {
    /** @param {Column<Item>} column */
    const hasRoom = ({ from = 0 }) => width / fontScale >= from;
    return columns.flatMap((column, index) => {
      if (!hasRoom(column)) return [];
      const next = columns[index + 1];
      const needed = column.fits ? longest * CHARACTER_WIDTH + 2 * space.sm : 0;
      /** @type {ViewStyle} */
      const style = {
        flexBasis: Math.max(column.width, needed) * fontScale,
        flexGrow: column.grow ?? 0,
        flexShrink: column.grow ? 1 : 0,
        minWidth: 0,
        justifyContent: 'center',
        alignItems: column.isFigure ? 'flex-end' : 'stretch',
        paddingHorizontal: space.sm,
      };
      return { ...column, style, under: next?.tucks && !hasRoom(next) ? next.cell : undefined };
    });
  }, [columns, longest, width, fontScale]);
}
