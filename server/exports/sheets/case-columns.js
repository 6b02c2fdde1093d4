/** @import { TextField } from '../../../domain/cases/case-fields.js' */
/** @import { Cell, Order } from '../sheet.js' */
import { CASE_FIELDS, isRestrictedField } from '../../../domain/cases/case-fields.js';

/**
 * A sheet's columns for those of these fields of a case that its reader may read.
 * @template {TextField} Field
 * @param {Pick<Order, 'actor' | 'language'>} order
 * @param {Field[]} fields
 * @returns {[string, (row: Record<Field, Cell>) => Cell][]}
 */
export const columnsOfCase = ({ actor, language }, fields) =>
  fields
    .filter((field) => !isRestrictedField(actor, field))
    .map((field) => [CASE_FIELDS[field].label[language], (row) => row[field]]);
