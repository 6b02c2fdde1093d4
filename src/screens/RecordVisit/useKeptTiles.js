/** @import { Tile } from '../../components/attachments/FileTile' */
/** @import { KeptPhoto } from '../../data/outbox/outbox-entry.js' */
import { usePhotoUris } from '../../data/outbox/photos';

/**
 * Tiles for photos that are still on this device.
 * @param {KeptPhoto[]} photos
 * @returns {Tile[]}
 */
export function useKeptTiles(photos) {
  const uris = usePhotoUris(photos);
  return photos.map(({ id, name }, index) => ({ key: id, name, uri: uris[index] }));
}
