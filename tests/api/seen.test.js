import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

let office;
before(async () => (office = await openOffice()));
after(() => office.close());

test('a change that names the values it replaces is refused once they have changed', async () => {
  const admin = office.as('admin');
  const role = `/roles/${office.councils.first.roleIds.secretary}`;
  for (const [path, field, theirs, mine] of [
    [role, 'permissions', ['case.create'], ['case.view_parties']],
    [`/users/${office.people.agent.id}`, 'fullName', 'Theirs', 'Mine'],
    ['/council', 'supportContact', 'Theirs', 'Mine'],
  ]) {
    const seen = { [field]: (await admin.ok.get(path))[field] };
    await admin.ok.patch(path, { [field]: theirs, seen });
    assertRefused(await admin.patch(path, { [field]: mine, seen }), 409, 'conflict');
    assert.deepEqual((await admin.ok.get(path))[field], theirs);
  }
});
