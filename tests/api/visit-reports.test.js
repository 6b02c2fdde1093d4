import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { DOCUMENT_LIMITS } from '../../domain/documents/document-rules.js';
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { insertRows, newId } from '../../server/db/rows.js';
import { transact } from '../../server/db/transact.js';
import { assertRefused } from '../support/client.js';
import { addPhotos, assertReads, auditedDocuments, documentAt } from '../support/documents.js';
import { openOffice } from '../support/office.js';
import { readPdf } from '../support/pdf.js';
import { DOOR, metresFromDoor } from '../support/records.js';
import { fileForm, picture } from '../support/uploads.js';

let office, manager, agent;
beforeEach(async () => {
  // The clocks go forward in Paris on the night of the 27th.
  office = await openOffice({ startAt: '2027-03-27T08:05:00Z' });
  manager = office.as('manager');
  agent = office.as('agent');
});
afterEach(() => office.close());

const taskOn = async (theCase, terms) =>
  office.newTask({ caseId: (await office.newCase(theCase)).id, ...terms });
const visit = (task, body, by = agent) =>
  by.ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there', ...body });
const checkIn = (task, metres) =>
  agent.ok.post('/location-checks', { taskId: task.id, ...metresFromDoor(metres), accuracyM: 12 });
const reportOf = (task, language = 'en') =>
  documentAt(manager, `/tasks/${task.id}/report?language=${language}`);

test('a report tells each attempt in the council’s time, and keeps the office’s notes out', async () => {
  const task = await taskOn(
    { reference: '2027/0042', accessNotes: 'SECRET code', debtorPhone: '06 39 98 00 01' },
    { instructions: 'SECRET instruction' },
  );
  await visit(task, { note: 'SECRET remark' });
  await agent.ok.post(`/tasks/${task.id}/notes`, { note: 'SECRET note' });
  office.clock.advance(DAY);
  await checkIn(task, 340);
  await checkIn(task, 18);
  office.clock.advance(3 * MINUTE);
  const handed = { recipientName: 'Camille Quidam', recipientCapacity: 'Spouse', photoCount: 3 };
  await addPhotos(agent, await visit(task, { outcome: 'handed_to_other', ...handed }), 2);
  await office.advance(task, ['in_progress', 'done']);
  office.clock.advance(HOUR);

  const report = await reportOf(task);
  assertReads(
    report.text,
    'Val-Exemple Bailiffs Visit report File 2027/0042',
    'Court Tribunal judiciaire de Nancy Creditor Banque Exemple Debtor Hélène Lefèvre',
    'Address 1 rue des Essais, 54000 Nancy Task Service · Done',
    '1. Saturday 27 March 2027 at 09:05 Outcome Nobody there Check-in None Agent Amina Démo, Bailiffe',
    '2. Sunday 28 March 2027 at 10:08 Outcome Handed to someone else Recipient Camille Quidam, Spouse',
    'Check-in Passed, 18 m from the address, accurate to 12 m. Checked in Sunday 28 March 2027 at 10:05',
    'Photos 1 not received yet',
    'Other check-ins',
    'Failed, 340 m from the address, accurate to 12 m. The limit is 200 m.',
    'Made on Sunday 28 March 2027 at 11:08. Times are those of Europe/Paris. Amina Démo Bailiffe Signature',
  );
  assert.doesNotMatch(report.text, /SECRET|39 98|unconfirmed|48\.69/);
  assert.deepEqual(
    [report.standard, report.language, report.photos, report.name],
    ['PDF/A-2B', 'en', 2, 'visit-report_2027-0042.pdf'],
  );
  assert.deepEqual(await auditedDocuments(office.as('admin')), [
    { action: 'document.report', by: manager.id, reference: '2027/0042', note: null },
  ]);
});

test('it is in its reader’s language, and Arabic stands in a French line as it was typed', async () => {
  const task = await taskOn({ debtorName: 'يوسف المثال' });
  office.clock.set('2027-04-01T07:05:00Z');
  const handed = { recipientName: 'فاطمة الشريف', recipientCapacity: 'épouse' };
  await visit(task, { outcome: 'handed_to_other', ...handed });
  await manager.ok.patch('/me', { language: 'fr' });

  const { text, language, fonts } = await documentAt(manager, `/tasks/${task.id}/report`);
  assertReads(text, 'Rapport de visite', 'Jeudi 1er avril 2027 à 9 h 05', 'Remis à un tiers');
  // The words come back from left to right: the family name, the first name, and then the comma.
  assertReads(text, 'Débiteur', 'المثال', 'يوسف', 'Remis à ', 'الشريف', 'فاطمة', ', épouse');
  assertReads(text, 'et non un acte juridique.', 'Produit privé.');
  assert.equal(language, 'fr');
  assert.deepEqual(fonts, [
    'ScheherazadeNew-Regular',
    'SourceSerif4-Regular',
    'SourceSerif4-SemiBold',
  ]);
});

