import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/**
 * Remembers what a step was made from, so that it is repeated only when that changes. Contents are
 * compared, because git and archives do not keep modification times.
 * @param {string} file Where the fingerprint is kept: among the step's results.
 * @param {string[]} inputs Files and folders.
 */
export function stamp(file, inputs) {
  const hash = createHash('sha256');
  for (const input of inputs.flatMap(filesIn)) hash.update(input).update(readFileSync(input));
  const fingerprint = hash.digest('hex');
  return {
    isCurrent: existsSync(file) && readFileSync(file, 'utf8') === fingerprint,
    save: () => writeFileSync(file, fingerprint),
  };
}
