import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { LIMITS } from '../../domain/limits.js';
import { HOUR } from '../../domain/time.js';
import { transact } from '../../server/db/transact.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { fileForm, PDF_BYTES, phonePhoto, picture } from '../support/uploads.js';

let office, photo;
before(async () => {
  office = await openOffice();
  photo = await phonePhoto();
});
after(() => office.close());

const attach = ({ id }, content, { by = 'secretary', name, type, key } = {}) =>
  office.as(by).post(`/cases/${id}/attachments`, fileForm(content, name, type), { key });
const list = ({ id }, by = 'secretary') => office.as(by).ok.get(`/cases/${id}/attachments`);
const download = ({ id }, by = 'secretary', size = 'file') =>
  office.as(by).get(`/attachments/${id}/${size}`);
const storedFiles = async () =>
  (await readdir(path.join(office.context.settings.dataDir, 'files/attachments'))).length;
const archive = (id) =>
  transact(office.context, ({ db }) =>
    db.updateTable('cases').set({ status: 'archived' }).where('id', '=', id).execute(),
  );

async function visit() {
  const task = await office.newTask();
  const visitKey = randomUUID();
  const event = await office
    .as('agent')
    .ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there' }, { key: visitKey });
  const addPhoto = ({ by = 'agent', key, content = photo } = {}) =>
    office.as(by).post(`/tasks/${task.id}/photos?visitKey=${visitKey}`, fileForm(content), { key });
  return { task, event, addPhoto };
}

test('a photo is stored upright as a JPEG, without its position, and has a thumbnail', async () => {
  assert.ok((await sharp(photo).metadata()).exif);
  const { body: attachment } = await attach(await office.newCase(), photo, { name: 'door.jpeg' });
  const file = await download(attachment);
  const { format, width, height, exif } = await sharp(file.body).metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 40, 60, undefined]);
  assert.deepEqual([attachment.name, attachment.size], ['door.jpg', file.body.length]);
  const thumbnail = await download(attachment, 'secretary', 'thumbnail');
  assert.equal((await sharp(thumbnail.body).metadata()).width, 300);
});

test('a PDF comes back unchanged, as a download that no cache keeps, whatever it was called', async () => {
  const name = '../../Jugement l’été (أحمد).html';
  const { body: attachment } = await attach(await office.newCase(), PDF_BYTES, {
    name,
    type: 'text/html',
  });
  assert.equal(attachment.name, 'Jugement l’été (أحمد).pdf');
  const { body, headers } = await download(attachment);
  assert.deepEqual(body, PDF_BYTES);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  const [, encoded] = /^attachment; filename\*=UTF-8''([\w%.-]+)$/.exec(
    headers.get('content-disposition'),
  );
  assert.equal(decodeURIComponent(encoded), attachment.name);
  assertRefused(await download(attachment, 'secretary', 'thumbnail'), 404, 'not_found');
});

test('pages, drawings, empty files and broken pictures are refused, though named as photos', async () => {
  const record = await office.newCase();
  const asPhoto = { name: 'photo.jpg', type: 'image/jpeg' };
  for (const content of [
    '<html><script>1</script>',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    '',
  ]) {
    assertRefused(await attach(record, content, asPhoto), 422, 'file_type_refused');
  }
  const whole = await picture('red', 800, 800).png().toBuffer();
  for (const broken of [photo.subarray(0, 200), whole.subarray(0, whole.length / 2)]) {
    assertRefused(await attach(record, broken, asPhoto), 422, 'image_unreadable');
  }
  assert.deepEqual((await list(record)).items, []);
});

test('a request without a file is told which field to send', async () => {
  const url = `/cases/${(await office.newCase()).id}/attachments`;
  const misnamed = new FormData();
  misnamed.append('photo', new Blob([photo]), 'a.jpg');
  for (const body of [undefined, { file: 'x' }, new FormData(), misnamed]) {
    const answer = await office.as('secretary').post(url, body);
    assertRefused(answer, 422, 'required');
    assert.equal(answer.body.field, 'file');
  }
});

