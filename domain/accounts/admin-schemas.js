import * as z from 'zod';
import { councilInput, councilSchema } from './account-schemas.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { FLAGS } from '../permissions.js';

export const USER_STATUSES = /** @type {const} */ (['active', 'deactivated']);

export const userInput = z.object({
  fullName: field.name,
  email: field.email,
  gender: field.gender,
  roleId: field.id,
  councilId: field.id.optional(),
});

/** `handOverTo` is the colleague who takes the open tasks of someone who leaves. */
export const handOverInput = z.object({ handOverTo: field.id.optional() });

export const userFilter = z.object({
  q: field.search,
  status: field.oneOf(USER_STATUSES).optional(),
  roleId: field.id.optional(),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  fullName: z.string(),
  gender: field.gender,
  title: z.string(),
  roleId: z.string(),
  roleName: z.string(),
  active: z.boolean(),
  invitation: z
    .enum(['sending', 'sent', 'delayed', 'failed'])
    .nullable()
    .describe('What the mail server made of the last invitation'),
  createdAt: z.string(),
});

// In a patch, `seen` gives the values to be replaced. It is a conflict if one has changed since.
export const userPatch = userInput
  .omit({ councilId: true })
  .extend({ active: z.boolean(), ...handOverInput.shape })
  .partial()
  .extend({ seen: userSchema.partial().optional() });

const title = field.optionalText(LIMITS.name);

export const roleInput = z.object({
  name: field.name,
  permissions: z.array(field.oneOf(FLAGS)).transform((flags) => [...new Set(flags)].sort()),
  titles: z.object({ male: title, female: title }).optional(),
});

export const roleSchema = z.object({
  id: z.string(),
  name: z.string(),
  permissions: z.array(z.enum(FLAGS)),
  /** Where a title is null, the role's name stands in. */
  titles: z.object({ male: z.string().nullable(), female: z.string().nullable() }),
  /** Deactivated people count too. */
  members: z.number(),
});

export const rolePatch = roleInput.partial().extend({ seen: roleSchema.partial().optional() });

export const councilPatch = councilInput
  .partial()
  .extend({ seen: councilSchema.partial().optional() });

export const LOGO_MEGABYTES = 5;

const choice = z.object({
  value: z.string(),
  label: z.string(),
  description: z.string().optional(),
});
const choices = z.array(choice);
export const regionChoicesSchema = z.object({
  timeZone: choices,
  currency: choices,
  country: choices,
});

/** @typedef {z.output<typeof userInput>} UserInput */
/** @typedef {z.output<typeof userPatch>} UserPatch */
/** @typedef {z.output<typeof userFilter>} UserFilter */
/** @typedef {z.output<typeof userSchema>} User */
/** @typedef {z.output<typeof roleInput>} RoleInput */
/** @typedef {z.output<typeof rolePatch>} RolePatch */
/** @typedef {z.output<typeof roleSchema>} Role */
/** @typedef {z.output<typeof councilPatch>} CouncilPatch */
/** @typedef {z.output<typeof choice>} Choice */
/** @typedef {z.output<typeof regionChoicesSchema>} RegionChoices */
