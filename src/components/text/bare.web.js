// In a browser every View and Text sets up touch handling, measuring and a paint layer of its own,
// which is most of what a row costs to draw.
/** @import { BareTextProps, BoxProps, GlyphProps } from './bare.js' */
import { StyleSheet } from 'react-native-web';

/** @param {BoxProps} props */
export function Box({ style, testID, children }) {
  const [className, inline] = StyleSheet([styles.box$raw, style]);
  return (
    <div className={className} style={inline} data-testid={testID}>
      {children}
    </div>
  );
}

/** @param {BareTextProps} props */
export function BareText({ style, children }) {
  const [className, inline] = StyleSheet([styles.text$raw, style]);
  return (
    <div className={className} style={inline}>
      {children}
    </div>
  );
}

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
