import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { DAY, HOUR } from '../../domain/time.js';
import { MAX_PART_BYTES, MAX_UPLOAD_BYTES } from '../../domain/uploads.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { sendPart } from '../support/parts.js';
import { fileForm, PDF_BYTES } from '../support/uploads.js';

const DEED = Buffer.concat([PDF_BYTES, randomBytes(3000)]);

async function start(t) {
  const office = await openOffice();
  t.after(office.close);
  const secretary = office.as('secretary');
  const uploadId = randomUUID();
  const path = `/cases/${(await office.newCase()).id}/attachments`;
  return {
    office,
    secretary,
    uploadId,
    path,
    send: (from, to) => sendPart(office.url, secretary, uploadId, from, DEED.subarray(from, to)),
    finish: (options, client = secretary) =>
      client.post(path, { uploadId, name: 'deed\u202e.pdf', size: DEED.length }, options),
    received: async (client = secretary) => (await client.ok.get(`/uploads/${uploadId}`)).received,
    async storedParts() {
      // Sweeping an upload orders the removal of its files.
      await office.context.jobs.catchUp();
      await office.context.jobs.catchUp();
      return (await readdir(`${office.env.DATA_DIR}/files/uploads`)).length;
    },
  };
}

test('a file sent in parts is attached whole, though parts are repeated or come too early', async (t) => {
  const { secretary, send, finish, storedParts } = await start(t);
  const twins = await Promise.all([send(0, 1000), send(0, 1000)]);
  const later = [await send(2000), await send(500, 1500), await send(1000, 2000)];
  assert.deepEqual(
    [...twins, ...later].map(({ body }) => body.received),
    [1000, 1000, 1000, 1000, 2000],
  );
  assertRefused(await finish(), 409, 'upload_incomplete');
  await send(2000);
  const { body } = await finish();
  assert.equal(body.name, 'deed.pdf');
  assert.deepEqual(await secretary.ok.get(`/attachments/${body.id}/file`), DEED);
  assert.equal(await storedParts(), 3);
});

test('a file that arrived whole is not attached again when its key comes back in parts', async (t) => {
  const { secretary, path, send, finish } = await start(t);
  const key = randomUUID();
  const first = await secretary.ok.post(path, fileForm(DEED, 'deed.pdf'), { key });
  await send(0);
  assert.deepEqual([(await finish({ key })).body, (await finish({ key })).body], [first, first]);
  assert.equal((await secretary.ok.get(path)).items.length, 1);
});

test("a colleague can neither see, continue nor attach someone's upload", async (t) => {
  const { office, uploadId, send, finish, received } = await start(t);
  const manager = office.as('manager');
  await send(0);
  assert.equal(await received(manager), 0);
  assertRefused(await finish({}, manager), 409, 'upload_incomplete');
  await sendPart(office.url, manager, uploadId, DEED.length, Buffer.from('more'));
  assert.equal(await received(), DEED.length);
});

test('parts go an hour after their use, and three days after an upload is abandoned', async (t) => {
  const { office, secretary, send, finish, received, storedParts } = await start(t);
  await sendPart(office.url, secretary, randomUUID(), 0, Buffer.from('abandoned'));
  await send(0);
  await finish();
  office.clock.advance(HOUR + 1);
  assert.deepEqual([await storedParts(), await received()], [1, 0]);
  office.clock.advance(3 * DAY);
  assert.equal(await storedParts(), 0);
  assert.deepEqual(await office.db.selectFrom('upload_parts').selectAll().execute(), []);
});

test("the deletion of a person's data takes their parts", async (t) => {
  const { office, secretary, send, storedParts } = await start(t);
  await send(0, 1000);
  const { id } = await secretary.ok.post('/deletion-requests');
  await office.as('admin').ok.patch(`/deletion-requests/${id}`, { status: 'done' });
  assert.equal(await storedParts(), 0);
});

test('an upload whose parts a restore has lost starts again', async (t) => {
  const { office, send, finish, received } = await start(t);
  await send(0, 1000);
  await send(1000);
  const [{ fileKey }] = await office.db.selectFrom('upload_parts').select('fileKey').execute();
  await office.context.files.remove(fileKey);
  assertRefused(await finish(), 409, 'upload_incomplete');
  assert.equal(await received(), 0);
  await send(0);
  assert.equal((await finish()).status, 200);
});

test('parts and files past the limits, and parts that are no bytes, are refused', async (t) => {
  const { office, secretary, uploadId, path, received } = await start(t);
  const part = (offset, size) =>
    sendPart(office.url, secretary, uploadId, offset, Buffer.alloc(size));
  assertRefused(await part(0, MAX_PART_BYTES + 1), 413, 'too_large');
  assertRefused(await part(MAX_UPLOAD_BYTES, 1), 413, 'too_large');
  assertRefused(await part(0, 0), 422, 'required');
  assert.equal((await part(-1, 1)).status, 422);
  assertRefused(await secretary.put(`/uploads/${uploadId}?offset=0`, {}), 422, 'required');
  const tooLarge = { uploadId, name: 'deed.pdf', size: LIMITS.attachmentBytes + 1 };
  assertRefused(await secretary.post(path, tooLarge), 422, 'file_too_large');
  assert.equal(await received(), 0);

  const hoard = { userId: secretary.id, uploadId: randomUUID(), start: 0, fileKey: 'uploads/none' };
  await office.context.database.transaction((db) =>
    db
      .insertInto('upload_parts')
      .values({ ...hoard, size: 2 ** 30 })
      .execute(),
  );
  assertRefused(await part(0, 1), 429, 'too_many_requests');
});
