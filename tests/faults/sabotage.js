// Each of these takes one safeguard away from outside, between the app and its network or its disk.
// A simulation that still passed would prove nothing.

function withoutReceipts(request) {
  request.headers.delete('Idempotency-Key');
  return request;
}

/** Replaces `after` with the guess that the earlier change raised the version by one. */
function guessingVersions() {
  const versionSent = new Map();
  return (request) => {
    if (request.method !== 'patch') return request;
    const { after, ...body } = JSON.parse(request.data);
    if (after) body.version = versionSent.get(after) + 1;
    versionSent.set(request.headers.get('Idempotency-Key'), body.version);
    return { ...request, data: JSON.stringify(body) };
  };
}

/** Files everyone's outbox rows under one name, so that whoever signs in finds them. */
function sharedOutbox(disk, person) {
  const own = `outbox/${person.id}/`;
  const shared = 'outbox/anyone/';
  const toDisk = (key) => key.replace(own, shared);
  return {
    getAllKeys: async () => (await disk.getAllKeys()).map((key) => key.replace(shared, own)),
    multiGet: (keys) => disk.multiGet(keys.map(toDisk)),
    multiSet: (rows) => disk.multiSet(rows.map(([key, text]) => [toDisk(key), text])),
    multiRemove: (keys) => disk.multiRemove(keys.map(toDisk)),
  };
}

export const SABOTAGE = {
  receipts: () => ({ tamper: withoutReceipts }),
  chains: () => ({ tamper: guessingVersions() }),
  owners: () => ({ wrapDisk: sharedOutbox }),
};
