import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { DeviceEventEmitter } from 'react-native';
import { office } from './remote-office';

const sockets = new Set();
const heldBack = [];
const WRITE = /^(?:POST|PUT|PATCH|DELETE) \/api\/(?!me\b)/;

// The app reaches the server through this relay, so that losing signal really breaks its calls.
const relay = createServer((socket) => {
  if (!phone.online) return socket.destroy();
  const upstream = connect(new URL(office.url).port, '127.0.0.1');
  for (const [from, to] of [
    [socket, upstream],
    [upstream, socket],
  ]) {
    sockets.add(from);
    from.on('error', () => to.destroy());
    from.on('close', () => sockets.delete(from) && to.end());
  }
  let withholds = false;
  socket.on('data', (chunk) => {
    if (phone.cutsAt?.test(chunk.toString('latin1', 0, 100))) {
      phone.cuts += 1;
      return socket.destroy();
    }
    if (phone.holdsBack?.test(chunk.toString('latin1', 0, 100))) {
      return heldBack.push(() => upstream.write(chunk));
    }
    if (!phone.isDead) upstream.write(chunk);
    withholds ||= !phone.answersWrites && WRITE.test(chunk.toString('latin1', 0, 30));
  });
  upstream.on('data', (chunk) => {
    if (chunk.toString('latin1', 0, 12) === 'HTTP/1.1 403') phone.denials += 1;
    if (withholds) phone.withheldAnswers += 1;
    else socket.write(chunk);
  });
});

const reportNetwork = () =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', phone.network());

function setOnline(online) {
  phone.online = online;
  if (!online) sockets.forEach((socket) => socket.destroy());
  reportNetwork();
}

/** The state behind the stand-ins in device-stand-ins.js. Each test starts with a new phone. */
export const phone = {
  async switchOn() {
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    phone.serverUrl = `http://127.0.0.1:${relay.address().port}`;
  },
  switchOff() {
    setOnline(false);
    relay.close();
  },
  letThrough() {
    phone.holdsBack = null;
    heldBack.splice(0).forEach((send) => send());
  },
  reset() {
    heldBack.length = 0;
    sockets.forEach((socket) => socket.destroy());
    Object.assign(phone, {
      online: true,
      /** While false, the server does each write but its answer never comes. */
      answersWrites: true,
      withheldAnswers: 0,
      /** The link drops under each request whose first line this pattern matches. */
      cutsAt: null,
      cuts: 0,
      /** Each request whose first line this pattern matches waits for `letThrough`. */
      holdsBack: null,
      denials: 0,
      /** Connections open, and no request gets through. */
      isDead: false,
      language: 'en',
      keychain: new Map(),
      keychainFails: false,
      isLocked: false,
      isLocationOn: true,
      /** `{lat, lon, accuracyM, mocked}`; while it is null, no fix ever comes. */
      position: null,
      /** What the person answers when asked: 'granted', 'approximate' or 'denied'. */
      locationPermission: 'granted',
    });
    reportNetwork();
  },
  network: () => ({ type: phone.online ? 'cellular' : 'none', isConnected: phone.online }),
  goOffline: () => setOnline(false),
  goOnline: () => setOnline(true),
};

phone.reset();
