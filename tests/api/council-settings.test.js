import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { councilInput } from '../../domain/accounts/account-schemas.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { fileForm, phonePhoto, picture } from '../support/uploads.js';

const office = await openOffice();
after(office.close);
const admin = office.as('admin');
const councilOf = async (name) => (await office.as(name).ok.get('/me')).memberships[0].council;

test('new settings reach the council’s own people, and no others', async () => {
  const other = await councilOf('other');
  const settings = {
    timeZone: 'Africa/Casablanca',
    currency: 'MAD',
    country: 'MA',
    language: 'fr',
  };
  const council = await admin.ok.patch('/council', { ...settings, supportContact: '' });
  assert.deepEqual(council, { ...council, ...settings, supportContact: null });
  assert.deepEqual(await councilOf('agent'), council);
  assert.deepEqual(await councilOf('other'), other);
  assertRefused(await admin.patch('/council', { timeZone: 'Mars' }), 422, 'time_zone_unknown');
});

test('a new time zone moves the day on which a case starts to be outstanding', async (t) => {
  const late = await openOffice({ startAt: '2031-03-10T23:30:00Z' });
  t.after(late.close);
  await late.newCase({ amountDue: '100.00' });
  const outstanding = async () =>
    (await late.as('manager').ok.get('/finance?from=2031-03-10&to=2031-03-10')).outstanding;
  assert.equal(await outstanding(), '0.00');
  await late.as('admin').ok.patch('/council', { timeZone: 'UTC' });
  assert.equal(await outstanding(), '100.00');
});

test('every time zone, currency and country on offer is named, and is accepted', async () => {
  const choices = await admin.ok.get('/council/choices?language=fr');
  const label = (setting, code) => choices[setting].find(({ value }) => value === code).label;
  assert.deepEqual(
    [label('country', 'MA'), label('currency', 'MAD'), label('timeZone', 'Europe/Paris')],
    ['Maroc', 'Dirham marocain', 'Paris'],
  );
  const algiers = choices.timeZone.find(({ value }) => value === 'Africa/Algiers');
  assert.equal(algiers.description, 'Algérie · Africa/Algiers · UTC+01:00');
  for (const [setting, options] of Object.entries(choices)) {
    for (const { value } of options) assert.equal(councilInput.shape[setting].parse(value), value);
  }
});

test('a logo is drawn again as a small upright PNG, and the one before it goes', async () => {
  const first = await admin.ok.post('/council/logo', fileForm(await picture().png().toBuffer()));
  const photo = fileForm(await phonePhoto(2000, 1000));
  const key = randomUUID();
  const { logoUrl } = await admin.ok.post('/council/logo', photo, { key });
  assert.equal((await admin.ok.post('/council/logo', photo, { key })).logoUrl, logoUrl);

  const served = await (await fetch(office.url + logoUrl)).arrayBuffer();
  const { format, width, height, exif } = await sharp(served).metadata();
  assert.deepEqual([format, width, height, exif], ['png', 256, 512, undefined]);
  await office.context.jobs.catchUp();
  assert.equal((await fetch(office.url + first.logoUrl)).status, 404);
  assert.equal((await readdir(`${office.env.DATA_DIR}/files/logos`)).length, 1);
  assert.equal((await admin.ok.delete('/council/logo')).logoUrl, null);
});

test('a logo that is a drawing with a script, empty, cut short or too large is refused', async () => {
  const upload = (bytes) => admin.post('/council/logo', fileForm(bytes, 'logo.png', 'image/png'));
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script/></svg>';
  const cut = (await picture().png().toBuffer()).subarray(0, 60);
  for (const bytes of [svg, '', cut]) assertRefused(await upload(bytes), 422, 'logo_invalid');
  assertRefused(await upload(Buffer.alloc(5 * 1024 * 1024 + 1)), 422, 'logo_too_large');
});

const recover = (...options) =>
  promisify(execFile)(process.execPath, ['server/cli.js', 'recover', ...options], {
    env: { ...process.env, ...office.env },
  });

test('the operator gives a council without administrators one, and promotes nobody else', async () => {
  const { id: councilId, roleIds } = office.councils.second;
  const roles = office.context.database.writer.updateTable('roles');
  await roles.set({ permissions: '[]' }).where('id', '=', roleIds.administrator).execute();
  await recover('--council', 'etude de port-fictif', '--email', 'Other@demo.example');

  const other = office.as('other');
  const [entry] = (await other.ok.get('/audit')).items;
  assert.deepEqual(
    [entry.action, entry.user, entry.subject.id],
    ['council.recovered', null, other.id],
  );
  assert.equal((await other.ok.get(`/users/${other.id}`)).roleName, 'Administration 2');

  const stranger = ['--council', councilId, '--email', 'new@test.example'];
  await assert.rejects(recover(...stranger), /add --name and --gender/);
  await recover(...stranger, '--name', 'Noé Neuf', '--gender', 'male');
  assert.equal((await other.ok.get('/users?q=neuf')).items[0].title, 'Administrateur');
  await assert.rejects(recover('--council', 'Nowhere', '--email', 'a@test.example'), /Port-Fictif/);
});

test('a currency or a country that does not exist is refused', async () => {
  assertRefused(await admin.patch('/council', { currency: 'EUE' }), 422, 'currency_invalid');
  assertRefused(await admin.patch('/council', { country: 'UK' }), 422, 'country_invalid');
});
