// The only way to cover the screen. A phone shows one native modal at most: iOS ignores a second
// one beside the first, and dismisses only the upper of two nested ones that close together, which
// leaves an empty one over the app.
/** @import { ReactNode } from 'react' */
import { createContext, use, useId, useLayoutEffect, useState } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/**
 * @typedef {{ label: string, onRequestClose: () => void, children: ReactNode }} OverlayProps
 * @typedef {Map<string, OverlayProps>} Layers the lowest first
 */

/** iOS also ignores a modal that is presented while another is being dismissed. */
const DISMISSAL_MS = 100;

const useTurns = create(() => ({ waiting: /** @type {string[]} */ ([]), isDismissing: false }));
/** @type {ReturnType<typeof setTimeout> | undefined} */
let timer;

export function endDismissal() {
  clearTimeout(timer);
  useTurns.setState({ isDismissing: false });
}

/** @param {(waiting: string[]) => string[]} change */
function changeTurns(change) {
  const { waiting: before, isDismissing } = useTurns.getState();
  const waiting = change(before);
  const dismisses = Platform.OS === 'ios' && before.length > 0 && before.at(-1) !== waiting.at(-1);
  useTurns.setState({ waiting, isDismissing: isDismissing || dismisses });
  if (!dismisses) return;
  clearTimeout(timer);
  timer = setTimeout(endDismissal, DISMISSAL_MS);
}

/** Of overlays that stand side by side, the latest shows and the others wait for it to close. */
function useHasTurn() {
  const id = useId();
  useLayoutEffect(() => {
    changeTurns((waiting) => [...waiting, id]);
    return () => changeTurns((waiting) => waiting.filter((each) => each !== id));
  }, [id]);
  return useTurns(({ waiting, isDismissing }) => !isDismissing && waiting.at(-1) === id);
}

const ChangeLayers = createContext(
  /** @type {((change: (layers: Layers) => Layers) => void) | null} */ (null),
);

/** @param {OverlayProps} props */
function NativeModal(props) {
  const [layers, changeLayers] = useState(/** @type {Layers} */ (new Map()));
  if (!useHasTurn()) return null;
  const all = [/** @type {const} */ (['base', props]), ...layers];
  const [topId, top] = all[all.length - 1];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={top.onRequestClose}
    >
      <ChangeLayers value={changeLayers}>
        {all.map(([id, { children }]) => (
          <View key={id} style={StyleSheet.absoluteFill} aria-hidden={id !== topId}>
            {children}
          </View>
        ))}
      </ChangeLayers>
    </Modal>
  );
}

/**
 * Drawn by the modal around it. So it sees no context that is provided inside that modal, and a
 * text box in it must hold its own text, or its cursor jumps.
 * @param {OverlayProps} props
 */
function Layer(props) {
  const id = useId();
  const changeLayers = use(ChangeLayers);
  useLayoutEffect(() => {
    changeLayers?.((layers) => new Map(layers).set(id, props));
  }, [changeLayers, id, props]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => changeLayers?.((layers) => new Map([...layers].filter(([key]) => key !== id)));
  }, [changeLayers, id]);
  return null;
}

/**
 * Covers the app while it is mounted. It may stand inside another.
 * @param {OverlayProps} props
 */
export function Overlay(props) {
  return use(ChangeLayers) ? <Layer {...props} /> : <NativeModal {...props} />;
}
