/** @import { View } from 'react-native' */
import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

/** @type {Record<string, number | undefined>} */
const STEPS = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
  Home: -Infinity,
  End: Infinity,
};

/**
 * In a browser, makes a run of controls one Tab stop, within which the arrow keys move the focus.
 * @param {number} count
 * @param {number} [entry] The control that Tab comes to at first.
 * @returns {(index: number) => object} Props for each control.
 */
export function useArrowKeys(count, entry = 0) {
  const controls = useRef(/** @type {(View | null)[]} */ ([]));
  const [lastFocused, setLastFocused] = useState(/** @type {number | null} */ (null));
  /** @param {number} index */
  const nearest = (index) => clamp(index, 0, count - 1);
  if (Platform.OS !== 'web') return () => ({});

  return (index) => ({
    /** @param {View | null} control */
    ref(control) {
      controls.current[index] = control;
    },
    tabIndex: index === nearest(lastFocused ?? entry) ? 0 : -1,
    onFocus: () => setLastFocused(index),
    /** @param {{ key: string, altKey: boolean, metaKey: boolean, preventDefault: () => void }} event */
    onKeyDownCapture(event) {
      const step = STEPS[event.key];
      // With these keys held, an arrow is the browser's Back or Forward.
      if (!step || event.altKey || event.metaKey) return;
      event.preventDefault();
      controls.current[nearest(index + step)]?.focus();
    },
  });
}
