/** @import { Flag } from '../../../domain/permissions.js' */
import { useStore } from 'zustand';
import { can } from '../../../domain/permissions.js';
import { useWorkspace } from './WorkspaceProvider';

export function useMembership() {
  return useStore(useWorkspace().store, (state) => state.membership);
}

export function useCouncil() {
  return useMembership().council;
}

/** The signed-in person, in the form that the rules in domain take. */
export function useActor() {
  return useStore(useWorkspace().store, (state) => state.author);
}

/** @param {Flag} flag */
export function useCan(flag) {
  return can(useActor(), flag);
}
