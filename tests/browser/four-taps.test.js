import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { dateAt } from '../../domain/time.js';
import {
  assertAccessible,
  isCached,
  openApp,
  press,
  see,
  shown,
  startOffice,
} from '../support/browser.js';
import { metresFromDoor } from '../support/records.js';
import { fileForm, PDF_BYTES } from '../support/uploads.js';

const DOORS = 15;
const ACT_AT = 7;

/** Doors 300 m apart, so that a check-in passes only at its own. Each case has an act. */
async function assignRound(office) {
  const dueAt = dateAt(office.clock.now(), 'Europe/Paris');
  const tasks = [];
  for (let number = 1; number <= DOORS; number += 1) {
    const position = metresFromDoor(number * 300);
    const address = { text: `${number} rue des Essais`, ...position, verified: true };
    const { id: caseId } = await office.newCase({ address });
    const act = fileForm(PDF_BYTES, 'act.pdf');
    await office.as('secretary').ok.post(`/cases/${caseId}/attachments`, act);
    const terms = { dueAt, requiresLocation: true, instructions: 'Serve the act.' };
    tasks.push(await office.newTask({ caseId, ...terms }));
  }
  return tasks;
}

async function openAct(page) {
  const downloading = page.waitForEvent('download');
  await press(page, 'Open act.pdf, Ready');
  assert.deepEqual(await readFile(await (await downloading).path()), Buffer.from(PDF_BYTES));
}

test('fifteen doors with no signal take at most 65 taps, an act included, and each record arrives once', async (t) => {
  const office = await startOffice();
  const tasks = await assignRound(office);
  const page = await openApp(office, 'agent', {
    path: '/tasks?view=round',
    permissions: ['geolocation'],
  });
  for (const { id, caseId } of tasks) {
    await isCached(page, 'tasks', id);
    await isCached(page, 'cases', caseId);
  }
  await see(page, `Documents ready: ${DOORS} of ${DOORS}`);
  await page.context().setOffline(true);
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  const outcomes = new Map();
  for (let door = 0; door < DOORS; door += 1) {
    await press(page, 'Next door');
    await page.getByRole('button', { name: 'I’m here' }).waitFor();
    await see(page, 'Serve the act.');
    const number = parseInt(await shown(page, /^\d+ rue des Essais$/).innerText(), 10);
    const { lat: latitude, lon: longitude } = metresFromDoor(number * 300 + 15);
    await page.context().setGeolocation({ latitude, longitude, accuracy: 20 });
    if (door === ACT_AT) await openAct(page);

    await press(page, 'I’m here');
    if (door === 0) await press(page, 'Use my position');
    const isHome = door % 3 > 0;
    await press(page, isHome ? 'Handed to the person' : 'Nobody there', 'radio');
    if (door === 0) await assertAccessible(page);
    await press(page, isHome ? 'Save and finish' : 'Save visit');
    await see(page, isHome ? 'Status: Done' : 'Visit: Nobody there');
    if (door === 0) await assertAccessible(page);
    outcomes.set(tasks[number - 1].id, isHome ? 'handed_to_person' : 'nobody_there');
  }
  const taps = await page.evaluate(() => window.taps);
  t.diagnostic(`${taps} taps`);
  assert.ok(taps >= DOORS * 4 && taps <= 65, `${taps} taps`);
  assert.equal(outcomes.size, DOORS);

  await page.context().setOffline(false);
  await page.waitForFunction(() => !document.body.innerText.includes('Not sent'), null, {
    timeout: 60_000,
  });
  for (const [id, outcome] of outcomes) {
    const { events } = await office.as('manager').ok.get(`/tasks/${id}`);
    const finish = outcome === 'handed_to_person' ? ['done'] : [];
    assert.deepEqual(
      events.map(({ toStatus, check, visit }) => toStatus ?? visit?.outcome ?? check.passed),
      ['assigned', 'in_progress', true, outcome, ...finish],
    );
  }
});
