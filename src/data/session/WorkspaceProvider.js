/** @import { ReactNode } from 'react' */
/** @import { Workspace } from './workspace' */
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import { startBackgroundSync } from '../background-sync';
import { sessionStore } from './session-store';

const WorkspaceContext = createContext(/** @type {Workspace | null} */ (null));

/**
 * Gives its children the data of the signed-in person in the chosen council, and keeps that data
 * in step with the server. The children start afresh when either changes.
 * @param {{children: ReactNode}} props
 */
export function WorkspaceProvider({ children }) {
  const workspace = useStore(sessionStore, (state) => state.workspace);
  useEffect(() => (workspace ? startBackgroundSync(workspace) : undefined), [workspace]);
  if (!workspace) return null;
  return (
    <WorkspaceContext key={workspace.id} value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace() {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This hook only works inside a WorkspaceProvider.');
  return workspace;
}
