/** @import { Source } from './PrivateImage' */
import { mdiImageOffOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n/translate';
import { EmptyState, Loading } from '../layout/States';
import { PrivateImage } from './PrivateImage';

const ZOOM = 2.5;

/**
 * A photo that fits its room or, zoomed, scrolls both ways.
 * @param {{ name: string, source: Source, zoomed: boolean }} props
 */
export function ZoomedPhoto({ name, source, zoomed }) {
  const t = useT();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState(/** @type {number | null} */ (null));
  const [failed, setFailed] = useState(false);
  const down = useRef(/** @type {ScrollView | null} */ (null));
  const across = useRef(/** @type {ScrollView | null} */ (null));

  if (failed) {
    const retry = { label: t('common.retry'), onPress: () => setFailed(false) };
    return (
      <EmptyState icon={mdiImageOffOutline} title={t('attachments.viewer.failed')} action={retry} />
    );
  }
  const width = Math.min(room.width, room.height * (shape ?? 1)) * (zoomed ? ZOOM : 1);
  // Lets the arrow keys move the photo.
  const tabIndex = zoomed && Platform.OS === 'web' ? 0 : undefined;

  /** @type {(contentWidth: number, contentHeight: number) => void} */
  function centre(contentWidth, contentHeight) {
    across.current?.scrollTo({ x: (contentWidth - room.width) / 2, animated: false });
    down.current?.scrollTo({ y: (contentHeight - room.height) / 2, animated: false });
  }

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {shape === null && (
        <View style={StyleSheet.absoluteFill}>
          <Loading />
        </View>
      )}
      <ScrollView ref={down} tabIndex={tabIndex} contentContainerStyle={styles.down}>
        <ScrollView
          ref={across}
          horizontal
          tabIndex={tabIndex}
          onContentSizeChange={centre}
          contentContainerStyle={styles.across}
        >
          <PrivateImage
            source={source}
            alt={name}
            contentFit="contain"
            allowDownscaling={false}
            style={{ width, height: width / (shape ?? 1) }}
            onLoad={(loaded) => setShape(loaded.source.width / loaded.source.height)}
            onError={() => setFailed(true)}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  down: { flexGrow: 1 },
  across: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
