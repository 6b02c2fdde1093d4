/** @import { AuditEntry, AuditFilter } from '../../../domain/accounts/audit-schemas.js' */
import { usePagedQuery } from './queries';

export const auditKey = ['audit'];

/** @type {(filter: AuditFilter) => ReturnType<typeof usePagedQuery<AuditEntry>>} */
export const useAuditLog = (params) =>
  usePagedQuery({ queryKey: auditKey, path: '/audit', params });
