/** @import { Device } from '../offline-work.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { readBytes } from '../../device/local-file';
import { exclusively } from '../../device/other-tabs';
import { photoFileUri, removePhotoFile } from '../../device/photo-files';
import * as keychain from '../../device/token-store';
import { connect } from '../http/connection';
import { wait } from '../http/resumable-upload.js';

/** @type {Device} */
export const device = {
  storage: AsyncStorage,
  keychain,
  photos: {
    async read(id) {
      const uri = await photoFileUri(id);
      return uri ? readBytes(uri) : null;
    },
    remove: removePhotoFile,
  },
  connect,
  now: () => Date.now(),
  pause: wait,
  newKey: randomUUID,
  exclusively,
};
