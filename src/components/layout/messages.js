/** @import { ViewProps } from 'react-native' */
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { radius, widths } from '../theme/theme';

const useMessage = create(() => ({ id: 0, text: '' }));

/**
 * A short confirmation that outlives the screen which showed it. Whatever needs an answer belongs
 * in a Callout or a dialog.
 * @param {string} text
 */
export function showMessage(text) {
  // A phone's keyboard would cover the message.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  useMessage.setState(({ id }) => ({ id: id + 1, text }));
}

export function clearMessage() {
  useMessage.setState({ text: '' });
}

/** How much of the window's bottom the current screen's buttons and tabs take. */
const useTakenHeight = create(() => 0);

/**
 * The foot of a screen, which messages then stay above.
 * @param {ViewProps & { below: number }} props `below` is the height of what lies under it.
 */
export function ClearOfMessages({ below, ...view }) {
  // The crash screen can stand outside any navigator.
  const navigation = useContext(NavigationContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const report = () => useTakenHeight.setState(height + below, true);
    if (navigation?.isFocused()) report();
    return navigation?.addListener('focus', report);
  }, [navigation, height, below]);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...view} />;
}

export function MessageHost() {
  const { id, text } = useMessage();
  const paddingBottom = useTakenHeight();
  if (!text) return null;
  return (
    <Snackbar
      key={id}
      visible
      duration={5000}
      onDismiss={clearMessage}
      wrapperStyle={[styles.wrapper, { paddingBottom }]}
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
