import * as z from 'zod';
import { latitude, longitude, optionalText, text } from '../fields.js';
import { LIMITS } from '../limits.js';

export const addressInput = z
  .object({
    text: text(LIMITS.address),
    lat: latitude.nullish(),
    lon: longitude.nullish(),
    verified: z.boolean().default(false),
    /** The position is a street's, not a door's. */
    approximate: z.boolean().default(false),
    layer: optionalText(40),
    verifyConfidence: z.number().min(0).max(1).nullish(),
    unverifiedReason: optionalText(LIMITS.address),
  })
  .refine(
    ({ lat, lon, verified }) => {
      const given = [lat, lon].filter((value) => typeof value === 'number').length;
      return given === 2 || (given === 0 && !verified);
    },
    { path: ['lat'], error: 'coordinates_required' },
  )
  .refine((address) => address.verified || Boolean(address.unverifiedReason), {
    path: ['unverifiedReason'],
    error: 'unverified_reason_required',
  });

export const placeSchema = z.object({
  text: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  verified: z.boolean(),
  approximate: z.boolean(),
});

export const addressSchema = placeSchema.extend({
  layer: z.string().nullable(),
  verifyConfidence: z.number().nullable(),
  unverifiedReason: z.string().nullable(),
});

/** @typedef {z.output<typeof addressInput>} AddressInput */
/** @typedef {z.infer<typeof placeSchema>} Place */
/** @typedef {z.infer<typeof addressSchema>} Address */
