import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, widths } from './theme/theme';

/** @typedef {{ label: string, onPress: () => void }} MessageAction */

const useMessage = create(() => ({
  id: 0,
  text: '',
  action: /** @type {MessageAction | undefined} */ (undefined),
}));

/**
 * A short confirmation that outlives the screen which showed it. Whatever needs an answer belongs
 * in a Callout or a dialog.
 * @param {string} text
 * @param {MessageAction} [action]
 */
export function showMessage(text, action) {
  // A phone's keyboard would cover the message.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  useMessage.setState(({ id }) => ({ id: id + 1, text, action }));
}

export function clearMessage() {
  useMessage.setState({ text: '', action: undefined });
}

// Clear of the tab bar, or of the main action's bar, and of the notice.
const lift = 100;

export function MessageHost() {
  const { id, text, action } = useMessage();
  const { bottom } = useSafeAreaInsets();
  if (!text) return null;
  return (
    <Snackbar
      key={id}
      visible
      action={action}
      duration={action ? 8000 : 5000}
      onDismiss={clearMessage}
      wrapperStyle={[styles.wrapper, { paddingBottom: bottom + lift }]}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: widths.dialog, alignSelf: 'center' },
  snackbar: { borderRadius: radius.control },
});
