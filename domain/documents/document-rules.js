/** @import { Language } from '../fields.js' */
/** @import { Actor } from '../permissions.js' */
import * as z from 'zod';
import { id, language } from '../fields.js';
import { can } from '../permissions.js';

/** @typedef {'report' | 'receipt' | 'statement'} DocumentKind */

/** What one file holds at most. Typst lays a whole document out in memory, and must stay in 512 MB. */
export const DOCUMENT_LIMITS = Object.freeze({
  reports: 200,
  /** Visits, and the check-ins that belong to none. */
  entries: 800,
  photos: 800,
  statementFiles: 2000,
});

/** Without a language, a document is in its reader's. */
export const documentQuery = z.object({ language: language.optional() });

export const reportsInput = documentQuery.extend({
  taskIds: z
    .array(id)
    .min(1, 'required')
    .max(DOCUMENT_LIMITS.reports, `too_many:${DOCUMENT_LIMITS.reports}`),
});

/** @typedef {z.output<typeof reportsInput>} ReportsInput */

/**
 * A document is an export that names the parties. Its reader must also see the records in it.
 * @type {(actor: Pick<Actor, 'permissions'>) => boolean}
 */
export const canHaveDocuments = (actor) =>
  can(actor, 'data.export') && can(actor, 'case.view_parties');

/**
 * As far as the task tells: someone who created its case sees that too.
 * @type {(actor: Actor, task: { assigneeId: string }) => boolean}
 */
export const canHaveReport = (actor, task) =>
  canHaveDocuments(actor) && (task.assigneeId === actor.id || can(actor, 'case.view_all'));

/** @type {(actor: Pick<Actor, 'permissions'>) => boolean} */
export const canHaveStatements = (actor) => canHaveDocuments(actor) && can(actor, 'finance.view');

/** @type {(actor: Actor, payment: { agent: { id: string } }) => boolean} */
export const canHaveReceipt = (actor, payment) =>
  payment.agent.id === actor.id || canHaveStatements(actor);

/** @type {Record<Language, Record<DocumentKind, string>>} */
const FILE_NAMES = {
  en: { report: 'visit-report', receipt: 'receipt', statement: 'statement' },
  fr: { report: 'rapport-de-visite', receipt: 'recu', statement: 'releve' },
};

const LONGEST_PART = 60;

/**
 * Such as `visit-report_2027-0101.pdf`.
 * @type {(kind: DocumentKind, language: Language, ...subjects: string[]) => string}
 */
export function documentFileName(kind, language, ...subjects) {
  const parts = subjects.map((subject) =>
    [...(subject.match(/[\p{L}\p{N}]+/gu) ?? []).join('-')].slice(0, LONGEST_PART).join(''),
  );
  return `${[FILE_NAMES[language][kind], ...parts].filter(Boolean).join('_')}.pdf`;
}
