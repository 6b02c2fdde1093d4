/** @import { Account } from '../../../domain/accounts/account-schemas.js' */
/** @import { Language } from '../../../domain/fields.js' */
/** @import { ApiFailure } from '../http/failure' */
/** @import { Session } from './session-store' */
/** @import { StoredSession } from './stored-session' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { Image } from 'expo-image';
import { useStore } from 'zustand';
import { deviceName } from '../../device/device-name';
import { clearDownloads } from '../../device/downloads';
import { onOtherTabWrite } from '../../device/other-tabs';
import { forgetPush } from '../../device/push';
import { eraseToken } from '../../device/token-store';
import { connect } from '../http/connection';
import { isOnlyHere, readEntry } from '../outbox/outbox-entry.js';
import { rowsUnder } from '../storage.js';
import { endOnServer } from './ended-sign-ins';
import { isFailure } from '../http/failure';
import { NO_SESSION, sessionStore } from './session-store';
import { SESSION_ROW, eraseSession, readSession, writeSession } from './stored-session';
import { openWorkspace } from './workspace';

const { getState, setState } = sessionStore;

/** Signing in, switching and signing out each finish before the next begins. */
const turns = new Mutex();

/** What must be cleared besides the cache when a sign-in ends, for whatever reason. */
const cleanUps = [
  // Not awaited: without a network, Firebase would keep the next person from signing in.
  () => void forgetPush().catch(() => {}),
  () => clearDownloads(),
  () => Image.clearMemoryCache(),
];

export function useSession() {
  return useStore(sessionStore);
}

/** @param {StoredSession} session */
async function enter({ token, user, councilId }) {
  const { memberships } = user;
  const membership =
    memberships.find(({ council }) => council.id === councilId) ??
    (memberships.length === 1 ? memberships[0] : null);

  const previous = getState().workspace;
  const stays =
    previous?.credentials.token === token && previous.owner.councilId === membership?.council.id;
  if (!stays) await previous?.close();
  else if (membership) previous.updateAccount(user, membership);

  /** @param {ApiFailure} failure */
  const onDenied = (failure) => end(token, reasonOf(failure));
  const workspace = stays
    ? previous
    : membership && openWorkspace({ token, user, membership, onDenied, refreshUser });
  const status = workspace ? 'signedIn' : 'choosingCouncil';
  setState({ status, token, user, membership, workspace, endedBecause: null });
}

/** @param {StoredSession} session */
async function saveAndEnter(session) {
  // With a full disk the sign-in still holds until the app closes, which lets the outbox empty.
  await writeSession(session).catch(() => {});
  await enter(session);
}

/** @param {ApiFailure} failure */
function reasonOf({ kind, code }) {
  if (kind === 'unauthorized') return 'expired';
  return code === 'access_disabled' ? 'disabled' : 'forbidden';
}

/**
 * @param {string | null} token a late refusal of an earlier sign-in must not end the present one
 * @param {Session['endedBecause']} endedBecause
 */
function end(token, endedBecause) {
  return turns.runExclusive(async () => {
    if (!token || getState().token !== token) return;
    await getState().workspace?.close();
    try {
      // Another browser tab may have signed someone else in since.
      const stored = await readSession();
      if (!stored || stored.token === token) await eraseSession();
    } finally {
      setState({ ...NO_SESSION, status: 'signedOut', endedBecause });
    }
    if (endedBecause !== 'expired') await endOnServer(token);
    await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
  });
}

/** Starts from what is stored, without waiting for the network. */
export function restoreSession() {
  setState({ status: 'loading' });
  return turns.runExclusive(async () => {
    const { workspace } = getState();
    setState(NO_SESSION);
    await workspace?.close();
    const session = await readSession().catch(() => null);
    if (session) return enter(session);
    setState({ status: 'signedOut' });
    await eraseToken();
  });
}

onOtherTabWrite(async (key) => {
  if (key !== SESSION_ROW) return;
  const token = (await readSession())?.token ?? null;
  if (token !== getState().token) await restoreSession();
});

/** @param {{email: string, language?: Language}} input */
export async function requestCode(input) {
  await connect()({ method: 'post', url: '/auth/request', data: input });
}

/** @param {{email: string, code: string}} input */
export async function verifyCode({ email, code }) {
  const data = { email, code, deviceName: deviceName() };
  const { token, user } = await connect()({ method: 'post', url: '/auth/verify', data });
  await end(getState().token, null);
  await turns.runExclusive(() => saveAndEnter({ token, user, councilId: null }));
}

/**
 * Picks the council to work in, at sign-in or later.
 * @param {string} councilId
 */
export function chooseCouncil(councilId) {
  return turns.runExclusive(async () => {
    const { token, user } = getState();
    if (token && user) await saveAndEnter({ token, user, councilId });
  });
}

/** @param {{method: 'get' | 'patch', data?: object}} request */
async function syncUser(request) {
  const { token } = getState();
  if (!token) return;
  try {
    /** @type {Account} */
    const user = await connect({ token })({ ...request, url: '/me' });
    await turns.runExclusive(async () => {
      const councilId = getState().membership?.council.id ?? null;
      if (getState().token === token) await saveAndEnter({ token, user, councilId });
    });
  } catch (error) {
    if (isFailure(error, 'unauthorized', 'forbidden')) await end(token, reasonOf(error));
    throw error;
  }
}

/** Fetches the person's name, role and councils again. */
export const refreshUser = () => syncUser({ method: 'get' });

/** @param {Language} language for the notifications and mail that the server writes */
export const saveLanguage = (language) => syncUser({ method: 'patch', data: { language } });

/** The changes and photos, in all of the person's councils, that exist only on this device. */
export async function countUnsentWork() {
  const rows = await rowsUnder(AsyncStorage, `outbox/${getState().user?.id}/`);
  return rows.flatMap(([, text]) => readEntry(text) ?? []).filter(isOnlyHere).length;
}

export function signOut() {
  return end(getState().token, null);
}
