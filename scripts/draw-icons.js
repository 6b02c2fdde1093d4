// Redraws the phones' icons in assets/ from public/favicon.svg. Run it after changing that mark.
import { mkdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

const favicon = await readFile('public/favicon.svg', 'utf8');
const strokes = favicon.replace(/<rect[^>]*>/, '');

/**
 * @param {string} svg
 * @param {number} pixels
 * @param {number} margin Around the favicon's 48 units; a negative one crops.
 */
function draw(svg, pixels, margin) {
  const side = 48 + 2 * margin;
  const frame = `width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}"`;
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]*"/, frame))).png({ compressionLevel: 9 });
}

await mkdir('assets', { recursive: true });
// iOS rounds the corners itself, and refuses transparency.
await draw(strokes, 1024, 0).flatten({ background: '#12264A' }).toFile('assets/icon.png');
// Android may crop an adaptive icon to a circle of three fifths of its side.
await draw(strokes, 1024, 12).toFile('assets/mark.png');
await draw(strokes.replace(/stroke="#\w+"/g, 'stroke="#fff"'), 96, -8).toFile(
  'assets/notification.png',
);
