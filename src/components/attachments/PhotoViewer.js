/** @import { Tile } from './FileTile' */
import {
  mdiChevronLeft,
  mdiChevronRight,
  mdiClose,
  mdiMagnifyMinusOutline,
  mdiMagnifyPlusOutline,
  mdiTrayArrowDown,
} from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../i18n/translate';
import { IconAction } from '../controls/ActionButton';
import { Overlay } from '../dialogs/Overlay';
import { TapGuard } from '../layout/TapGuard';
import { Muted } from '../text/Muted';
import { darkTheme, limitedGrowth, space } from '../theme/theme';
import { ZoomedPhoto } from './ZoomedPhoto';

/**
 * @param {object} props
 * @param {Tile[]} props.photos
 * @param {number} props.index
 * @param {(index: number) => void} props.onShow
 * @param {() => void} props.onClose
 */
export function PhotoViewer({ photos, index, onShow, onClose }) {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomedKey, setZoomedKey] = useState('');
  const { key, name, caption, picture, uri, onDownload } = photos[index];
  const zoomed = zoomedKey === key;
  if (!useIsFocused()) return null;
  return (
    <Overlay label={name} onRequestClose={onClose}>
      <ThemeProvider theme={darkTheme}>
        <TapGuard>
          <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]} testID="viewer">
            <View style={styles.bar}>
              <IconAction icon={mdiClose} label={t('attachments.viewer.close')} onPress={onClose} />
              <View style={styles.titles}>
                <Text variant="titleMedium" role="heading" numberOfLines={1}>
                  {name}
                </Text>
                {caption ? <Muted variant="bodySmall">{caption}</Muted> : null}
              </View>
              <IconAction
                icon={zoomed ? mdiMagnifyMinusOutline : mdiMagnifyPlusOutline}
                label={t(zoomed ? 'attachments.viewer.zoomOut' : 'attachments.viewer.zoomIn')}
                onPress={() => setZoomedKey(zoomed ? '' : key)}
              />
              {onDownload && (
                <IconAction
                  icon={mdiTrayArrowDown}
                  label={t('attachments.viewer.save')}
                  onPress={onDownload}
                />
              )}
            </View>
            <ZoomedPhoto
              key={key}
              name={name}
              source={picture ?? { uri: uri ?? '' }}
              zoomed={zoomed}
            />
            {photos.length > 1 && (
              <View style={styles.bar}>
                <IconAction
                  icon={mdiChevronLeft}
                  label={t('attachments.viewer.previous')}
                  onPress={() => onShow((index || photos.length) - 1)}
                />
                <Text variant="bodyMedium" aria-live="polite">
                  {t('attachments.viewer.position', { position: index + 1, total: photos.length })}
                </Text>
                <IconAction
                  icon={mdiChevronRight}
                  label={t('attachments.viewer.next')}
                  onPress={() => onShow((index + 1) % photos.length)}
                />
              </View>
            )}
            <Muted variant="bodySmall" style={styles.notice} {...limitedGrowth}>
              {t('common.notice')}
            </Muted>
          </View>
        </TapGuard>
      </ThemeProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkTheme.colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
  },
  titles: { flex: 1 },
  notice: { textAlign: 'center', padding: space.sm },
});
