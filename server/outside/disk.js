/** @import { FileStore } from './file-store.js' */
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { flush } from './flush.js';

/**
 * Where a file lies while it is written, and stays if the process dies meanwhile.
 * @param {string} file
 */
export const partialOf = (file) => `${file}.partial`;

/** @type {(root: string) => FileStore} */
export function diskStore(root) {
  return {
    place: root,
    async put(key, content) {
      const file = path.join(root, key);
      const partial = partialOf(file);
      const madeFolder = await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      try {
        const source = Buffer.isBuffer(content) ? [content] : content;
        await pipeline(source, createWriteStream(partial, { flush: true, mode: 0o600 }));
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await flush(path.dirname(file));
      if (madeFolder) await flush(path.dirname(madeFolder));
    },
    async read(key) {
      const file = await open(path.join(root, key)).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return file?.createReadStream();
    },
    async remove(key) {
      const file = path.join(root, key);
      await Promise.all([file, partialOf(file)].map((name) => rm(name, { force: true })));
    },
  };
}
