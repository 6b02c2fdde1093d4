/** @import { LocalFile } from './local-file' */
import * as ImagePicker from 'expo-image-picker';

/**
 * Unlike a photo, a logo is sent as it is, so that it keeps its transparency.
 * @returns {Promise<LocalFile | undefined>}
 */
export async function chooseLogo() {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Without this, iOS hands over HEIC.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const picture = assets?.[0];
  return picture && { uri: picture.uri, name: 'logo', mimeType: picture.mimeType ?? 'image/png' };
}
