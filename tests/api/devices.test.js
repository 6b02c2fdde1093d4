import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice();
after(office.close);

test('a person signs a lost phone out from another device, and nobody else can', async () => {
  const lost = office.as('agent');
  await lost.ok.put('/me/device', { pushToken: 'push-token-of-the-lost-phone' });
  await office.signIn('agent');
  const desk = office.as('agent');
  const { items } = await desk.ok.get('/me/devices');
  assert.deepEqual(items.map(({ current }) => current).sort(), [false, true]);

  const path = `/me/devices/${items.find(({ current }) => !current).id}`;
  assertRefused(await office.as('admin').delete(path), 404, 'not_found');
  await lost.ok.get('/tasks');
  await desk.ok.delete(path);
  assertRefused(await lost.get('/tasks'), 401, 'signed_out');
  assert.deepEqual(await office.db.selectFrom('devices').selectAll().execute(), []);
});

test('a device that has been idle for a month is no longer listed', async () => {
  office.clock.advance(31 * DAY);
  await office.signIn('manager');
  assert.equal((await office.as('manager').ok.get('/me/devices')).items.length, 1);
});
