/** @import { Tile } from './FileTile' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';
import { FileTile } from './FileTile';
import { PhotoViewer } from './PhotoViewer';

/**
 * Thumbnails that open a viewer, or hand over the document.
 * @param {{ tiles: Tile[] }} props
 */
export function FileGrid({ tiles }) {
  const [viewedKey, setViewedKey] = useState(/** @type {string | null} */ (null));
  if (tiles.length === 0) return null;
  const photos = tiles.filter((tile) => !tile.isDocument && (tile.picture || tile.uri));
  const index = photos.findIndex((photo) => photo.key === viewedKey);
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <FileTile
          key={tile.key}
          tile={tile}
          onOpen={photos.includes(tile) ? () => setViewedKey(tile.key) : tile.onDownload}
        />
      ))}
      {index >= 0 && (
        <PhotoViewer
          photos={photos}
          index={index}
          onShow={(shown) => setViewedKey(photos[shown].key)}
          onClose={() => setViewedKey(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
