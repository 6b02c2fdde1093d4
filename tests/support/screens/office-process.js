// Hosts the real server for one jest file, outside jest's module system, and does what it is asked.
import get from 'lodash/get.js';
import invoke from 'lodash/invoke.js';
import { openOffice } from '../office.js';

let office;

const requests = {
  async open(options) {
    await requests.close();
    office = await openOffice(options);
    return requests.facts();
  },
  async close() {
    await office?.close();
    office = undefined;
  },
  facts: () => ({ url: office.url, people: office.people, councils: office.councils }),
  read: (path) => get(office, path),
  call: (path, args) => invoke(office, path, ...args),
  async addPerson(...args) {
    await office.addPerson(...args);
    return requests.facts();
  },
  async callAs(who, path, args) {
    const answer = await invoke(who ? office.as(...who) : office.nobody, path, ...args);
    if (path.startsWith('ok.')) return answer;
    return { ...answer, headers: Object.fromEntries(answer.headers) };
  },
};

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await requests[name](...args) });
  } catch (error) {
    process.send({ id, failure: error.stack });
  }
});

process.on('disconnect', async () => {
  await requests.close();
  process.exit();
});
