/** @import { TextInputKeyPressEvent } from 'react-native' */
import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

/** How the form around a text box is sent. */
export const SubmitOnEnter = createContext(/** @type {(() => unknown) | null} */ (null));

/**
 * In a browser, Enter sends the form, and Ctrl+Enter does where Enter starts a new line.
 * @param {boolean | undefined} multiline
 * @returns {((event: TextInputKeyPressEvent) => void) | undefined}
 */
export function useSubmitOnEnter(multiline) {
  const submit = useContext(SubmitOnEnter);
  if (!submit || Platform.OS !== 'web') return undefined;
  return (event) => {
    /** @type {{ key: string, ctrlKey?: boolean, metaKey?: boolean, isComposing?: boolean }} */
    const { key, ctrlKey, metaKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || isComposing || (multiline && !ctrlKey && !metaKey)) return;
    event.preventDefault();
    submit();
  };
}
