/** @import { PickedFile } from './pick-documents' */
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { choosePictureFiles } from './pick-documents';
import { reportError } from './report-error.js';
import { toUprightJpeg } from './upright-jpeg';

/** Enough to read a photographed page, and small enough to send from a stairwell. */
const JPEG = { longestSide: 2560, quality: 0.8 };

/** @param {{ assets: { uri: string, fileName?: string | null }[] | null }} result */
async function photosOf({ assets }) {
  /** @type {PickedFile[]} */
  const photos = [];
  // One at a time: a decoded photo takes about 50 MB.
  for (const { uri, fileName } of assets ?? []) {
    const name = `${fileName?.replace(/\.\w+$/, '') || 'photo'}.jpg`;
    const mimeType = 'image/jpeg';
    try {
      photos.push({ uri: await toUprightJpeg(uri, JPEG), name, mimeType });
    } catch (error) {
      reportError('photo.redraw', error);
      photos.push({ uri, name: fileName || name, mimeType, isUnreadable: true });
    }
  }
  return photos;
}

export async function allowCamera() {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

export async function takePhoto() {
  return photosOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** The system's picker needs no permission. */
export async function choosePhotos() {
  if (Platform.OS === 'web') {
    // There, the image picker fails a whole pick over one file of a type that the browser does not know.
    const files = await choosePictureFiles();
    return photosOf({ assets: files.map(({ uri, name }) => ({ uri, fileName: name })) });
  }
  return photosOf(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
    }),
  );
}

/** What the camera or the gallery gave after Android had killed the app behind it. */
export async function recoverPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photosOf(result) : [];
}
