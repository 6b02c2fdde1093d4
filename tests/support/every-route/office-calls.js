import { issueCode } from '../../../server/auth/codes.js';
import { createCouncil } from '../../../server/councils/councils.js';
import { transact } from '../../../server/db/transact.js';
import { DEMO_COUNCILS } from '../../../server/demo/people.js';
import { newFileKey } from '../../../server/outside/files.js';
import { addMember } from '../../../server/people/members.js';
import { startSession } from '../../../server/auth/sessions.js';
import { administers, allOf, never } from './markers.js';
import { PHOTO, unique, YEAR } from './scene.js';

const managesUsers = allOf('admin.users');
const isTrusted = allOf('admin.roles');
const page = () => ({ query: { limit: 20 } });
const titles = { male: 'Clerk', female: 'Clerk' };

/** Anyone may sign in as this person, so they belong to a council that holds no marker. */
const newAccount = (scene) =>
  transact(scene.office.context, async (work) => {
    scene.emptyCouncil ??= await createCouncil(work, DEMO_COUNCILS.first);
    const { id: councilId, roleIds } = scene.emptyCouncil;
    const email = `${unique()}@test.example`;
    const member = { councilId, email, fullName: 'Visitor', gender: 'male', roleId: roleIds.agent };
    return { email, code: await issueCode(work, await addMember(work, member)) };
  });

const newRole = ({ colleague }) => colleague.ok.post('/roles', { name: unique(), permissions: [] });

async function newDeviceOf({ office }, person) {
  const name = unique();
  await transact(office.context, (work) => startSession(work, person.id, name));
  const { items } = await person.ok.get('/me/devices');
  return { params: { id: items.find((device) => device.name === name).id } };
}

/** Everyone told of an event has it under one id, so it is one that the other was not told of. */
async function notificationOf(person, by, scene) {
  await scene.newCase('own', by);
  const { items } = await person.ok.get('/notifications?limit=1');
  return { params: { id: items[0].id }, body: { read: true } };
}

async function rejectWaitingRequest({ reader, colleague }) {
  const [latest] = (await reader().ok.get('/me/deletion-requests?limit=1')).items;
  const rejection = { status: 'rejected', reason: 'Not yet.' };
  if (latest?.status === 'pending') {
    await colleague.ok.patch(`/deletion-requests/${latest.id}`, rejection);
  }
  return {};
}

const userChange = (body, allows) => ({
  needs: managesUsers,
  allows,
  build: async (scene) => ({ params: { id: (await scene.newUser()).id }, body: body(scene) }),
});

