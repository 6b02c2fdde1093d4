/** @import { Language } from '../../../domain/fields.js' */
import { Image } from 'expo-image';
import { useStore } from 'zustand';
import { deviceName } from '../../device/device-name';
import { clearDownloads } from '../../device/downloads';
import { onNetworkChange } from '../../device/network-changes';
import { onOtherTabWrite } from '../../device/other-tabs';
import { forgetPush } from '../../device/push';
import { reportAs } from '../../device/report-error.js';
import { retrying } from '../http/retrying.js';
import { createSession } from './create-session.js';
import { endOnServer } from './ended-sign-ins';
import { sessionStore } from './session-store';
import { SESSION_ROW, readSession } from './stored-session.js';
import { countUnsent } from './stored-work.js';
import { device } from './this-device';
import { openWorkspace } from './workspace';

/**
 * What must be cleared besides the cache when a sign-in ends, for whatever reason.
 * @type {(() => unknown)[]}
 */
const cleanUps = [
  // Not awaited: without a network, Firebase would keep the next person from signing in.
  () => void forgetPush().catch(reportAs('push.forget')),
  () => clearDownloads(),
  () => Image.clearMemoryCache(),
];

/** @type {ReturnType<typeof retrying> | undefined} */
let handingIn;

const session = createSession({
  device,
  store: sessionStore,
  openWorkspace,
  onHandInDue: () => handingIn?.run(),
  async onEnded(token, because) {
    if (because !== 'expired') await endOnServer(token);
    await Promise.all(
      cleanUps.map((cleanUp) => Promise.resolve().then(cleanUp).catch(reportAs('session.cleanUp'))),
    );
  },
});

export const { chooseCouncil, refreshUser, restore: restoreSession, signOut } = session;
export const { requestCode, holdsWorkOf, eraseWorkOf, handIn } = session;

export function useSession() {
  return useStore(sessionStore);
}

/** For as long as the app is open, whoever is signed in. */
export function startHandingIn() {
  const job = retrying(session.handIn);
  const stopWatching = onNetworkChange(job.run);
  handingIn = job;
  return () => {
    stopWatching();
    job.stop();
  };
}

export const dismissHandIn = () => sessionStore.setState({ handIn: null });

onOtherTabWrite(async (key) => {
  if (key !== SESSION_ROW) return;
  const token = (await readSession(device))?.token ?? null;
  if (token !== sessionStore.getState().token) await restoreSession();
});

/** @param {{email: string, code: string}} input */
export const verifyCode = ({ email, code }) =>
  session.verifyCode({ email, code, deviceName: deviceName() });

/** @param {Language} language for the notifications and mail that the server writes */
export const saveLanguage = (language) => session.syncUser({ method: 'patch', data: { language } });

/** The changes and photos, in all of the person's councils, that exist only on this device. */
export const countUnsentWork = () =>
  countUnsent(device.storage, sessionStore.getState().user?.id ?? '');
