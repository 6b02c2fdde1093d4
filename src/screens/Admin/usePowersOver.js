import { canGiveRole, canUnseat } from '../../../domain/accounts/admin-rules.js';
import { useRoles } from '../../data/queries/roles';
import { useActor } from '../../data/session/actor';

/**
 * What the administrator may do to a holder of this role. The server decides while it is unknown.
 * @param {string | undefined} roleId
 */
export function usePowersOver(roleId) {
  const actor = useActor();
  const role = useRoles().data?.find(({ id }) => id === roleId) ?? { permissions: [] };
  return { mayUnseat: canUnseat(actor, role), mayReactivate: canGiveRole(actor, role) };
}
