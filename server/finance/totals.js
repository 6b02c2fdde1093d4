/** @import { Totals } from '../../domain/finance/finance-schemas.js' */
import { toDecimal } from '../../domain/finance/money.js';

export const noTotals = () => ({ billed: 0n, costs: 0n, collected: 0n });

/** @type {(cents: Record<keyof Totals, bigint | string>) => Totals} */
export const presentTotals = ({ billed, costs, collected }) => ({
  billed: toDecimal(BigInt(billed)),
  costs: toDecimal(BigInt(costs)),
  collected: toDecimal(BigInt(collected)),
});
