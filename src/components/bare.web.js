// In a browser every View and Text sets up touch handling, measuring and a paint layer of its own,
// which is most of what a row costs to draw.
/** @import { BareTextProps, BoxProps, GlyphProps } from './bare.js' */
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';

/** @param {BoxProps} props */
export const Box = ({ style, testID, children }) =>
  createElement('div', { style: [styles.box$raw, style], testID, children });

/** @param {BareTextProps} props */
export const BareText = ({ style, children }) =>
  createElement('div', { style: [styles.text$raw, style], children });

/** @param {GlyphProps} props */
export function Glyph({ path, size, color }) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <path d={path} fill={color} />
    </svg>
  );
}

// React Native's defaults. A name that ends in $raw makes one class, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    border: '0 solid',
  },
  text$raw: { boxSizing: 'border-box', whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
});
