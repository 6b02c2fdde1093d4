/** @import { ImagePickerResult } from 'expo-image-picker' */
import * as ImagePicker from 'expo-image-picker';
import { toUprightJpeg } from './upright-jpeg';

/** Enough to read a photographed page, and small enough to send from a stairwell. */
const JPEG = { longestSide: 2560, quality: 0.8 };

/** @param {ImagePickerResult} result */
async function photosOf({ assets }) {
  const photos = [];
  // One at a time: a decoded photo takes about 50 MB.
  for (const { uri, fileName } of assets ?? []) {
    const name = `${fileName?.replace(/\.\w+$/, '') || 'photo'}.jpg`;
    photos.push({ uri: await toUprightJpeg(uri, JPEG), name, mimeType: 'image/jpeg' });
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
