import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { run } from './run.js';
import { stamp } from './stamp.js';

const output = 'dist/web';
const sources = [
  'index.js',
  'src',
  'domain',
  'public',
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'module-swaps.cjs',
  'package-lock.json',
];

/**
 * The server sends these copies as they are, instead of compressing on every request.
 * @param {string} file
 */
async function compress(file) {
  const content = await readFile(file);
  // The last two of Brotli's levels take ten times as long.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const built = stamp('dist/web.stamp', sources);

if (!built.isCurrent || !existsSync(join(output, 'index.html'))) {
  console.log('Building the web app. The first time, this takes about a minute.');
  run(`npx expo export --platform web --output-dir ${output}`, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
  const files = await readdir(output, { recursive: true });
  const texts = files.filter((file) => /\.(?:js|css|html|svg)$/.test(file));
  await Promise.all(texts.map((file) => compress(join(output, file))));
  built.save();
}
