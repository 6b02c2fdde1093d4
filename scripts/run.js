import { spawnSync } from 'node:child_process';

/**
 * Runs a fixed command line in view, and ends this script if it fails. The shell is what finds
 * `npm` and `npx` on Windows.
 * @param {string} command
 * @param {Record<string, string>} [env]
 */
export function run(command, env) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) {
    console.error(`\nStopped, because this failed: ${command}`);
    process.exit(status ?? 1);
  }
}
