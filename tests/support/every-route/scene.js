import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { transact } from '../../../server/db/transact.js';
import { addMember } from '../../../server/people/members.js';
import { lineBody } from '../finance.js';
import { openOffice } from '../office.js';
import { caseBody, DOOR } from '../records.js';
import { caseRows, fileForm, HEADINGS, PDF_BYTES, picture, toCsv } from '../uploads.js';
import { FLAGS, markersOf } from './markers.js';

export const TODAY = '2027-03-10T09:00:00.000Z';
export const YEAR = { from: '2027-01-01', to: '2027-12-31' };
export const PHOTO = await picture().png().toBuffer();
export const unique = () => randomUUID().slice(0, 8);
export const newSheet = () => toCsv([HEADINGS, ...caseRows(2, unique())]);

/** An office with `reader`, who is in both councils, and in each a colleague. All hold every flag. */
export async function openStage(options) {
  // Nothing here crashes, and waiting for the disk would be most of the time.
  process.env.PGOPTIONS = '-c synchronous_commit=off';
  const office = await openOffice({ ...options, startAt: TODAY });
  const { kind, writer } = office.context.database;
  if (kind === 'sqlite') await sql`pragma synchronous = off`.execute(writer);

  await office.addPerson('reader', FLAGS);
  for (const council of ['first', 'second']) {
    await office.addPerson(`${council}-colleague`, FLAGS, { council });
  }
  const { email, fullName } = office.people.reader;
  const { councilId, roleId } = office.people['second-colleague'];
  await transact(office.context, (work) =>
    addMember(work, { councilId, roleId, email, fullName, gender: 'female' }),
  );
  return office;
}

/** Makes marked records in a council. It needs the reader to hold every flag meanwhile. */
export function sceneMakers(office, council) {
  const reader = () => office.as('reader', council);
  const colleague = office.as(`${council}-colleague`);
  const textsOf = (side) => ({
    ...(side === 'former' && markersOf(council, 'foreign')),
    ...markersOf(council, side),
  });

  function newCase(side, by = side === 'own' ? reader() : colleague) {
    const text = textsOf(side);
    return by.ok.post(
      '/cases',
      caseBody({
        reference: `${text.reference}-${unique()}`,
        court: text.court,
        creditorName: text.creditor,
        debtorName: text.debtor,
        debtorPhone: text.debtorPhone,
        accessNotes: text.accessNotes,
        amountDue: text.amountDue,
        address: { text: text.address, ...DOOR, unverifiedReason: text.unverifiedReason },
      }),
    );
  }

  async function newTask(side, record) {
    const task = await colleague.ok.post('/tasks', {
      caseId: record.id,
      assigneeId: ['own', 'former'].includes(side) ? reader().id : colleague.id,
      type: 'service',
      dueAt: '2027-03-20',
      requiresLocation: true,
      instructions: textsOf(side).instructions,
    });
    if (side !== 'former') return task;
    return colleague.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: colleague.id });
  }

  const newUser = (changes) =>
    colleague.ok.post('/users', {
      fullName: 'Spare Person',
      email: `${unique()}@test.example`,
      gender: 'male',
      roleId: office.councils[council].roleIds.agent,
      ...changes,
    });

  async function newLeaver() {
    return colleague.ok.patch(`/users/${(await newUser()).id}`, { active: false });
  }

  async function newDeletionRequest() {
    return colleague.ok.post(`/users/${(await newLeaver()).id}/deletion-request`);
  }

  const makers = { newCase, newTask, newUser, newLeaver, newDeletionRequest };
  return { office, reader, colleague, textsOf, ...makers };
}

/** The colleague writes every kind of entry on a new task. */
async function plantTask({ colleague, newTask, textsOf }, side, record) {
  const text = textsOf(side);
  const { post, patch } = colleague.ok;
  const task = await newTask(side, record);
  const path = `/tasks/${task.id}`;
  await patch(path, { version: 1, status: 'in_progress' });
  await post(`${path}/notes`, { note: text.note });
  await post('/location-checks', { taskId: task.id, ...DOOR, lat: Number(text.latitude) });
  const visit = await post(`${path}/visits`, {
    outcome: 'handed_to_other',
    recipientName: text.recipient,
    recipientCapacity: text.capacity,
    returnOn: '2027-03-12',
  });
  const photo = await post(`${path}/photos?visitKey=${visit.id}`, fileForm(PHOTO, text.photoName));
  await patch(path, { version: 2, status: 'blocked', note: text.blockingNote });
  await colleague.patch(path, { version: 2, status: 'done', note: text.refusedNote });
  await post(`${path}/lift-location`, { reason: text.liftingReason });
  return { task, visit, photo };
}

/** A case with its history, file, money and task, and a `workCase` for calls to change. */
export async function plantSide(makers, side) {
  const { colleague, newCase, newTask, textsOf } = makers;
  const text = textsOf(side);
  const { post, patch } = colleague.ok;
  const record = await newCase(side, colleague);
  const path = `/cases/${record.id}`;
  await patch(path, { version: 1, debtorName: text.earlierName });
  await patch(path, { version: 2, debtorName: text.debtor });
  await patch(path, { version: 3, status: 'closed', reason: text.closingReason });
  await patch(path, { version: 4, status: 'open' });
  const pdf = Buffer.concat([PDF_BYTES, Buffer.from(text.fileContent)]);
  const file = await post(`${path}/attachments`, fileForm(pdf, text.fileName));
  const line = lineBody(record, { amount: text.lineAmount, agentId: colleague.id });
  await post('/finance/lines', { ...line, label: text.lineLabel });
  const mistake = await post('/finance/lines', line);
  await post(`/finance/lines/${mistake.id}/reversal`, { reason: text.reversalReason });

  const workCase = await newCase(side);
  const movedTask = await newTask(side, await newCase(side));
  await post(`/tasks/${movedTask.id}/position`, { ...DOOR, reason: text.positionReason });
  return { record, file, workCase, movedTask, ...(await plantTask(makers, side, record)) };
}

async function plantOffice({ office, colleague, textsOf, newUser, newDeletionRequest }) {
  const text = textsOf('office');
  const { post, patch } = colleague.ok;
  await patch('/council', { name: text.councilName });
  const role = await post('/roles', { name: text.roleName, permissions: [] });
  const user = await newUser({ fullName: text.personName, email: `${text.email}@test.example` });
  const request = await newDeletionRequest();
  const rejection = { status: 'rejected', reason: text.rejectionReason };
  await patch(`/deletion-requests/${request.id}`, rejection);
  const sheet = newSheet().replace('Banque Exemple', text.previewName);
  const preview = await post('/imports', fileForm(sheet, text.previewFile));
  await office.context.database.writer
    .updateTable('sessions')
    .set({ deviceName: text.deviceName })
    .where('userId', '=', colleague.id)
    .execute();
  return { role, user, request, preview };
}

/** Plants every marker of a council, and answers the records that hold them, by side. */
export async function plantScene(office, council) {
  const makers = sceneMakers(office, council);
  const own = await plantSide(makers, 'own');
  const foreign = await plantSide(makers, 'foreign');
  const beside = { ...own, ...(await plantTask(makers, 'beside', own.record)) };
  const workCase = await makers.newCase('former');
  const former = { ...foreign, workCase, task: await makers.newTask('former', workCase) };
  return { ...makers, own, foreign, beside, former, ...(await plantOffice(makers)) };
}
