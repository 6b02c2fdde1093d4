import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FLAG_SETS, FLAGS, markersIn } from '../support/every-route/markers.js';
import { openStage, plantSide, sceneMakers } from '../support/every-route/scene.js';
import { startFirebase } from '../support/firebase.js';
import { listenAs } from '../support/live-client.js';

test('while an office works, pushes and sockets tell each person only what is theirs', async (t) => {
  const firebase = await startFirebase();
  const office = await openStage(firebase);
  t.after(() => office.close().then(firebase.close));

  const bystanders = Object.values(FLAG_SETS).map((flags, index) => [`member${index}`, flags]);
  for (const [name, flags] of [...bystanders, ['leaver', FLAGS]])
    await office.addPerson(name, flags);
  const flagsOf = { ...Object.fromEntries(bystanders), reader: FLAGS };
  const sockets = {};
  for (const name of [...Object.keys(flagsOf), 'leaver', 'second-colleague']) {
    await office.as(name).ok.put('/me/device', { pushToken: name });
    sockets[name] = await listenAs(office.url, office.as(name));
  }
  await office.as('admin').ok.patch(`/users/${office.people.leaver.id}`, { active: false });
  await sockets.leaver.closed;

  for (const side of ['own', 'foreign']) await plantSide(sceneMakers(office, 'first'), side);
  await office.context.jobs.catchUp();
  // A hint to everyone comes after all that was said before it.
  for (const council of ['first', 'second']) {
    await office.as(`${council}-colleague`).ok.patch('/council', { name: 'Renamed' });
  }

  for (const [name, socket] of Object.entries(sockets)) {
    const flags = flagsOf[name] ?? [];
    const heard = name === 'leaver' ? socket.messages : await socket.hears('account');
    socket.close();
    const topics = heard
      .flatMap((message) => message.topics ?? [])
      .filter((it) => it !== 'account');
    const follows = flags.some((flag) => flag.endsWith('.view_all') || flag === 'finance.view');
    assert.equal(topics.length > 0, follows, `hints to ${name}`);
    assert.match(JSON.stringify(heard), /^[a-z[\]{}":,]*$/, 'a hint holds no id and no marker');

    const pushes = firebase.delivered.filter(({ token }) => token === name);
    for (const { data } of pushes) {
      assert.ok(flags.includes(`${data.targetType}.view_all`), `a push to ${name}`);
    }
    if (flags.length === FLAGS.length) assert.ok(pushes.length > 0, `no push to ${name}`);
  }
  const pushed = markersIn(JSON.stringify(firebase.attempts)).map(({ kind }) => kind);
  assert.deepEqual([...new Set(pushed)], ['reference']);
  assert.deepEqual(markersIn(office.logs.join('')), []);
});
