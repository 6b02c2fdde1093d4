// Each of these takes one safeguard away from outside: from the app's network or device, or from
// the restore. A simulation that still passed would prove nothing.

function withoutReceipts(request) {
  request.headers.delete('Idempotency-Key');
  return request;
}

/** Replaces `after` with the guess that the earlier change raised the version by one. */
function guessingVersions() {
  const versionSent = new Map();
  return (request) => {
    if (request.method !== 'patch') return request;
    const { after, follows, ...body } = JSON.parse(request.data);
    if (after) body.version = versionSent.get(after) + 1;
    versionSent.set(request.headers.get('Idempotency-Key'), body.version);
    return { ...request, data: JSON.stringify(body) };
  };
}

/** Files everyone's outbox rows under one name, so that whoever signs in finds them. */
function sharedOutbox({ storage, ...device }, userId) {
  const shared = 'outbox/anyone/';
  const toDisk = (key) => key.replace(/^outbox\/[^/]+\//, shared);
  const fromDisk = (key) => key.replace(shared, `outbox/${userId()}/`);
  return {
    ...device,
    storage: {
      getAllKeys: async () => (await storage.getAllKeys()).map(fromDisk),
      multiGet: (keys) => storage.multiGet(keys.map(toDisk)),
      multiSet: (rows) => storage.multiSet(rows.map(([key, text]) => [toDisk(key), text])),
      multiRemove: (keys) => storage.multiRemove(keys.map(toDisk)),
    },
  };
}

const neverStoring = (area) => (device) => {
  const multiSet = (rows) => device.storage.multiSet(rows.filter(([key]) => !key.startsWith(area)));
  return { ...device, storage: { ...device.storage, multiSet } };
};

const forgettingLeavers = (device) => ({
  ...device,
  keychain: { ...device.keychain, saveLeavers: async () => {} },
});

const withoutField = (name) => (request) => {
  if (typeof request.data !== 'string') return request;
  return { ...request, data: JSON.stringify({ ...JSON.parse(request.data), [name]: undefined }) };
};

const holdingNothing = (request) => ({ ...request, url: request.url.replace('/hand-in/', '/no/') });

function handingInNoMoney(request) {
  if (request.url !== '/hand-in/entries') return request;
  const { body, ...origin } = JSON.parse(request.data);
  return { ...request, data: JSON.stringify({ ...origin, body: { ...body, payment: undefined } }) };
}

function handingInUnderOneCase(request) {
  if (request.url !== '/hand-in/entries') return request;
  const data = JSON.stringify({ ...JSON.parse(request.data), caseReference: 'R-001' });
  return { ...request, data };
}

/** Notes the first receipt of a series, and no later one. */
function stoppedCounter({ storage, ...device }) {
  const multiSet = (rows) =>
    storage.multiSet(rows.filter(([key]) => !key.startsWith('series/') || !storage.rows.has(key)));
  return { ...device, storage: { ...storage, multiSet } };
}

const keepingSignIns = (db, epoch) => db.updateTable('installation').set({ epoch }).execute();

export const SABOTAGE = {
  receipts: () => ({ tamper: withoutReceipts }),
  chains: () => ({ tamper: guessingVersions() }),
  owners: () => ({ wrapDevice: sharedOutbox }),
  resending: () => ({ wrapDevice: neverStoring('sent/') }),
  'new-versions': () => ({ afterRestore: ({ context }) => void (context.epoch = 0) }),
  'ended-sign-ins': () => ({ startEpoch: keepingSignIns }),
  follows: () => ({ tamper: withoutField('follows') }),
  holding: () => ({ tamper: holdingNothing }),
  'former-ids': () => ({ wrapDevice: neverStoring('author/') }),
  'hand-ins': () => ({ wrapDevice: forgettingLeavers }),
  counters: () => ({ wrapDevice: stoppedCounter }),
  'held-payments': () => ({ tamper: handingInNoMoney }),
  references: () => ({ tamper: handingInUnderOneCase }),
  doors: () => ({ tamper: withoutField('door') }),
};
