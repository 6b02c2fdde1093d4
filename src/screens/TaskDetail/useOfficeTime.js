import { useNow } from '../../components/useNow';
import { useWorkspace } from '../../data/session/WorkspaceProvider';

/**
 * The server's time as far as the phone knows it, renewed every minute. Check-ins carry that time,
 * so a phone whose own clock is wrong must not judge their age by it.
 */
export function useOfficeTime() {
  useNow();
  return useWorkspace().clock.now().getTime();
}
