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
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n/translate';
import { ActionBar } from './ActionBar';
import { IconAction } from './ActionButton';
import { Box } from './bare';
import { HardwareBack } from './HardwareBack';
import { Masthead } from './Masthead';
import { ClearOfMessages } from './messages';
import { ScreenChrome } from './ScreenChrome';
import { space, useAppTheme, widths } from './theme/theme';
import { useRefresh } from './useRefresh';

// A browser has no pull gesture.
const refreshesByButton = Platform.OS === 'web';
// Any narrower, Refresh gives way to the screen's own actions: the browser can still reload.
const ROOM_FOR_EVERY_ICON = 360;
const TAB_BAR_HEIGHT = 80;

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
  const { width } = useWindowDimensions();
  const chrome = useContext(ScreenChrome);
  const refresh = useRefresh(props.onRefresh);
  const column = [styles.column, { maxWidth: wide ? widths.wide : widths.readable }];
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bar = { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant };
  const pulls = props.onRefresh && !refreshesByButton;
  const isCrowded = Boolean(props.actions) && width < ROOM_FOR_EVERY_ICON;
  // Tab reaches the buttons of a list or a report before its rows, of which there may be no end.
  const buttonsFirst = Platform.OS === 'web' && (wide || !scroll);

  const page = scroll ? (
    <ScrollView
      key="page"
      ref={scrollRef}
      style={sides}
      contentContainerStyle={[column, styles.page]}
      keyboardShouldPersistTaps="handled"
      // An iPhone's number pads have no key that closes them.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      refreshControl={pulls ? <RefreshControl {...refresh} /> : undefined}
      // Lets a keyboard scroll a page that has nothing to focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
    >
      {props.children}
    </ScrollView>
  ) : (
    <Box key="page" style={[styles.fill, column, sides]}>
      {props.children}
    </Box>
  );
  const foot = (
    <ClearOfMessages
      key="foot"
      below={chrome.aboveTabs ? TAB_BAR_HEIGHT + insets.bottom : 0}
      style={[sides, styles.bar, bar, { paddingBottom: chrome.aboveTabs ? 0 : insets.bottom }]}
    >
      <Box style={column}>
        <ActionBar mainAction={mainAction} secondaryAction={secondaryAction} footer={footer} />
      </Box>
    </ClearOfMessages>
  );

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
        {props.onRefresh && refreshesByButton && !isCrowded && (
          <IconAction
            icon={mdiRefresh}
            label={t('common.refresh')}
            loading={refresh.refreshing}
            onPress={refresh.onRefresh}
          />
        )}
        {chrome.actions}
      </Masthead>
      {props.onBack && <HardwareBack onPress={props.onBack} />}
      {chrome.banner}
      <Box style={[styles.fill, buttonsFirst && styles.upsideDown]}>
        {buttonsFirst ? [foot, page] : [page, foot]}
      </Box>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  upsideDown: { flexDirection: 'column-reverse' },
  column: { width: '100%', alignSelf: 'center' },
  page: { flexGrow: 1, padding: space.lg, gap: space.lg },
  bar: { borderTopWidth: 1 },
});
