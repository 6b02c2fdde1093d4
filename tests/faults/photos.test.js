import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { sendPhotos } from '../../src/data/outbox/send-photos.js';
import { ApiFailure } from '../../src/data/http/failure.js';
import { openOffice } from '../support/office.js';
import { launchApp, personIn } from '../support/phone.js';
import { memoryStorage } from '../support/phone-storage.js';

const office = await openOffice();
after(() => office.close());

const create = { width: 40, height: 30, channels: 3, background: 'grey' };
const JPEG = await sharp({ create }).jpeg().toBuffer();

/** An agent who has recorded a visit, with these files as its photos, and sent nothing yet. */
async function visitWith(contents) {
  const { id } = await office.advance(await office.newTask(), ['in_progress']);
  const options = { storage: memoryStorage(), now: Date.now, url: office.url };
  const agent = await personIn(office, 'agent');
  const app = await launchApp(agent, options);
  await app.fetchAhead();
  const files = new Map(Object.entries(contents));
  const photos = [...files.keys()].map((name) => ({ id: name, name, mimeType: 'image/jpeg' }));
  const visit = { outcome: 'handed_to_person' };
  await app.record.recordVisit({ task: app.view(id), visit, photos, nextStatus: 'done' });

  function upload({ photo, body, key }) {
    const data = new FormData();
    data.append('file', new Blob([files.get(photo.id)]), photo.name);
    const params = { visitKey: body.visitKey };
    return app.http({ method: 'post', url: `/tasks/${id}/photos`, params, data, key });
  }
  const removeFile = async (name) => void files.delete(name);
  return {
    id,
    app,
    secondTab: () => launchApp(agent, options),
    files,
    upload,
    send: (changes) => sendPhotos({ ...app, upload, removeFile, ...changes }),
    stored: async () => (await office.as('manager').ok.get(`/tasks/${id}/attachments`)).items,
  };
}

test('photos wait for the records, then join their visit and leave the phone', async () => {
  const { id, app, files, send, stored } = await visitWith({ 'door.jpg': JPEG });
  await send();
  assert.deepEqual(await stored(), []);

  await app.sendRecords();
  await send();
  const visit = app.view(id).events.find(({ kind }) => kind === 'visit');
  assert.deepEqual(
    (await stored()).map(({ visitId }) => visitId),
    [visit.id],
  );
  assert.deepEqual([files.size, app.outbox.entries()], [0, []]);
});

test('a refused photo stays on the phone with its reason, and the others go', async () => {
  const { app, files, send, stored } = await visitWith({ 'bad.jpg': 'text', 'door.jpg': JPEG });
  await app.sendRecords();
  await send();
  assert.equal((await stored()).length, 1);
  assert.deepEqual([...files.keys()], ['bad.jpg']);
  assert.equal(app.outbox.entries()[0].refusal.code, 'file_type_refused');
});

test('a photo whose reply is lost holds no other up, and is stored once', async () => {
  const { app, upload, send, stored } = await visitWith({ 'first.jpg': JPEG, 'second.jpg': JPEG });
  await app.sendRecords();
  async function losingTheFirstReply(entry) {
    await upload(entry);
    if (entry.photo.name === 'first.jpg') throw new ApiFailure('offline');
  }
  await assert.rejects(send({ upload: losingTheFirstReply }), { kind: 'offline' });
  assert.deepEqual(
    app.outbox.entries().map(({ photo }) => photo.name),
    ['first.jpg'],
  );

  await send();
  assert.equal((await stored()).length, 2);
});

test('a photo that another tab has uploaded is not reported as missing', async () => {
  const { app, secondTab, send } = await visitWith({ 'door.jpg': JPEG });
  await app.sendRecords();
  const { outbox } = await secondTab();
  await send();
  const upload = () => Promise.reject(new ApiFailure('refused', { code: 'photo_missing' }));
  await send({ outbox, upload });
  await outbox.load();
  assert.deepEqual(outbox.entries(), []);
});
