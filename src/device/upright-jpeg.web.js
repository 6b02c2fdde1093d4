/**
 * Draws the picture again, which turns it upright and leaves its metadata, GPS included, behind.
 * @param {string} uri
 * @param {{ longestSide: number, quality: number }} options
 */
export async function toUprightJpeg(uri, { longestSide, quality }) {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  URL.revokeObjectURL(uri);
  const scale = Math.min(1, longestSide / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw pictures.');
  // JPEG has no transparency: without a ground, a scanned page would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}
