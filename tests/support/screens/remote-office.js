import { fork } from 'node:child_process';
import { once } from 'node:events';

let host;
let lastId = 0;
const waiting = new Map();

function ask(name, ...args) {
  const id = ++lastId;
  host.send({ id, name, args });
  return new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
}

export function startOfficeProcess() {
  host = fork('tests/support/screens/office-process.js', {
    serialization: 'advanced',
    execArgv: [],
  });
  host.on('message', ({ id, result, failure }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (failure) reject(new Error(failure));
    else resolve(result);
  });
  host.on('exit', () => waiting.forEach(({ reject }) => reject(new Error('The server stopped.'))));
}

export async function stopOfficeProcess() {
  if (!host.connected) return;
  host.disconnect();
  await once(host, 'exit');
}

function clientFor(who) {
  const verbs = (prefix) =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
        verb,
        (...args) => ask('callAs', who, prefix + verb, args),
      ]),
    );
  return { ...verbs(''), ok: verbs('ok.') };
}

const remote =
  (path) =>
  (...args) =>
    ask('call', path, args);

/**
 * The office of ../office.js, new for each test, with `url`, `people` and `councils`. It lives in
 * another process, so every call is awaited.
 */
export const office = {
  /** Starts again from an empty database, such as with other settings: `open({ env })`. */
  async open(options) {
    Object.assign(office, await ask('open', options));
  },
  as: (name, council) => ({ id: office.people[name].id, ...clientFor([name, council]) }),
  nobody: clientFor(null),
  async addPerson(name, ...rest) {
    Object.assign(office, await ask('addPerson', name, ...rest));
    return office.as(name);
  },
  signIn: remote('signIn'),
  newCase: remote('newCase'),
  newTask: remote('newTask'),
  advance: remote('advance'),
  clock: { now: remote('clock.now'), advance: remote('clock.advance'), set: remote('clock.set') },
  /** Any other function or value of the office, by its path: `read('mails')`. */
  call: (path, ...args) => ask('call', path, args),
  read: (path) => ask('read', path),
};
