import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY } from '../../../domain/time.js';
import { listPhotoFiles, removePhotoFile } from '../../device/photo-files';
import { CACHE_AREA, readRow, removeRows, tryToWrite } from '../storage.js';

/** When each photo was first found to be nobody's. */
const ROW = 'orphan-photos';
const GRACE_MS = DAY;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Rows are searched as text, so that one in a format that this version cannot read counts too. */
async function idsInRows() {
  const keys = await AsyncStorage.getAllKeys();
  const rows = await AsyncStorage.multiGet(
    keys.filter((key) => key !== ROW && !key.startsWith(CACHE_AREA)),
  );
  return new Set(rows.flatMap(([, text]) => text?.match(UUID) ?? []));
}

/**
 * Deletes the kept photos that no draft or entry names, which an app killed between two steps
 * leaves behind. One look can miss a photo on its way from row to row, so it takes two, a day apart.
 * @param {number} now
 */
export async function sweepOrphanPhotos(now) {
  const kept = await listPhotoFiles();
  const named = kept.length > 0 ? await idsInRows() : new Set();
  /** @type {Record<string, number>} */
  const foundAt = (await readRow(AsyncStorage, ROW)) ?? {};
  const waiting = [];
  for (const id of kept.filter((each) => !named.has(each))) {
    const since = foundAt[id] ?? now;
    if (now - since >= GRACE_MS) await removePhotoFile(id);
    else waiting.push([id, since]);
  }
  if (waiting.length === 0) await removeRows(AsyncStorage, [ROW]);
  else await tryToWrite(AsyncStorage, [[ROW, JSON.stringify(Object.fromEntries(waiting))]]);
}