test('a doubtful time, a changed address and a departed agent are told as they are', async () => {
  const task = await taskOn();
  await checkIn(task, 18);
  await visit(task);
  office.clock.advance(HOUR);
  const address = { text: '9 rue Neuve, 54000 Nancy', ...metresFromDoor(900), verified: true };
  await manager.ok.patch(`/cases/${task.caseId}`, { version: 1, address });
  office.clock.advance(2 * DAY);
  await visit(task, { outcome: 'refused', capturedAt: '2027-05-01T10:00:00Z' });
  assertReads(
    (await reportOf(task)).text,
    'Address 9 rue Neuve, 54000 Nancy',
    'Nobody there Address 1 rue des Essais, 54000 Nancy (the file’s address at that time)',
    'Passed, 18 m from the address, accurate to 12 m. The address has been moved since',
    'Time unconfirmed. The server received this on Monday 29 March 2027 at 11:05. Outcome Refused Check-in None',
  );

  const admin = office.as('admin').ok;
  await manager.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: office.as('agent2').id });
  await admin.patch(`/users/${agent.id}`, { active: false });
  const request = await admin.post(`/users/${agent.id}/deletion-request`);
  await admin.patch(`/deletion-requests/${request.id}`, { status: 'done' });
  const { text } = await reportOf(task);
  assertReads(
    text,
    'Check-in Passed. The address',
    'Agent Former member',
    'Former member Signature',
  );
  assert.doesNotMatch(text, /Amina|18 m/);
});

test('twenty photos and a logo are all there, and every page carries the notice', async () => {
  await office.as('admin').ok.post('/council/logo', fileForm(await picture().png().toBuffer()));
  const task = await taskOn({ reference: 'R-20' });
  await addPhotos(agent, await visit(task), 20);
  const { pages, photos, pictures } = await reportOf(task);
  assert.deepEqual([photos, pictures], [20, 21]);
  assert.ok(pages.length > 1);
  for (const [index, page] of pages.entries()) {
    assertReads(
      page,
      'This document is a record, not a legal act. File R-20',
      `Private product. Not a government service. Page ${index + 1} / ${pages.length}`,
    );
  }

  const lost = await office.db.selectFrom('attachments').select('fileKey').executeTakeFirst();
  await office.context.files.remove(lost.fileKey);
  const again = await reportOf(task);
  assert.equal(again.photos, 19);
  assertReads(again.text, 'Photo unavailable');
});

test('what users typed stays text, and within the margins', async () => {
  const court = '#read("paper.typ") *bold* $x^2$ <label> @ref \\ ] // -- "a"';
  const creditorName = 'W'.repeat(200);
  const task = await taskOn({
    reference: 'W'.repeat(30),
    court,
    creditorName,
    debtorName: 'Li 李 \u202eWei',
    address: { text: 'Rue très longue '.repeat(31).trim(), ...DOOR, verified: true },
  });
  const { text, overflowing } = await reportOf(task);
  assertReads(text, court, 'Li [U+674E] Wei', 'No visit has been recorded.');
  assertReads(text.replaceAll(' ', ''), creditorName);
  assert.deepEqual(overflowing, []);
});

test('no name stops a report from being made', async () => {
  const tricky = fc.constantFrom(
    ...'aé ДαبلاﷲﻼⵣאᄀŁ\u064e\u0301\u200c\u200d\ufe0f\u00ad\u0085\u2028\ue000\uffff',
  );
  const anySign = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
  const names = fc.string({ unit: fc.oneof(tricky, tricky, anySign), maxLength: 60, size: 'max' });
  const task = await taskOn();
  for (const name of fc.sample(names, { seed: 1, numRuns: 60 })) {
    const recipientName = `A${name.replace(/[\0-\x1f]/g, '')}`;
    await visit(task, { outcome: 'handed_to_other', recipientName, recipientCapacity: 'Heir' });
  }
  assertReads((await reportOf(task)).text, '60. Saturday');
});

