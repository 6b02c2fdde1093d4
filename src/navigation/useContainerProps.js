import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { keepFocus } from '../components/keyboard/keepFocus';
import { useAppTheme } from '../components/theme/theme';
import { useT } from '../i18n/translate';

/** What both navigation containers share: our colours, and a browser's title and focus. */
export function useContainerProps() {
  const t = useT();
  const { dark, colors } = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    }),
    [dark, colors],
  );
  /** @param {{ title?: string } | undefined} options */
  const formatter = (options) =>
    [options?.title, t('common.productName')].filter(Boolean).join(' · ');
  return { theme, documentTitle: { formatter }, onStateChange: keepFocus };
}

/** Screens draw their own masthead. Without `flex`, a browser scrolls the whole page. */
export const stackOptions = { headerShown: false, cardStyle: { flex: 1 } };
