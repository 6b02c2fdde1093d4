import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openOffice } from '../support/office.js';
import { DOOR, metresFromDoor } from '../support/records.js';

const office = await openOffice();
after(office.close);

const pinned = (text, position = DOOR) => ({ text, ...position, verified: true });
const typed = (text) => ({ text, unverifiedReason: 'From a spreadsheet.' });
const caseAt = (address, by) => office.newCase({ address }, by);
const others = async (who, { id }) =>
  (await office.as(who).ok.get(`/cases/${id}/same-address`)).items;
const sortedIds = (cases) => cases.map(({ id }) => id).sort();

test('a case links to those at its house however it is written, and to no neighbour', async () => {
  const here = [
    await caseAt(pinned('4 Avenue de l’Église, 54000 Nancy, France')),
    await caseAt(pinned('4 Avenue de l’Église, 54000 Nancy, France (Bât B)')),
    await caseAt(typed("4, av. de l'eglise 54000 NANCY")),
  ];
  await caseAt(pinned('14 Avenue de l’Église, 54000 Nancy, France', metresFromDoor(30)));
  await caseAt(typed('4 bis avenue de l’Église 54000 Nancy'));
  await caseAt(typed('4 avenue de l’Église 57000 Metz'));
  await caseAt(typed('4 impasse de l’Église 54000 Nancy'));
  await caseAt(here[0].address, 'other');

  for (const theCase of here) {
    const rest = here.filter((other) => other !== theCase);
    assert.deepEqual(sortedIds(await others('secretary', theCase)), sortedIds(rest));
  }
});

test('an address without a number links to its own text, unless that is pinned elsewhere', async () => {
  const farm = await caseAt(pinned('Ferme du Bois-Joli', metresFromDoor(5000)));
  const same = await caseAt(pinned('ferme du bois joli', metresFromDoor(5010)));
  await caseAt(pinned('Ferme du Bois-Joli', metresFromDoor(9000)));
  assert.deepEqual(sortedIds(await others('secretary', farm)), [same.id]);
  assert.deepEqual(await others('secretary', await caseAt(typed('??? ... ---'))), []);
});

test('only cases that the reader may see are linked, and only with the names she may read', async () => {
  const address = pinned('9 rue Discrète, 54000 Nancy', metresFromDoor(700));
  const [own, alsoOwn, hidden] = [
    await caseAt(address),
    await caseAt(address),
    await caseAt(address),
  ];
  for (const { id } of [own, alsoOwn]) await office.newTask({ caseId: id });

  assert.deepEqual(sortedIds(await others('agent', own)), [alsoOwn.id]);
  assert.equal((await office.as('agent').get(`/cases/${hidden.id}/same-address`)).status, 404);
  const forAdmin = await others('admin', own);
  assert.deepEqual(
    forAdmin.map(({ debtorName }) => debtorName),
    [null, null],
  );
});
