// node tests/ops/make-sample.js
// Writes this release's sample office. Once a release is out, its sample is never made again.
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import manifest from '../../package.json' with { type: 'json' };
import { lineBody } from '../support/finance.js';
import { openOffice } from '../support/office.js';
import { owm, ROOT } from '../support/ops/program.js';
import { paidVisit } from '../support/payments.js';
import { metresFromDoor } from '../support/records.js';
import { fileForm, PDF_BYTES, picture } from '../support/uploads.js';

const office = await openOffice({ startAt: '2027-03-10T09:00:00Z' });
const [agent, accountant] = [office.as('agent'), office.as('accountant')];
const photo = await picture().jpeg().toBuffer();

await office.as('admin').ok.post('/council/logo', fileForm(photo, 'logo.jpg'));
const served = await office.newCase({ reference: '2027/0001' });
await office.newCase({
  reference: '2027/0002',
  debtorName: 'فاطمة التجريبية',
  amountDue: '300.00',
  address: { text: 'Lieu-dit des Essais', verified: false, unverifiedReason: 'Not on the map.' },
});
await office
  .as('secretary')
  .ok.post(`/cases/${served.id}/attachments`, fileForm(PDF_BYTES, 'deed.pdf'));

const task = await office.newTask({ caseId: served.id, requiresLocation: true });
const started = await office.advance(task, ['in_progress']);
await agent.ok.post('/location-checks', { taskId: task.id, ...metresFromDoor(50), accuracyM: 20 });
const key = randomUUID();
await agent.ok.post(
  `/tasks/${task.id}/visits`,
  paidVisit({ amount: '500.00', receiptNumber: 'SAMPLE-0001' }),
  { key },
);
await agent.ok.post(`/tasks/${task.id}/photos?visitKey=${key}`, fileForm(photo, 'door.jpg'));
await office.advance(started, ['done']);
await office.advance(await office.newTask({ caseId: served.id }), ['in_progress', 'blocked']);

for (const [kind, amount] of Object.entries({
  fee: '85.00',
  cost: '12.40',
})) {
  await accountant.ok.post('/finance/lines', lineBody(served, { kind, amount, agentId: agent.id }));
}
await accountant.ok.post('/finance/close', { through: '2027-02-28' });
await office.as('agent2').ok.post('/deletion-requests', {});
await office.context.jobs.catchUp();

const folder = `${ROOT}tests/ops/samples/release-${manifest.version}`;
await rm(folder, { recursive: true, force: true });
console.log(await owm(['backup', folder], office.env));
await office.close();
