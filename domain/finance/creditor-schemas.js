/** @import { Progress } from '../tasks/progress.js' */
import * as z from 'zod';
import { name, pageQuery, search } from '../fields.js';
import { reportQuery, totalsSchema } from './finance-schemas.js';

export const creditorsQuery = reportQuery.safeExtend({
  ...pageQuery.shape,
  q: search,
  creditor: name.optional().describe('Only this one, in any spelling that folds alike'),
});

export const statementQuery = reportQuery.safeExtend({ creditor: name });

/** `id` is the name as folded, which all its spellings share. */
export const creditorTotalsSchema = totalsSchema.extend({
  id: z.string(),
  creditorName: z.string(),
});

/** @typedef {z.output<typeof creditorsQuery>} CreditorsQuery */
/** @typedef {z.output<typeof statementQuery>} StatementQuery */
/** @typedef {z.infer<typeof creditorTotalsSchema>} CreditorTotals */

/**
 * `billed`, `costs` and `collected` are those of the period. The rest is as it stood on its last day.
 * @typedef {Record<'amountDue' | 'billed' | 'costs' | 'collected' | 'collectedToDate' | 'leftToPay', string>} StatementAmounts
 *
 * @typedef {StatementAmounts & { caseId: string, reference: string, debtorName: string,
 *   active: boolean, progress: Progress }} StatementFile
 *   Nothing is left to pay on a file that is not active, as in Finance.
 *
 * @typedef {object} Statement
 * @property {string} creditorName
 * @property {string} from
 * @property {string} to
 * @property {string | null} closedThrough
 * @property {StatementFile[]} files By reference.
 * @property {StatementAmounts} totals
 */
