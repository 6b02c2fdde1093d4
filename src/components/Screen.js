/** @import { ReactNode, Ref } from 'react' */
/** @import { Action } from './ActionButton' */
import { mdiRefresh } from '@mdi/js';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n/translate';
import { ActionButton, IconAction } from './ActionButton';
import { Masthead } from './Masthead';
import { Muted } from './Muted';
import { ScreenChrome } from './ScreenChrome';
import { space, useAppTheme, widths } from './theme/theme';
import { useIsWide } from './theme/useIsWide';
import { useRefresh } from './useRefresh';

// A browser has no pull gesture.
const refreshesByButton = Platform.OS === 'web';

/**
 * The frame of every screen: masthead, page, main action and the private-product notice.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {ReactNode} [props.leading] Before the title, such as a logo.
 * @param {ReactNode} [props.actions] IconActions for the masthead.
 * @param {() => void} [props.onBack] Replaces going back, such as to leave a step or a selection.
 * @param {() => unknown} [props.onRefresh]
 * @param {boolean} [props.scroll] False when the child scrolls by itself, as PagedList does.
 * @param {Ref<ScrollView>} [props.scrollRef] To bring a part of the page into view.
 * @param {boolean} [props.wide] For lists and reports, which use the room of a large screen.
 * @param {Action | false | null} [props.mainAction]
 * @param {Action | false | null} [props.secondaryAction]
 * @param {ReactNode} [props.footer] Stays in view, above the main action.
 * @param {ReactNode} props.children
 */
export function Screen({
  scroll = true,
  scrollRef,
  wide,
  mainAction,
  secondaryAction,
  footer,
  ...props
}) {
  const t = useT();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const chrome = useContext(ScreenChrome);
  const refresh = useRefresh(props.onRefresh);
  const column = [styles.column, { maxWidth: wide ? widths.wide : widths.readable }];
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const hasBar = Boolean(mainAction || secondaryAction || footer);
  const bar = { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant };
  const button = isWide ? styles.wideButton : styles.button;
  const pulls = props.onRefresh && !refreshesByButton;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <Masthead
        title={props.title}
        subtitle={props.subtitle}
        leading={props.leading}
        onBack={props.onBack ?? chrome.onBack}
        column={column}
      >
        {props.actions}
        {props.onRefresh && refreshesByButton && (
          <IconAction
            icon={mdiRefresh}
            label={t('common.refresh')}
            loading={refresh.refreshing}
            onPress={refresh.onRefresh}
          />
        )}
        {chrome.actions}
      </Masthead>
      {chrome.banner}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          style={sides}
          contentContainerStyle={[column, styles.page]}
          keyboardShouldPersistTaps="handled"
          refreshControl={pulls ? <RefreshControl {...refresh} /> : undefined}
          // Lets a keyboard scroll a page that has nothing to focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
        >
          {props.children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, column, sides]}>{props.children}</View>
      )}
      <View
        style={[sides, styles.bar, bar, { paddingBottom: chrome.aboveTabs ? 0 : insets.bottom }]}
      >
        {hasBar && (
          <View style={[column, styles.footer]}>
            {footer}
            <View style={styles.buttons}>
              {secondaryAction && (
                <ActionButton mode="outlined" style={button} {...secondaryAction} />
              )}
              {mainAction && <ActionButton mode="contained" style={button} {...mainAction} />}
            </View>
          </View>
        )}
        <Muted variant="bodySmall" style={styles.notice} maxFontSizeMultiplier={1.5}>
          {t('common.notice')}
        </Muted>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  page: { flexGrow: 1, padding: space.lg, gap: space.lg },
  bar: { borderTopWidth: 1 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  button: { flexGrow: 1 },
  wideButton: { minWidth: 180 },
  notice: { textAlign: 'center', paddingVertical: 6, paddingHorizontal: space.lg },
});
