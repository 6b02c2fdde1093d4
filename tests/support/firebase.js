// Firebase has no emulator for messaging. This answers as its error reference says that it does.
import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

const PROJECT = 'stand-in';
const FCM_ERROR = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

/** What a server's context needs so that every connection of firebase-admin ends on this port. */
export function reachingFirebaseAt(port) {
  const pushAgent = new Agent();
  pushAgent.createConnection = () => connect(port, '127.0.0.1');
  const getAccessToken = async () => ({ access_token: 'made-up', expires_in: 3600 });
  return { pushAgent, pushCredential: { getAccessToken } };
}

/** `attempts` holds every message received, and `delivered` those that were accepted. */
export async function startFirebase() {
  const folder = await mkdtemp(path.join(tmpdir(), 'owm-firebase-'));
  const file = path.join(folder, 'service-account.json');
  await writeFile(file, JSON.stringify({ project_id: PROJECT }));
  const [attempts, delivered, failures] = [[], [], []];
  const events = new EventEmitter();

  const server = createServer(async (request, response) => {
    const { message } = await json(request);
    const isRight =
      request.url === `/v1/projects/${PROJECT}/messages:send` &&
      request.headers.authorization === 'Bearer made-up';
    const failure = isRight ? failures.shift() : { status: 401, errorCode: 'UNAUTHENTICATED' };
    const { status = 200, errorCode, text = errorCode, headers } = failure ?? {};
    const error = { code: status, message: text, details: [{ '@type': FCM_ERROR, errorCode }] };
    attempts.push(message);
    if (!failure) events.emit('delivered', delivered.push(message));
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(failure ? { error } : { name: `projects/${PROJECT}/messages/1` }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  return {
    port,
    env: { FIREBASE_CREDENTIALS: file },
    outside: reachingFirebaseAt(port),
    attempts,
    delivered,
    failNext: (status, errorCode, more) => failures.push({ status, errorCode, ...more }),
    async nextMessage() {
      if (delivered.length === 0) await once(events, 'delivered');
      return delivered.shift();
    },
    async close() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}

/** One more server process on an office's database, which pushes to the stand-in. */
export async function startPushingServer(firebase, officeEnv, options = {}) {
  const env = { ...officeEnv, ...firebase.env, PORT: '0', LOG_LEVEL: 'silent' };
  const argument = JSON.stringify({ env, firebasePort: firebase.port, ...options });
  const child = fork('tests/support/pushing-server.js', [argument], { execArgv: [] });
  const ended = once(child, 'exit');
  const [url] = await once(child, 'message');
  return {
    url,
    kill: () => (child.kill('SIGKILL'), ended),
    async pushTokens() {
      child.send('pushTokens');
      return (await once(child, 'message'))[0];
    },
  };
}
