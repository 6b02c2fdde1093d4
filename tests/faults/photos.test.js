import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { openOffice } from '../support/office.js';
import { launchApp, networkError, personIn, phoneOf } from '../support/phone.js';
import { picture } from '../support/uploads.js';

const office = await openOffice();
after(() => office.close());

const JPEG = await picture().jpeg().toBuffer();

/** An agent who has recorded a visit, with these files as its photos, and sent nothing yet. */
async function visitWith(contents) {
  const { id } = await office.advance(await office.newTask(), ['in_progress']);
  const phone = await phoneOf(office, 'agent');
  for (const [name, bytes] of Object.entries(contents)) phone.files.set(name, bytes);
  const photos = [...phone.files.keys()].map((name) => ({
    id: name,
    name,
    mimeType: 'image/jpeg',
  }));
  const visit = { outcome: 'handed_to_person' };
  await phone.record.recordVisit({ task: phone.view(id), visit, photos, nextStatus: 'done' });
  const stored = async () => (await office.as('manager').ok.get(`/tasks/${id}/attachments`)).items;
  return { id, phone, stored };
}

const sentRowsOn = ({ storage }) =>
  [...storage.rows.keys()].filter((row) => row.startsWith('sent/'));

async function aWeekLater(phone) {
  phone.clockError += 7 * DAY + 1000;
  await phone.outbox.tidy();
}

test('photos wait for the other work, then join their visit, and leave the phone a week later', async () => {
  const { id, phone, stored } = await visitWith({ 'door.jpg': JPEG });
  await phone.sendPhotos();
  assert.deepEqual(await stored(), []);

  await phone.sendFieldWork();
  await phone.sendPhotos();
  const visit = phone.view(id).events.find(({ kind }) => kind === 'visit');
  assert.deepEqual(
    (await stored()).map(({ visitId }) => visitId),
    [visit.id],
  );
  await phone.outbox.tidy();
  assert.deepEqual([phone.files.size, phone.outbox.entries()], [1, []]);

  await aWeekLater(phone);
  assert.deepEqual([phone.files.size, sentRowsOn(phone)], [0, []]);
});

test('a refused photo stays on the phone with its reason, and the others go', async () => {
  const { phone, stored } = await visitWith({ 'bad.jpg': 'text', 'door.jpg': JPEG });
  await phone.sendFieldWork();
  await phone.sendPhotos();
  assert.equal((await stored()).length, 1);
  await aWeekLater(phone);
  assert.deepEqual([...phone.files.keys()], ['bad.jpg']);
  assert.equal(phone.outbox.entries()[0].refusal.code, 'file_type_refused');
});

test('a visit stops waiting for a refused photo that its author deletes', async () => {
  const { id, phone } = await visitWith({ 'bad.jpg': 'text' });
  const toCome = async () =>
    (await office.as('manager').ok.get(`/tasks/${id}`)).events.find(({ visit }) => visit).visit
      .photosToCome;
  await phone.sendFieldWork();
  await phone.sendPhotos();
  assert.equal(await toCome(), 1);

  await phone.outbox.dismiss(phone.outbox.entries()[0].key);
  await phone.restart();
  await phone.sendFieldWork();
  assert.deepEqual([await toCome(), phone.files.size, phone.outbox.entries()], [0, 0, []]);
  assert.equal(phone.view(id).status, 'done');
});

test('sent work and its photo leave the phone when its author may no longer see parties', async () => {
  const { phone } = await visitWith({ 'door.jpg': JPEG });
  await phone.sendFieldWork();
  await phone.sendPhotos();
  assert.equal(sentRowsOn(phone).length, 3);

  const withoutNames = { ...(await personIn(office, 'agent')), permissions: [] };
  const pockets = { files: phone.files };
  const app = await launchApp(withoutNames, {
    storage: phone.storage,
    pockets,
    now: office.clock.now,
  });
  await app.outbox.tidy();
  assert.deepEqual([phone.files.size, sentRowsOn(phone)], [0, []]);
});

test('on a full phone, sent work makes way for new work', async () => {
  const { id, phone } = await visitWith({ 'door.jpg': JPEG });
  await phone.sendFieldWork();
  await phone.sendPhotos();
  Object.defineProperty(phone.storage, 'isFull', { get: () => sentRowsOn(phone).length > 0 });

  await phone.record.addNote({ task: phone.view(id), note: 'Third floor.' });
  await phone.restart();
  assert.deepEqual([phone.files.size, phone.outbox.entries().length], [0, 1]);
});

test('a photo whose reply is lost holds no other up, and is stored once', async () => {
  const { phone, stored } = await visitWith({ 'first.jpg': JPEG, 'second.jpg': JPEG });
  await phone.sendFieldWork();
  phone.intercept = async (request, pass) => {
    const reply = await pass();
    if (String(request.data).includes('first.jpg')) throw networkError();
    return reply;
  };
  await assert.rejects(phone.sendPhotos(), { kind: 'offline' });
  assert.deepEqual(
    phone.outbox.entries().map(({ photo }) => photo.name),
    ['first.jpg'],
  );

  phone.intercept = (_request, pass) => pass();
  await phone.sendPhotos();
  assert.equal((await stored()).length, 2);
});

test('a photo that another tab has uploaded is not reported as missing', async () => {
  const { phone } = await visitWith({ 'door.jpg': JPEG });
  await phone.sendFieldWork();
  const firstTab = { ...phone };
  await phone.restart();
  await firstTab.sendPhotos();
  phone.files.clear();
  await phone.sendPhotos();
  await phone.outbox.load();
  assert.deepEqual(phone.outbox.entries(), []);
});
