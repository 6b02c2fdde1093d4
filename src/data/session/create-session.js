/** @import { StoreApi } from 'zustand' */
/** @import { Account, Membership } from '../../../domain/accounts/account-schemas.js' */
/** @import { Language } from '../../../domain/fields.js' */
/** @import { ApiFailure } from '../http/failure.js' */
/** @import { Device } from '../offline-work.js' */
/** @import { Owner } from '../storage.js' */
/** @import { HandIn } from './leavers.js' */
/** @import { StoredSession } from './stored-session.js' */
import { Mutex } from 'async-mutex';
import { reportAs } from '../../device/report-error.js';
import { isFailure } from '../http/failure.js';
import { dropSent, hasExpired, SENT_AREA } from '../outbox/sent-work.js';
import { createLeavers } from './leavers.js';
import { eraseSession, eraseTraces, readSession, writeSession } from './stored-session.js';
import {
  claimWork,
  councilsWithWork,
  eraseWork,
  forgetIdleAuthors,
  readAuthors,
} from './stored-work.js';

/**
 * @typedef {object} Opening What a workspace is opened with.
 * @property {string} token
 * @property {Account} user
 * @property {Membership} membership
 * @property {(failure: ApiFailure) => void} onDenied
 * @property {() => Promise<void>} refreshUser
 *
 * @typedef {object} Opened The part of a workspace that the session uses.
 * @property {Owner} owner
 * @property {{token: string}} credentials
 * @property {(user: Account, membership: Membership) => void} updateAccount
 * @property {() => Promise<void>} close
 *
 * @typedef {'expired' | 'disabled' | 'forbidden' | null} Ending why the server ended a sign-in
 */

/**
 * @template Workspace
 * @typedef {object} Session
 * @property {'loading' | 'signedOut' | 'choosingCouncil' | 'signedIn'} status
 * @property {Account | null} user
 * @property {Membership | null} membership in the chosen council
 * @property {Ending | 'unreadable'} endedBecause
 * @property {HandIn | null} handIn of the work in a council that the person has left
 * @property {string | null} token
 * @property {Workspace | null} workspace
 */

/** @type {Session<never>} */
export const NO_SESSION = {
  status: 'loading',
  user: null,
  membership: null,
  endedBecause: null,
  handIn: null,
  token: null,
  workspace: null,
};

/** @type {(failure: ApiFailure) => Ending} */
function reasonOf({ kind, code, params }) {
  if (code === 'access_disabled' || params?.handIn) return 'disabled';
  return kind === 'unauthorized' ? 'expired' : 'forbidden';
}

/**
 * Signing in and out. It knows nothing of React or of the platform, so the fault simulation runs
 * this very code.
 * @template {Opened} Workspace
 * @param {object} parts
 * @param {Device} parts.device
 * @param {StoreApi<Session<Workspace>>} parts.store
 * @param {(opening: Opening) => Workspace} parts.openWorkspace
 * @param {(token: string, because: Ending) => Promise<unknown>} parts.onEnded
 * @param {() => void} parts.onHandInDue asks for `handIn` to be called until it succeeds
 */
