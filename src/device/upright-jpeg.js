import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Draws the picture again, which turns it upright and leaves its metadata, GPS included, behind.
 * @param {string} uri
 * @param {{ longestSide: number, quality: number }} options
 */
export async function toUprightJpeg(uri, { longestSide, quality }) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > longestSide) {
      context.resize(image.width > image.height ? { width: longestSide } : { height: longestSide });
      const fullSize = image;
      image = await context.renderAsync();
      fullSize.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    image.release();
    context.release();
  }
}
