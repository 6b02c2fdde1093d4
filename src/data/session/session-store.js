/** @import { Account, Membership } from '../../../domain/accounts/account-schemas.js' */
/** @import { Workspace } from './workspace' */
import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../http/failure';

/**
 * @typedef {object} Session
 * @property {'loading' | 'signedOut' | 'choosingCouncil' | 'signedIn'} status
 * @property {Account | null} user
 * @property {Membership | null} membership in the chosen council
 * @property {'expired' | 'disabled' | 'forbidden' | null} endedBecause why the server ended it
 * @property {string | null} token
 * @property {Workspace | null} workspace
 */

/** @type {Session} */
export const NO_SESSION = {
  status: 'loading',
  user: null,
  membership: null,
  endedBecause: null,
  token: null,
  workspace: null,
};

export const sessionStore = createStore(() => NO_SESSION);

export function currentWorkspace() {
  const { workspace } = sessionStore.getState();
  if (!workspace) throw new ApiFailure('unauthorized', { code: 'signed_out' });
  return workspace;
}
