import * as z from 'zod';
import { email, gender, language, name, optionalText, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { FLAGS } from '../permissions.js';
import { isTimeZone } from '../time.js';

export const CODE_LENGTH = 6;

export const signInRequest = z.object({
  email,
  language: language.optional(),
  handIn: z
    .boolean()
    .optional()
    .describe('The device holds work of hers, to hand in if she has left'),
});

export const signInAnswer = z.object({
  email,
  code: text(20).regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code_format'),
  deviceName: optionalText(LIMITS.name),
});

export const councilInput = z.object({
  name,
  timeZone: name.refine(isTimeZone, 'time_zone_unknown'),
  currency: name.toUpperCase().regex(/^[A-Z]{3}$/, 'currency_invalid'),
  country: name.toUpperCase().regex(/^[A-Z]{2}$/, 'country_invalid'),
  language,
  supportContact: optionalText(LIMITS.name),
});

export const councilSchema = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  timeZone: z.string(),
  currency: z.string(),
  country: z.string(),
  language,
  supportContact: z.string().nullable(),
});

const membershipSchema = z.object({
  council: councilSchema,
  fullName: z.string(),
  gender,
  title: z.string(),
  roleId: z.string(),
  roleName: z.string(),
  permissions: z.array(z.enum(FLAGS)),
  /** How many people's data the council has deleted. When it rises, an app drops what names them. */
  erasures: z.number(),
});

/** `fullName`, `gender` and `roleId` repeat those of the first membership. */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  language: language.nullable(),
  fullName: z.string(),
  gender,
  roleId: z.string(),
  councilIds: z.array(z.string()),
  memberships: z.array(membershipSchema),
  /** Changes when the server is restored from a backup. */
  epoch: z.number(),
});

/** Someone who can be picked as an assignee, or as a finance line's agent. */
export const colleagueSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  title: z.string(),
  active: z.boolean(),
  /** Null for a reader who may not see other people's tasks. */
  openTasks: z.number().nullable(),
});

/** @typedef {z.infer<typeof councilSchema>} Council */
/** @typedef {z.infer<typeof membershipSchema>} Membership */
/** @typedef {z.infer<typeof accountSchema>} Account */
/** @typedef {z.infer<typeof colleagueSchema>} Colleague */

/** What the server tells before sign-in. */
export const aboutSchema = z.object({ privacyPolicyUrl: z.string().nullable() });

/** @typedef {z.infer<typeof aboutSchema>} About */
