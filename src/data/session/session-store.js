/** @import { Session } from './create-session.js' */
/** @import { Workspace } from './workspace' */
import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../http/failure';
import { NO_SESSION } from './create-session.js';

export const sessionStore = createStore(() => /** @type {Session<Workspace>} */ (NO_SESSION));

export function currentWorkspace() {
  const { workspace } = sessionStore.getState();
  if (!workspace) throw new ApiFailure('unauthorized', { code: 'signed_out' });
  return workspace;
}
