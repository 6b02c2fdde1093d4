/** @import { ReactNode, Ref } from 'react' */
/** @import { Action } from '../controls/ActionButton' */
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFoot } from './ScreenFoot';
import { ScreenTop } from './ScreenTop';
import { useTapPause } from './TapGuard';
import { space, useAppTheme, widths } from '../theme/theme';
import { useIsZoomed } from '../theme/useIsZoomed';
import { useRefresh } from '../lists/useRefresh';

const inBrowser = Platform.OS === 'web';

/**
 * In a low or zoomed window, the filters and buttons would leave a list no room for its rows.
 * The screen then scrolls as a whole.
 * @type {{ frame: object, body: object }}
 */
const roomForRows = { frame: { overflowX: 'hidden', overflowY: 'auto' }, body: { minHeight: 440 } };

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
 * @param {boolean | 'table'} [props.wide] For lists and reports, which use the room of a large screen.
 * @param {Action | false | null} [props.mainAction]
 * @param {Action | false | null} [props.secondaryAction]
 * @param {(Action | false)[]} [props.moreActions] Behind one button, where they do not all fit.
 * @param {ReactNode} [props.footer] Stays in view, above the main action.
 * @param {string} [props.stage] Changes when the screen's buttons take on other meanings.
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
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isZoomed = useIsZoomed();
  const refresh = useRefresh(props.onRefresh);
  useTapPause(props.stage);
  const column = wide === 'table' ? styles.table : wide ? styles.wide : styles.readable;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  // A browser has no pull gesture, and gets a button instead.
  const pulls = props.onRefresh && !inBrowser;
  // Tab reaches the buttons of a list or a report before its rows, of which there may be no end.
  const buttonsFirst = inBrowser && (wide || !scroll);
  const kept = inBrowser && !scroll ? roomForRows : null;

  const page = scroll ? (
    <ScrollView
      key="page"
      ref={scrollRef}
      style={sides}
      contentContainerStyle={[column, styles.page, isZoomed && styles.zoomed]}
      keyboardShouldPersistTaps="handled"
      // An iPhone's number pads have no key that closes them.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      refreshControl={pulls ? <RefreshControl {...refresh} /> : undefined}
      // Lets a keyboard scroll a page that has nothing to focus.
      tabIndex={inBrowser ? 0 : undefined}
    >
      {props.children}
    </ScrollView>
  ) : (
    <View key="page" style={[styles.fill, column, sides]}>
      {props.children}
    </View>
  );
  const foot = (
    <ScreenFoot
      key="foot"
      column={column}
      mainAction={mainAction}
      secondaryAction={secondaryAction}
      moreActions={props.moreActions}
      footer={footer}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, kept?.frame, { backgroundColor: colors.background }]}
    >
      <ScreenTop
        title={props.title}
        subtitle={props.subtitle}
        leading={props.leading}
        actions={props.actions}
        onBack={props.onBack}
        onRefresh={inBrowser && props.onRefresh ? refresh.onRefresh : undefined}
        refreshing={refresh.refreshing}
        column={column}
      />
      <View style={[styles.fill, kept?.body, buttonsFirst && styles.upsideDown]}>
        {buttonsFirst ? [foot, page] : [page, foot]}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  upsideDown: { flexDirection: 'column-reverse' },
  readable: { width: '100%', maxWidth: widths.readable, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: widths.wide, alignSelf: 'center' },
  table: { width: '100%', maxWidth: widths.table, alignSelf: 'center' },
  page: { flexGrow: 1, padding: space.lg, gap: space.lg },
  zoomed: { paddingHorizontal: space.xs },
});