export function createSession({ device, store, openWorkspace, onEnded, onHandInDue }) {
  const { getState, setState } = store;
  /** Signing in, switching and signing out each finish before the next begins. */
  const turns = new Mutex();

  const leavers = createLeavers(device, (userId, handIn) => {
    const { user } = getState();
    const isNews = handIn.count > 0 || Boolean(handIn.deleted);
    if (isNews && (!user || user.id === userId)) setState({ handIn });
  });

  /** @param {StoredSession} session */
  async function enter({ token, user, councilId }) {
    const { memberships } = user;
    const membership =
      memberships.find(({ council }) => council.id === councilId) ??
      (memberships.length === 1 ? memberships[0] : null);

    const previous = getState().workspace;
    const stays =
      previous?.credentials.token === token && previous.owner.councilId === membership?.council.id;
    if (!stays) {
      await previous?.close();
      // On a full device the work stays under its old id until the next start.
      await claimWork(device.storage, user).catch(reportAs('session.claimWork'));
    } else if (membership) previous.updateAccount(user, membership);

    /** @param {ApiFailure} failure */
    const onDenied = (failure) =>
      void answerDenial(token, failure).catch(reportAs('session.denial'));
    const workspace = stays
      ? previous
      : membership && openWorkspace({ token, user, membership, onDenied, refreshUser });
    const status = workspace ? 'signedIn' : 'choosingCouncil';
    setState({ status, token, user, membership, workspace, endedBecause: null });
    onHandInDue();
  }

  /** @param {StoredSession} session */
  async function saveAndEnter(session) {
    // With a full disk the sign-in still holds until the app closes, which lets the outbox empty.
    await writeSession(device, session).catch(reportAs('session.write'));
    await enter(session);
  }

  /** @type {(token: string, failure: ApiFailure) => Promise<void>} */
  function answerDenial(token, failure) {
    const { token: present, user } = getState();
    const reason = reasonOf(failure);
    // Only the account can tell whether she has left one council or all of them.
    const mayStay = reason === 'disabled' && present === token && user?.councilIds.length !== 1;
    return mayStay ? refreshUser() : end(token, reason);
  }

  /**
   * @param {string | null} token a late refusal of an earlier sign-in must not end the present one
   * @param {Ending} endedBecause
   * @param {{isChosen?: boolean}} [options] whether the person asked for it
   */
  function end(token, endedBecause, { isChosen = false } = {}) {
    return turns.runExclusive(async () => {
      const { token: present, user, workspace } = getState();
      if (!token || !user || present !== token) return;
      await workspace?.close();
      try {
        if (endedBecause === 'disabled')
          await leavers.add({ token, userId: user.id, epoch: user.epoch });
        if (isChosen) await dropSent(device, `${SENT_AREA}${user.id}/`);
      } finally {
        try {
          // Another browser tab may have signed someone else in since.
          const stored = await readSession(device).catch(reportAs('session.read', null));
          if (!stored || stored.token === token) await eraseSession(device);
          await forgetIdleAuthors(device.storage, stored?.token === token ? '' : stored?.user.id);
        } finally {
          setState({ ...NO_SESSION, status: 'signedOut', endedBecause });
        }
      }
      onHandInDue();
      await onEnded(token, endedBecause);
    });
  }

  /** @param {{method: 'get' | 'patch', data?: object}} request */
  async function syncUser(request) {
    const { token } = getState();
    if (!token) return;
    try {
      /** @type {Account} */
      const user = await device.connect({ token })({ ...request, url: '/me' });
      await turns.runExclusive(async () => {
        const councilId = getState().membership?.council.id ?? null;
        if (getState().token === token) await saveAndEnter({ token, user, councilId });
      });
    } catch (error) {
      if (isFailure(error, 'unauthorized', 'forbidden')) await end(token, reasonOf(error));
      throw error;
    }
  }

  const refreshUser = () => syncUser({ method: 'get' });

  /**
   * The open outbox tidies its own, after it has looked for a restore.
   * @param {string} [userId]
   */
  const dropOthersOldWork = (userId) =>
    dropSent(
      device,
      SENT_AREA,
      (entry, row) => !row.startsWith(`${SENT_AREA}${userId}/`) && hasExpired(entry, device.now()),
    );

  /**
   * A leaver's code opens nothing, but the refusal carries a token that can hand in.
   * @type {(email: string, failure: unknown) => Promise<void>}
   */
  async function handInIfLeft(email, failure) {
    if (!isFailure(failure, 'forbidden')) return;
    const { handIn: token, userId, epoch } = failure.params ?? {};
    if (!token || !userId) return;
    await claimWork(device.storage, { id: userId, email, epoch: Number(epoch) });
    await leavers.add({ token, userId, epoch: Number(epoch) });
    onHandInDue();
  }

  /** @param {string} email */
  const authorsAt = async (email) =>
    (await readAuthors(device.storage)).filter((author) => author.email === email);

  return {
    refreshUser,
    syncUser,
    signOut: () => end(getState().token, null, { isChosen: true }),
    handIn: () => leavers.handInAll(getState),

    /** Starts from what is stored, without waiting for the network. */
    restore() {
      setState({ status: 'loading' });
      return turns.runExclusive(async () => {
        const { workspace } = getState();
        setState(NO_SESSION);
        await workspace?.close();
        const session = await readSession(device).catch(reportAs('session.read'));
        // Nothing is erased: another try may succeed.
        if (session === undefined) {
          return setState({ status: 'signedOut', endedBecause: 'unreadable' });
        }
        if (session) await enter(session);
        else {
          setState({ status: 'signedOut' });
          onHandInDue();
          await eraseTraces(device);
        }
        dropOthersOldWork(session?.user.id).catch(reportAs('session.dropOldWork'));
      });
    },

    /** @param {string} email */
    holdsWorkOf: async (email) => (await authorsAt(email)).length > 0,

    /** @param {string} email of someone who can neither sign in nor hand in */
    async eraseWorkOf(email) {
      for (const { userId } of await authorsAt(email)) {
        for (const councilId of await councilsWithWork(device.storage, userId)) {
          await eraseWork(device, { userId, councilId });
        }
      }
      await forgetIdleAuthors(device.storage, getState().user?.id);
      setState({ handIn: null });
    },

    /** @param {{email: string, language?: Language}} input */
    async requestCode(input) {
      const authors = await readAuthors(device.storage).catch(reportAs('session.readAuthors', []));
      const handIn = authors.some(({ email = input.email }) => email === input.email);
      await device.connect()({ method: 'post', url: '/auth/request', data: { ...input, handIn } });
    },

    /** @param {{email: string, code: string, deviceName?: string | null}} data */
    async verifyCode(data) {
      const { token, user } = await device
        .connect()({ method: 'post', url: '/auth/verify', data })
        .catch(async (failure) => {
          await handInIfLeft(data.email, failure);
          throw failure;
        });
      await end(getState().token, null);
      setState({ handIn: null });
      await turns.runExclusive(() => saveAndEnter({ token, user, councilId: null }));
    },

    /**
     * Picks the council to work in, at sign-in or later.
     * @param {string} councilId
     */
    chooseCouncil: (councilId) =>
      turns.runExclusive(async () => {
        const { token, user } = getState();
        if (token && user) await saveAndEnter({ token, user, councilId });
      }),
  };
}
