/** @import { Source } from './PrivateImage' */
import { mdiClose, mdiFileDocumentOutline, mdiImageOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, TouchableRipple } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { Muted } from '../text/Muted';
import { StatusChip } from '../text/StatusChip';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';
import { PrivateImage } from './PrivateImage';

/**
 * @typedef {object} Tile
 * @property {string} key
 * @property {string} name
 * @property {string | null} [uri] A picture on this device.
 * @property {Source} [thumbnail] A picture on the server, with `picture` as its full size.
 * @property {Source} [picture]
 * @property {boolean} [isDocument]
 * @property {string} [caption] Who added it and when, for the viewer.
 * @property {number} [progress] From 0 to 1, while it is being sent.
 * @property {'waiting' | 'failed'} [state]
 * @property {() => unknown} [onRemove]
 * @property {() => unknown} [onDownload]
 */

const SIDE = 100;

/** @param {{ tile: Tile, onOpen?: () => unknown }} props */
export function FileTile({ tile, onOpen }) {
  const t = useT();
  const { colors } = useAppTheme();
  const { name, uri, progress, state, onRemove, isDocument } = tile;
  const source = isDocument ? null : (tile.thumbnail ?? (uri && { uri }));
  const frame = {
    backgroundColor: colors.surfaceVariant,
    borderColor: state === 'failed' ? colors.error : colors.outlineVariant,
  };
  return (
    <View style={styles.tile} testID="file-tile">
      <TouchableRipple
        role="button"
        aria-label={t('attachments.open', { name })}
        borderless
        disabled={!onOpen}
        onPress={onOpen}
        style={[styles.frame, frame]}
      >
        <View style={styles.content}>
          <Icon
            source={isDocument ? mdiFileDocumentOutline : mdiImageOutline}
            size={32}
            color={colors.onSurfaceVariant}
          />
          {source ? <PrivateImage source={source} alt="" style={StyleSheet.absoluteFill} /> : null}
        </View>
      </TouchableRipple>
      {progress !== undefined && (
        <View style={styles.progress} aria-label={t('attachments.sending', { name })} role="status">
          <ProgressBar progress={progress} aria-label={name} />
        </View>
      )}
      <Muted variant="bodySmall" numberOfLines={2}>
        {name}
      </Muted>
      {state && (
        <StatusChip
          tone={state === 'failed' ? 'danger' : 'warning'}
          label={t(`attachments.${state}`)}
        />
      )}
      {onRemove && (
        <TouchableRipple
          role="button"
          aria-label={t('attachments.removeNamed', { name })}
          borderless
          onPress={() => onRemove()}
          style={styles.remove}
        >
          <View style={[styles.disc, { backgroundColor: colors.inverseSurface }]}>
            <Icon source={mdiClose} size={16} color={colors.inverseOnSurface} />
          </View>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIDE, gap: space.xs },
  frame: { height: SIDE, borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  progress: { height: 4 },
  remove: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: space.xs, borderRadius: 12 },
});
