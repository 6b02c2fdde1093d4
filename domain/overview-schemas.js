// Apart from the rules in overview.js, so that Home opens without building these.
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';
import { caseSchema } from './cases/case-schemas.js';
import { person } from './fields.js';
import { reportSchema } from './finance/finance-schemas.js';
import { AGENT_FIGURES } from './overview.js';

const agentSchema = person.extend(mapValues(AGENT_FIGURES, () => z.number()));

/** A part is absent for someone whose flags do not call for it. */
export const overviewSchema = z
  .object({
    agents: z.array(agentSchema),
    casesWithoutTask: z.number(),
    addressesToVerify: z.number(),
    heldRecords: z.number(),
    latestVisits: z.array(
      caseSchema.pick({ id: true, reference: true, debtorName: true, progress: true }),
    ),
    month: reportSchema.pick({ from: true, to: true, billed: true, costs: true, collected: true }),
  })
  .partial();

/**
 * @typedef {z.infer<typeof overviewSchema>} Overview
 * @typedef {z.infer<typeof agentSchema>} AgentFigures
 */
