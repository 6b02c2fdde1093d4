import { Platform, useWindowDimensions } from 'react-native';
import { limitedGrowth } from './theme';

// A browser that enlarges text alone does not say so, but it can measure the longest word.
const measured = /** @type {const} */ ({ minWidth: 'auto', maxWidth: '100%' });

/**
 * The style of a heading in a row that wraps: it takes a line of its own rather than break a word.
 * @param {number} width What its longest word is likely to need, at the usual text size.
 */
export function useRoomForWords(width) {
  const { fontScale } = useWindowDimensions();
  const growth = Math.min(fontScale, limitedGrowth.maxFontSizeMultiplier);
  return { flexGrow: 1, flexBasis: width * growth, ...(Platform.OS === 'web' && measured) };
}
