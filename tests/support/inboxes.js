import { transact } from '../../server/db/transact.js';

export function inboxesOf(office) {
  const inbox = async (name, council) =>
    (await office.as(name, council).ok.get('/notifications?limit=200')).items;

  const clear = () =>
    transact(office.context, ({ db }) => db.deleteFrom('notifications').execute());

  /** The titles that each person got since the last look. */
  async function told() {
    const titles = {};
    for (const name of Object.keys(office.people)) {
      const items = await inbox(name);
      if (items.length > 0) titles[name] = items.map(({ title }) => title).reverse();
    }
    await clear();
    return titles;
  }

  async function quietTask(changes) {
    const task = await office.newTask(changes);
    await clear();
    return task;
  }

  return { inbox, clear, told, quietTask };
}
