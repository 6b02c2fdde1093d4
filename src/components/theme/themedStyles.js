/** @import { AppTheme } from './theme' */
import { StyleSheet } from 'react-native';
import { useAppTheme } from './theme';

/**
 * A hook for styles that depend on the theme, built once for each. A browser draws these faster
 * than styles written in place, which it has to parse for every element.
 * @template {StyleSheet.NamedStyles<Styles>} Styles
 * @param {(theme: AppTheme) => Styles} build
 * @returns {() => Styles}
 */
export function themedStyles(build) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useAppTheme();
    if (!sheets.has(theme.colors)) sheets.set(theme.colors, StyleSheet.create(build(theme)));
    return sheets.get(theme.colors);
  };
}
