/** @import { Refusal } from '../http/refusal.js' */
import { ADMIN_REFUSALS } from '../../domain/accounts/admin-refusals.js';
import { refuse } from '../http/refusal.js';

/** @type {(code: keyof typeof ADMIN_REFUSALS, field?: string) => Refusal} */
export const refuseChange = (code, field) => refuse(code, field, ADMIN_REFUSALS[code]);
