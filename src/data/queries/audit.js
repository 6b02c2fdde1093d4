/** @import { AuditEntry, AuditFilter } from '../../../domain/accounts/audit-schemas.js' */
import { usePagedQuery } from './queries';

/** @type {(filter: AuditFilter) => ReturnType<typeof usePagedQuery<AuditEntry>>} */
export const useAuditLog = (params) =>
  usePagedQuery({ queryKey: ['audit'], path: '/audit', params });
