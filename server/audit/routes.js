import { auditEntrySchema, auditFilter } from '../../domain/accounts/audit-schemas.js';
import { pageOf, pageQuery } from '../../domain/fields.js';
import { readAuditLog } from './read.js';

/** @type {import('../app.js').Routes} */
export function auditRoutes(api, { database }) {
  api.get(
    '/audit',
    {
      config: { flags: ['admin.roles'] },
      schema: {
        summary: "The council's audit log, latest first",
        querystring: auditFilter.extend(pageQuery.shape),
        response: { 200: pageOf(auditEntrySchema) },
      },
    },
    ({ actor, query }) => readAuditLog(database.db, actor, query),
  );
}
