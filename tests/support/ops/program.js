// Runs `owm` as an operator does: a process of its own, with nothing but the settings given.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const PATIENCE = 120_000;

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill()));

/** Asks until the answer is truthy. */
export async function eventually(ask, what) {
  for (const began = Date.now(); Date.now() - began < PATIENCE; await setTimeout(25)) {
    const answer = await ask();
    if (answer) return answer;
  }
  assert.fail(`Never happened: ${what}`);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a program. `output` is all that it has printed; `ended` and `stop` give its exit code. */
export function launch(file, args, { env, ...options } = {}) {
  const child = spawn(file, args, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options,
  });
  running.add(child);
  const program = {
    pid: child.pid,
    output: '',
    ended: once(child, 'close')
      .then(([code]) => code)
      .finally(() => running.delete(child)),
    stop: (signal = 'SIGTERM') => (child.kill(signal), program.ended),
    prints: (pattern) =>
      eventually(() => {
        const match = pattern.exec(program.output);
        assert.ok(match || running.has(child), `${file} ended:\n${program.output}`);
        return match;
      }, `${file} printed ${pattern}`),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (program.output += text));
  }
  return program;
}

export const launchOwm = (args, env) =>
  launch(process.execPath, [`${ROOT}server/cli.js`, ...args], { env: { PORT: '0', ...env } });

/** Runs a command that must succeed, and gives what it printed. */
export async function owm(args, env) {
  const program = launchOwm(args, env);
  assert.equal(await program.ended, 0, program.output);
  return program.output;
}

/** Runs a command that must fail with a message, not with a stack trace. */
export async function owmRefuses(args, env, ...patterns) {
  const program = launchOwm(args, env);
  const code = await Promise.race([program.ended, setTimeout(PATIENCE, 'running', { ref: false })]);
  await program.stop();
  assert.equal(code, 1, program.output);
  assert.doesNotMatch(program.output, /^\s+at /m);
  for (const pattern of patterns) assert.match(program.output, pattern);
  return program.output;
}

/** `owm serve`, once it listens. It is stopped with the test `t`, where one is given. */
export async function serve(env, t) {
  const program = launchOwm(['serve'], env);
  t?.after(() => program.stop());
  const [url] = await program.prints(/(?<=listening at )http:[^"]+/);
  return Object.assign(program, { url });
}
