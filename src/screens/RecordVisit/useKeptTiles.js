/** @import { Tile } from '../../components/attachments/FileTile' */
/** @import { KeptPhoto } from '../../data/core/outbox-entry.js' */
import { useQueries } from '@tanstack/react-query';
import { photoFileUri } from '../../device/photo-files';

/**
 * Tiles for photos that are still on this device.
 * @param {KeptPhoto[]} photos
 * @returns {Tile[]}
 */
export function useKeptTiles(photos) {
  const uris = useQueries({
    queries: photos.map(({ id }) => ({
      queryKey: ['kept-photo', id],
      queryFn: () => photoFileUri(id),
    })),
  });
  return photos.map(({ id, name }, index) => ({ key: id, name, uri: uris[index].data }));
}
