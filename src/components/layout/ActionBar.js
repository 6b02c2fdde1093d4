/** @import { ReactNode } from 'react' */
/** @import { Action } from '../controls/ActionButton' */
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { Muted } from '../text/Muted';
import { limitedGrowth, space } from '../theme/theme';
import { useIsWide } from '../theme/useIsWide';
import { MoreActions } from './MoreActions';

/**
 * A long message scrolls, rather than take more of the window than this. Large text gets less,
 * since the masthead and the buttons have grown too.
 */
const FOOTER_SHARE = { usual: 0.4, largeText: 0.25 };

/**
 * The foot of a screen: its buttons and the private-product notice, on one line where there is room.
 * @param {object} props
 * @param {Action | false | null} [props.mainAction]
 * @param {Action | false | null} [props.secondaryAction]
 * @param {(Action | false)[]} [props.moreActions]
 * @param {ReactNode} [props.footer]
 */
export function ActionBar({ mainAction, secondaryAction, moreActions = [], footer }) {
  const t = useT();
  const isWide = useIsWide();
  const { fontScale, height } = useWindowDimensions();
  const maxHeight = height * FOOTER_SHARE[fontScale > 1 ? 'largeText' : 'usual'];
  const more = moreActions.filter((action) => action !== false);
  const hasButtons = Boolean(mainAction || secondaryAction) || more.length > 0;
  const inLine = isWide && hasButtons;
  const button = isWide ? styles.wideButton : styles.button;
  return (
    <View style={[styles.bar, (hasButtons || Boolean(footer)) && styles.filled]}>
      {footer && (
        <ScrollView style={{ maxHeight }} keyboardShouldPersistTaps="handled" persistentScrollbar>
          {footer}
        </ScrollView>
      )}
      <View style={inLine && styles.line}>
        {hasButtons && (
          <View style={styles.buttons}>
            {secondaryAction && (
              <ActionButton mode="outlined" compact={!isWide} style={button} {...secondaryAction} />
            )}
            <MoreActions actions={more} style={!isWide && styles.button} />
            {mainAction && (
              <ActionButton mode="contained" compact={!isWide} style={button} {...mainAction} />
            )}
          </View>
        )}
        <Muted
          variant="bodySmall"
          style={inLine ? styles.noticeBeside : styles.notice}
          {...limitedGrowth}
        >
          {t('common.notice')}
        </Muted>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, gap: space.sm },
  filled: { paddingTop: space.sm },
  line: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.lg,
    paddingBottom: space.sm,
  },
  buttons: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  button: { flexGrow: 1 },
  wideButton: { minWidth: 160 },
  notice: { textAlign: 'center', paddingVertical: 6 },
  noticeBeside: { flex: 1, minWidth: 140 },
});
