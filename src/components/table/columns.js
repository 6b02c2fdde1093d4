/** @import { ReactNode } from 'react' */
/** @import { ViewStyle } from 'react-native' */
/** @import { TextKey } from '../../i18n/catalogue' */
/** @import { formatsFor } from '../../i18n/format' */
/** @import { Translate } from '../../i18n/translate' */
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { space, touchTarget } from '../theme/theme';
import { hasMouse } from './pointer';

export const ROW_HEIGHT = hasMouse ? 32 : touchTarget;

/** @typedef {{ sort: string, order: 'asc' | 'desc' }} Sorting */
/** @typedef {{ t: Translate, format: ReturnType<typeof formatsFor> }} Words */

/**
 * @template Item
 * @typedef {object} Column
 * @property {TextKey} title
 * @property {(item: Item, words: Words) => ReactNode} cell Text is styled by the table.
 * @property {number} width
 * @property {number} [grow] Its share of the width that is left over.
 * @property {number} [from] The narrowest window that has room for it.
 * @property {boolean} [isFigure]
 * @property {Sorting} [sorting] What a first click on its heading asks for.
 */

/**
 * @template Item
 * @typedef {Column<Item> & { style: ViewStyle }} PlacedColumn
 */

/**
 * The columns that the window has room for, and always the one that the rows are sorted by.
 * @template Item
 * @param {Column<Item>[]} columns Keep it stable between renders.
 * @param {string} sort
 * @returns {PlacedColumn<Item>[]}
 */
export function useColumns(columns, sort) {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(
    () =>
      columns
        .filter(({ from = 0, sorting }) => width / fontScale >= from || sorting?.sort === sort)
        .map((column) => ({
          ...column,
          style: {
            flexBasis: column.width * fontScale,
            flexGrow: column.grow ?? 0,
            flexShrink: column.grow ? 4 : 1,
            minWidth: 0,
            justifyContent: 'center',
            alignItems: column.isFigure ? 'flex-end' : 'stretch',
            paddingHorizontal: space.sm,
          },
        })),
    [columns, sort, width, fontScale],
  );
}
