import {
  mdiAlertCircleOutline,
  mdiChevronRight,
  mdiCloudOffOutline,
  mdiCloudUploadOutline,
  mdiPencilOutline,
} from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { limitedGrowth, space, touchTarget, useAppTheme, widths } from '../theme/theme';

/** @typedef {{online: boolean, sending: boolean, waiting: number, refused: number, drafts?: number}} SyncStatus */

/** @param {SyncStatus} status */
function lookOf({ online, waiting, refused }) {
  if (refused > 0) return /** @type {const} */ ({ tone: 'danger', icon: mdiAlertCircleOutline });
  if (online && waiting === 0)
    return /** @type {const} */ ({ tone: 'neutral', icon: mdiPencilOutline });
  return /** @type {const} */ ({
    tone: waiting > 0 ? 'warning' : 'neutral',
    icon: online ? mdiCloudUploadOutline : mdiCloudOffOutline,
  });
}

/**
 * One quiet line about the connection and unsent work. With nothing to say it takes no room.
 * @param {SyncStatus & {showsCopy: boolean, onPress?: () => void}} props
 */
export function SyncStrip({ showsCopy, onPress, ...status }) {
  const t = useT();
  const { online, sending, waiting, refused, drafts = 0 } = status;
  const { tone, icon } = lookOf(status);
  const { text: color, ground } = useAppTheme().tones[tone];
  const hasWork = waiting + refused + drafts > 0;
  if (online && !hasWork) return null;

  const progress = online && sending ? 'offline.banner.sending' : 'offline.banner.waiting';
  const message = [
    !online && t('offline.banner.offline'),
    !hasWork && showsCopy && t('offline.banner.savedCopy'),
    waiting > 0 && t(progress, { count: waiting }),
    refused > 0 && t('offline.banner.refused', { count: refused }),
    drafts > 0 && t('offline.banner.drafts', { count: drafts }),
  ];
  const opens = hasWork && onPress;
  const line = (
    <View style={[styles.line, opens && styles.target]}>
      <View>
        <Icon source={icon} size={18} color={color} />
      </View>
      <Text variant="labelLarge" {...limitedGrowth} style={[styles.text, { color }]}>
        {message.filter(Boolean).join(' · ')}
      </Text>
      <View>{opens && <Icon source={mdiChevronRight} size={18} color={color} />}</View>
    </View>
  );
  return (
    <View aria-live="polite" testID="sync-banner" style={{ backgroundColor: ground }}>
      {opens ? (
        <TouchableRipple role="button" onPress={onPress}>
          {line}
        </TouchableRipple>
      ) : (
        line
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: widths.wide,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  target: { minHeight: touchTarget },
  text: { flexShrink: 1 },
});
