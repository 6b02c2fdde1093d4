// The cheapest elements that the platform has, for what a list repeats. On a phone they are the
// usual ones.
/** @import { ComponentType } from 'react' */
/** @import { TextProps, ViewProps } from 'react-native' */
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** @typedef {Pick<ViewProps, 'style' | 'testID' | 'children'>} BoxProps */
/** @typedef {Pick<TextProps, 'style' | 'selectable' | 'maxFontSizeMultiplier' | 'children'>} BareTextProps */
/** @typedef {{ path: string, size: number, color?: string }} GlyphProps */

/**
 * A View that only lays out and paints its children. None of them may be placed absolutely.
 * @type {ComponentType<BoxProps>}
 */
export const Box = View;

/** @type {ComponentType<BareTextProps>} */
export const BareText = Text;

/** @param {GlyphProps} props */
export function Glyph({ path, size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={path} fill={color} />
    </Svg>
  );
}