test('of many reports asked for at once, each caller gets her own or is asked to come back', async () => {
  const tasks = await Promise.all(Array.from({ length: 12 }, () => taskOn()));
  const answers = await Promise.all(tasks.map(({ id }) => manager.get(`/tasks/${id}/report`)));
  assert.ok(answers.filter(({ status }) => status === 200).length >= 8);
  for (const [index, answer] of answers.entries()) {
    if (answer.status !== 200) assertRefused(answer, 429, 'documents_waiting');
    else assertReads((await readPdf(answer.body)).text, `File ${tasks[index].caseReference}`);
  }
});

const askFor = (tasks, by = manager) =>
  by.post('/exports/reports', { taskIds: tasks.map(({ id }) => id) });
async function finished({ id }, by = manager) {
  await office.context.jobs.catchUp();
  return by.ok.get(`/exports/${id}`);
}

test('a selection becomes one file, with a report for each task in the order of references', async () => {
  const tasks = [];
  for (const reference of ['B-10', 'A-1', 'B-9']) tasks.push(await taskOn({ reference }));
  await addPhotos(agent, await visit(tasks[2]), 15);
  const { body: asked } = await askFor([...tasks, tasks[0]]);
  assert.deepEqual([asked.scope, asked.format, asked.rowCount], ['reports', 'pdf', 3]);

  const job = await finished(asked);
  assert.deepEqual(
    [job.status, job.rowsWritten, job.fileName],
    ['ready', 3, 'visit-reports_2027-03-27.pdf'],
  );
  const response = await fetch(job.fileUrl);
  assert.equal(response.headers.get('content-type'), 'application/pdf');
  const file = await readPdf(Buffer.from(await response.arrayBuffer()));
  assert.deepEqual(
    file.pages.map((page) => /File (\S+) Private.*Page (.*)/.exec(page).slice(1).join(': ').trim()),
    ['A-1: 1 / 1', 'B-9: 1 / 2', 'B-9: 2 / 2', 'B-10: 1 / 1'],
  );
  assert.deepEqual(
    file.bookmarks,
    ['A-1', 'B-9', 'B-10'].map((reference) => `Visit report · File ${reference}`),
  );
  assert.deepEqual([file.standard, file.photos], ['PDF/A-2B', 15]);
  const { items } = await office.as('admin').ok.get('/audit?topic=transfers');
  assert.deepEqual(
    items.map(({ action, details }) => [action, details.scope, details.rows]),
    [
      ['export.downloaded', 'reports', 3],
      ['export.requested', 'reports', 3],
    ],
  );
});

test('a file of reports follows its owner’s rights when it is built and when it is fetched', async () => {
  const flags = ['data.export', 'case.view_parties', 'case.view_all', 'task.view_all'];
  const clerk = await office.addPerson('clerk', flags);
  const setFlags = (permissions) =>
    office.as('admin').ok.patch(`/roles/${office.people.clerk.roleId}`, { permissions });
  const task = await taskOn();
  const { fileUrl } = await finished((await askFor([task], clerk)).body, clerk);
  for (const lost of flags) {
    await setFlags(flags.filter((flag) => flag !== lost));
    assert.equal((await fetch(fileUrl)).status, 403, lost);
  }

  await setFlags(flags);
  await office.context.jobs.stop();
  const { body: asked } = await askFor([task], clerk);
  await setFlags(flags.slice(0, 3));
  office.context.jobs.start(office.context, office.app.log);
  const job = await finished(asked, clerk);
  assert.deepEqual([job.status, job.failure], ['failed', 'not_allowed']);
});

test('more than one file can hold is refused before any work', async () => {
  const tooMany = Array.from({ length: DOCUMENT_LIMITS.reports + 1 }, () => ({ id: newId() }));
  assertRefused(await askFor(tooMany), 422, 'too_many');

  /** Copies a task's only row of this kind until there is one too many. */
  async function overfill(table, limit, isOfKind) {
    const row = (await office.db.selectFrom(table).selectAll().execute()).find(isOfKind);
    const copies = Array.from({ length: limit }, () => ({
      ...row,
      id: newId(),
      ...('key' in row && { key: null }),
    }));
    await transact(office.context, ({ db }) => insertRows(db, table, copies));
  }
  const task = await taskOn();
  await addPhotos(agent, await visit(task), 1);
  await overfill('attachments', DOCUMENT_LIMITS.photos, () => true);
  assertRefused(await askFor([task]), 422, 'too_many_photos_to_print');
  await overfill('task_events', DOCUMENT_LIMITS.entries, ({ kind }) => kind === 'visit');
  assertRefused(await manager.get(`/tasks/${task.id}/report`), 422, 'too_many_visits');
  assert.deepEqual((await manager.ok.get('/exports')).items, []);
});
