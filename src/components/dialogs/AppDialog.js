/** @import { ReactNode } from 'react' */
/** @import { Action } from '../controls/ActionButton' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Surface, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { keepFocus } from '../keyboard/keepFocus';
import { TapGuard } from '../layout/TapGuard';
import { limitedGrowth, radius, space, useAppTheme, widths } from '../theme/theme';
import { useIsZoomed } from '../theme/useIsZoomed';
import { Overlay } from './Overlay';

/**
 * @typedef {object} DialogProps
 * @property {boolean} [visible]
 * @property {string} title
 * @property {() => void} onDismiss
 * @property {string} [dismissLabel]
 * @property {Action | false} [action]
 * @property {ReactNode} [header] Stays in view while the content scrolls, such as a search box.
 * @property {boolean} [rows] The content is Rows, which run from edge to edge.
 * @property {boolean} [overAnyScreen] Shows even while its own screen lies under another.
 * @property {ReactNode} [children]
 */

/**
 * A Material dialog in an Overlay. Paper's own Dialog neither holds the focus, nor closes
 * on Escape, nor moves out of the keyboard's way.
 * @param {DialogProps} props
 */
export function AppDialog({ visible = true, title, onDismiss, dismissLabel, action, ...content }) {
  const t = useT();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isZoomed = useIsZoomed();
  // A push or a link can open another screen. The dialog then waits, with its typed text, for Back.
  const isOnTop = useIsFocused();
  const isOpen = visible && (isOnTop || content.overAnyScreen);
  useEffect(() => (isOpen ? keepFocus : undefined), [isOpen]);
  if (!isOpen) return null;
  // Closing now would hide whether the save went through.
  const isBusy = Boolean(action && action.loading);
  const dismiss = () => isBusy || onDismiss();
  const margin = isZoomed ? space.xs : space.lg;
  const sides = { paddingHorizontal: isZoomed ? space.md : space.xl };
  const padding = content.rows ? !isZoomed && styles.rows : [styles.content, sides];
  return (
    <Overlay label={title} onRequestClose={dismiss}>
      <TapGuard>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.centre,
            { marginHorizontal: margin, marginTop: top + margin, marginBottom: bottom + margin },
          ]}
        >
          <Surface
            elevation={3}
            mode="flat"
            style={styles.dialog}
            accessibilityViewIsModal
            testID="dialog"
          >
            <Text
              variant={isZoomed ? 'titleLarge' : 'headlineSmall'}
              role="heading"
              {...limitedGrowth}
              style={[styles.title, sides]}
            >
              {title}
            </Text>
            {content.header && <View style={[styles.header, sides]}>{content.header}</View>}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
              {content.children}
            </ScrollView>
            <View style={[styles.actions, sides]}>
              <ActionButton
                label={dismissLabel ?? t('common.cancel')}
                disabled={isBusy}
                onPress={onDismiss}
              />
              {action && <ActionButton mode="contained" {...action} />}
            </View>
          </Surface>
        </KeyboardAvoidingView>
      </TapGuard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: widths.dialog, flexShrink: 1, borderRadius: radius.dialog },
  title: { paddingTop: space.xl, paddingBottom: space.md },
  header: { paddingBottom: space.sm },
  content: { paddingBottom: space.xs, gap: space.lg },
  rows: { paddingHorizontal: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingLeft: space.xs,
  },
});
