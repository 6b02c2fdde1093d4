import { mdiBellOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { IconAction } from './ActionButton';
import { space, touchTarget, useAppTheme } from '../theme/theme';

const LARGEST_SHOWN = 99;

/** @param {{ unread: number, onPress: () => unknown }} props */
export function Bell({ unread, onPress }) {
  const t = useT();
  const { colors } = useAppTheme();
  const label = unread > 0 ? t('notifications.bell', { count: unread }) : t('notifications.title');
  const ground = { backgroundColor: colors.error, borderColor: colors.masthead };
  return (
    <View>
      <IconAction icon={mdiBellOutline} label={label} onPress={onPress} />
      {unread > 0 && (
        <View aria-hidden style={[styles.badge, ground]}>
          <Text
            variant="labelSmall"
            maxFontSizeMultiplier={1.3}
            style={[styles.figure, { color: colors.onError }]}
          >
            {unread > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    // The badge grows to the right from the bell's middle, so a larger number never covers it.
    top: space.xs,
    left: touchTarget / 2,
    minWidth: 20,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: 12,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  figure: { lineHeight: 14, letterSpacing: 0 },
});