test('10 MB is accepted and one byte more is not', async () => {
  const record = await office.newCase();
  const pdfOf = (size) => Buffer.concat([PDF_BYTES], size);
  assert.equal((await attach(record, pdfOf(LIMITS.attachmentBytes))).status, 200);
  for (const size of [LIMITS.attachmentBytes + 1, 2 * LIMITS.attachmentBytes]) {
    assertRefused(await attach(record, pdfOf(size)), 422, 'file_too_large');
  }
});

test('a file is not saved cut short when its excess arrives in a later packet', async () => {
  const head = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
  async function* packets() {
    yield Buffer.concat([Buffer.from(head), PDF_BYTES], head.length + LIMITS.attachmentBytes);
    await setTimeout(200);
    yield Buffer.from('x\r\n--b--\r\n');
  }
  const answer = await fetch(`${office.url}/api/cases/${(await office.newCase()).id}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${office.as('secretary').token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
    body: packets(),
    duplex: 'half',
  });
  assert.equal((await answer.json()).code, 'file_too_large');
});

test('uploads racing for the 20th place leave one winner, clear errors and no stray file', async () => {
  const record = await office.newCase();
  for (let count = 0; count < 19; count += 1) await attach(record, PDF_BYTES);
  const filesBefore = await storedFiles();
  const answers = await Promise.all([1, 2, 3, 4].map(() => attach(record, PDF_BYTES)));
  const losers = answers.filter(({ status }) => status !== 200);
  assert.equal(losers.length, 3);
  for (const loser of losers) assertRefused(loser, 422, 'attachments_full');
  assert.equal((await list(record)).items.length, 20);
  assert.equal(await storedFiles(), filesBefore + 1);
});

test('a case’s 20 documents and each visit’s 20 photos are counted apart', async () => {
  const task = await office.newTask();
  const theCase = { id: task.caseId };
  const agent = office.as('agent');
  const visit = (photoCount) =>
    agent.ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there', photoCount });
  const addPhoto = ({ id }, key) =>
    agent.post(`/tasks/${task.id}/photos?visitKey=${id}`, fileForm(photo), { key });
  const toCome = async () =>
    (await office.as('manager').ok.get(`/tasks/${task.id}`)).events.at(-1).visit.photosToCome;

  const first = await visit();
  for (let count = 0; count < 20; count += 1) assert.equal((await addPhoto(first)).status, 200);
  assertRefused(await addPhoto(first), 422, 'visit_photos_full');
  assert.equal(await toCome(), 0);
  for (let count = 0; count < 20; count += 1) await attach(theCase, PDF_BYTES);
  assertRefused(await attach(theCase, PDF_BYTES), 422, 'attachments_full');

  const second = await visit(3);
  assert.equal(await toCome(), 3);
  const key = randomUUID();
  await addPhoto(second, key);
  await addPhoto(second, key);
  assert.equal(await toCome(), 2);
  assert.equal((await list(theCase)).items.length, 41);
});

test('files whose row was never saved, as after a crash, are removed an hour later', async (t) => {
  const record = await office.newCase();
  const { body: kept } = await attach(record, photo);
  const filesBefore = await storedFiles();
  const { files, jobs } = office.context;
  const { put } = files;
  const stall = new EventEmitter();
  t.mock.method(files, 'put', async (key, content) => {
    await put(key, content);
    await writeFile(path.join(files.place, `${key}.partial`), 'Half a file');
    stall.emit('begun');
    await once(stall, 'over');
  });
  const upload = attach(record, PDF_BYTES);
  await once(stall, 'begun');
  office.clock.advance(HOUR);
  await jobs.catchUp();
  const filesAfter = await storedFiles();
  stall.emit('over');

  assert.equal(filesAfter, filesBefore);
  assertRefused(await upload, 503, 'unavailable');
  assert.deepEqual((await list(record)).items, [kept]);
});

test('files are for those who see the case and may see parties or uploaded them', async () => {
  const record = await office.newCase();
  await office.addPerson('clerk', ['case.create', 'case.view_all']);
  await office.addPerson('bookkeeper', ['finance.view', 'finance.edit', 'case.view_all']);
  const { body: secretarys } = await attach(record, photo);
  const { body: clerks } = await attach(record, photo, { by: 'clerk' });

  assert.deepEqual(await list(record, 'clerk'), { items: [clerks], next: null, restricted: 1 });
  assert.equal((await download(clerks, 'clerk')).status, 200);
  for (const reader of ['clerk', 'bookkeeper', 'admin', 'agent', 'other']) {
    for (const size of ['file', 'thumbnail']) {
      assertRefused(await download(secretarys, reader, size), 404, 'not_found');
    }
  }
  assertRefused(await office.as('clerk').delete(`/attachments/${secretarys.id}`), 404, 'not_found');
  assertRefused(await office.nobody.get(`/attachments/${clerks.id}/file`), 401, 'signed_out');
  assertRefused(await office.as('agent').get(`/cases/${record.id}/attachments`), 404, 'not_found');

  await office.newTask({ caseId: record.id });
  assert.equal((await download(secretarys, 'agent')).status, 200);
});

test('only case editors of the council attach files, and not to an archived case', async () => {
  const record = await office.newCase();
  assertRefused(await attach(record, photo, { by: 'accountant' }), 403, 'forbidden');
  assertRefused(await attach(record, photo, { by: 'other' }), 404, 'not_found');
  await archive(record.id);
  assertRefused(await attach(record, photo), 422, 'case_archived');
});

test('a file put on the wrong case can be deleted, bytes and all, and that is audited', async () => {
  const record = await office.newCase();
  const filesBefore = await storedFiles();
  const { body: attachment } = await attach(record, photo);
  await office.as('secretary').ok.delete(`/attachments/${attachment.id}`);
  await office.context.jobs.catchUp();
  assert.deepEqual((await list(record)).items, []);
  assert.equal(await storedFiles(), filesBefore);
  const entries = await office.db
    .selectFrom('audit_log')
    .select('action')
    .where('targetId', '=', record.id)
    .execute();
  assert.ok(entries.some(({ action }) => action === 'attachment.deleted'));
});

test('a visit photo shows on its task and its case, and cannot be deleted', async () => {
  const { task, event, addPhoto } = await visit();
  const { body: attachment } = await addPhoto();
  assert.equal(attachment.visitId, event.id);
  const photos = `/tasks/${task.id}/attachments`;
  assert.deepEqual((await office.as('manager').ok.get(photos)).items, [attachment]);
  assert.deepEqual((await list({ id: task.caseId })).items, [attachment]);
  assertRefused(await office.as('agent2').get(photos), 404, 'not_found');
  assertRefused(
    await office.as('manager').delete(`/attachments/${attachment.id}`),
    422,
    'attachment_is_evidence',
  );
});

test('a photo sent three times, twice at once, is attached once', async () => {
  const { task, addPhoto } = await visit();
  const filesBefore = await storedFiles();
  const key = randomUUID();
  const answers = [
    ...(await Promise.all([addPhoto({ key }), addPhoto({ key })])),
    await addPhoto({ key }),
  ];
  const { items } = await list({ id: task.caseId });
  assert.deepEqual(
    answers.map(({ body }) => body),
    [items[0], items[0], items[0]],
  );
  assert.equal(items.length, 1);
  assert.equal(await storedFiles(), filesBefore + 2);
  assertRefused(await addPhoto({ key, content: await phonePhoto(9, 9) }), 422, 'key_reused');
});

test('a photo that arrives after the task was reassigned and the case archived is kept', async () => {
  const { task, addPhoto } = await visit();
  const assigneeId = office.people.agent2.id;
  await office.as('manager').ok.patch(`/tasks/${task.id}`, { version: task.version, assigneeId });
  await archive(task.caseId);
  const { status, body: attachment } = await addPhoto();
  assert.equal(status, 200);
  assert.equal((await download(attachment, 'manager')).status, 200);
  assertRefused(await download(attachment, 'agent'), 404, 'not_found');
});

test('a refused visit photo is a 422, which signs nobody out', async () => {
  const { addPhoto } = await visit();
  for (const by of ['agent2', 'manager', 'accountant', 'other']) {
    assertRefused(await addPhoto({ by }), 422, 'visit_unknown');
  }
  assertRefused(await addPhoto({ content: PDF_BYTES }), 422, 'file_type_refused');
});