export const OFFICE_CALLS = {
  'GET /about': { access: 'public' },
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'GET /receipts': { build: () => ({ query: { key: crypto.randomUUID() } }) },
  'GET /logos/:name': {
    access: 'public',
    async build({ office }) {
      const key = newFileKey('logos');
      await office.context.files.put(key, PHOTO);
      return { params: { name: key.split('/')[1] } };
    },
  },
  'POST /auth/request': {
    access: 'public',
    build: async (scene) => ({ body: { email: (await newAccount(scene)).email, language: 'fr' } }),
  },
  'POST /auth/verify': {
    access: 'public',
    build: async (scene) => ({ body: { ...(await newAccount(scene)), deviceName: 'A phone' } }),
  },
  'POST /auth/sign-out': { access: 'account' },
  'GET /me': { access: 'account' },
  'PATCH /me': { access: 'account', build: () => ({ body: { language: 'en' } }) },
  'PUT /me/device': { access: 'account', build: () => ({ body: { pushToken: unique() } }) },
  'GET /me/devices': { access: 'account' },
  'DELETE /me/devices/:id': [
    { build: (scene) => newDeviceOf(scene, scene.reader()) },
    { colleagues: true, sees: never, build: (scene) => newDeviceOf(scene, scene.colleague) },
  ],

  'GET /live': {
    build: ({ reader }) => ({
      body: { token: reader().token, councilId: reader().councilId, fetchedMsAgo: 0 },
    }),
  },
  'GET /notifications': [false, true].map((needsAction) => ({
    build: () => ({ query: { limit: 100, language: 'en', needsAction } }),
  })),
  'PATCH /notifications/:id': [
    { build: (scene) => notificationOf(scene.reader(), scene.colleague, scene) },
    {
      colleagues: true,
      sees: never,
      build: (scene) => notificationOf(scene.colleague, scene.reader(), scene),
    },
  ],
  'POST /notifications/read': { build: () => ({ body: {} }) },
  'GET /notification-rules': { needs: isTrusted },
  'PUT /notification-rules/:eventType': {
    needs: isTrusted,
    build: () => ({ params: { eventType: 'due_soon' }, body: { enabled: false } }),
  },

  'GET /users': [
    { needs: administers, build: page },
    { needs: administers, build: () => ({ query: { q: 'marker', status: 'active' } }) },
  ],
  'GET /devices': { needs: managesUsers },
  'GET /users/:id': { needs: managesUsers, build: ({ user }) => ({ params: { id: user.id } }) },
  'POST /users': {
    needs: managesUsers,
    build: ({ role }) => ({
      body: { fullName: 'New', email: `${unique()}@test.example`, gender: 'male', roleId: role.id },
    }),
  },
  'PATCH /users/:id': [
    userChange(() => ({ fullName: 'Renamed', gender: 'female', active: false })),
    userChange(() => ({ email: `${unique()}@test.example` }), isTrusted),
    userChange(({ office }) => ({ roleId: office.people['first-colleague'].roleId }), isTrusted),
    {
      needs: managesUsers,
      allows: isTrusted,
      inBothCouncils: true,
      build: ({ reader }) => ({ params: { id: reader().id }, body: { fullName: unique() } }),
    },
  ],
  'POST /users/:id/invitation': {
    needs: managesUsers,
    build: ({ user }) => ({ params: { id: user.id } }),
  },

  'GET /roles': {
    needs: administers,
    build: ({ colleague }) => ({ query: { councilId: colleague.councilId } }),
  },
  'GET /roles/:id': { needs: isTrusted, build: ({ role }) => ({ params: { id: role.id } }) },
  'POST /roles': {
    needs: isTrusted,
    build: () => ({ body: { name: unique(), permissions: ['case.create'], titles } }),
  },
  'PATCH /roles/:id': {
    needs: isTrusted,
    build: async (scene) => ({
      params: { id: (await newRole(scene)).id },
      body: { name: unique(), permissions: ['finance.view'], titles },
    }),
  },
  'DELETE /roles/:id': {
    needs: isTrusted,
    build: async (scene) => ({ params: { id: (await newRole(scene)).id } }),
  },

  'GET /council': { needs: isTrusted },
  'GET /council/choices': { needs: isTrusted, build: () => ({ query: { language: 'fr' } }) },
  'PATCH /council': {
    needs: isTrusted,
    build: () => ({
      body: { supportContact: unique(), timeZone: 'Europe/Paris', currency: 'EUR', country: 'FR' },
    }),
  },
  'POST /council/logo': { needs: isTrusted, build: () => ({ file: PHOTO }) },
  'DELETE /council/logo': { needs: isTrusted },

  'POST /deletion-requests': { build: rejectWaitingRequest },
  'GET /me/deletion-requests': { build: page },
  'POST /users/:id/deletion-request': {
    needs: isTrusted,
    build: async ({ newLeaver }) => ({ params: { id: (await newLeaver()).id } }),
  },
  'GET /deletion-requests': { needs: managesUsers, build: page },
  'GET /deletion-requests/:id': {
    needs: managesUsers,
    build: ({ request }) => ({ params: { id: request.id } }),
  },
  'PATCH /deletion-requests/:id': {
    needs: managesUsers,
    build: async ({ newDeletionRequest }) => ({
      params: { id: (await newDeletionRequest()).id },
      body: { status: 'rejected', reason: 'A case is still open.' },
    }),
  },
  'GET /audit': [
    { needs: isTrusted, build: page },
    ...['cases', 'location', 'finance'].map((topic) => ({
      needs: isTrusted,
      build: ({ colleague }) => ({ query: { topic, userId: colleague.id, ...YEAR, limit: 200 } }),
    })),
  ],
};
