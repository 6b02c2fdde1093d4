/** @import { ReactNode } from 'react' */
import { useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Longer than the gap in a double tap, and shorter than it takes to read a screen and aim. */
export const TAP_PAUSE_MS = 400;

const useIsPaused = create(() => false);
/** @type {ReturnType<typeof setTimeout> | undefined} */
let timer;

export function resumeTaps() {
  clearTimeout(timer);
  useIsPaused.setState(false);
}

function pauseTaps() {
  clearTimeout(timer);
  timer = setTimeout(resumeTaps, TAP_PAUSE_MS);
  useIsPaused.setState(true);
}

/**
 * Ignores taps for a moment when the caller appears, and whenever `shown` changes: they were meant
 * for what stood there before.
 * @param {unknown} shown
 */
export function useTapPause(shown) {
  useLayoutEffect(() => pauseTaps(), [shown]);
}

const inBrowser = Platform.OS === 'web';

/**
 * The second click of a double click must not take the focus from a dialog's field.
 * @type {object}
 */
const keepsFocus = { onMouseDown: (/** @type {Event} */ event) => event.preventDefault() };

/**
 * Takes no taps during a pause. One stands round the screens, and one inside each modal, which is a
 * window of its own. Its coming and its going each start a pause.
 * @param {{ children: ReactNode }} props
 */
export function TapGuard({ children }) {
  const isPaused = useIsPaused();
  useLayoutEffect(() => {
    pauseTaps();
    return pauseTaps;
  }, []);
  return (
    <View
      testID="tap-guard"
      collapsable={false}
      style={[styles.fill, isPaused && !inBrowser && styles.untouchable]}
    >
      {children}
      {/* In a browser, children can overrule their parent's `pointerEvents`. */}
      {isPaused && inBrowser && <View style={StyleSheet.absoluteFill} {...keepsFocus} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, untouchable: { pointerEvents: 'none' } });
