// Stadia Maps' v1 autocomplete, which answers in the format of Pelias.
/** @import { Address } from './address-schemas.js' */
import * as z from 'zod';
import { latitude, longitude, text } from '../fields.js';
import { LIMITS } from '../limits.js';

export const MIN_ADDRESS_QUERY = 6;
export const SUGGESTION_DELAY_MS = 400;

/** A town or a postcode has only a centre, at which no check-in could pass. */
const LAYERS = ['address', 'venue', 'street'];

/** Without a key there is no geocoder to call. */
export const geocoderSchema = z.object({ url: z.string(), apiKey: z.string().nullable() });

/** @typedef {z.infer<typeof geocoderSchema>} Geocoder */

const answerSchema = z.object({
  geocoding: z.object({ errors: z.array(z.unknown()).max(0).optional() }).optional(),
  features: z.array(z.unknown()),
});

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([longitude, latitude], z.number()) }),
  properties: z.object({
    label: text(LIMITS.address),
    layer: z.enum([...LAYERS, 'poi']).optional(),
    accuracy: z.string().optional(),
  }),
});

/** @param {{ text: string, apiKey: string, country: string, language: string }} search */
export const autocompleteParams = ({ text: typed, apiKey, country, language }) => ({
  text: typed,
  layers: LAYERS.join(','),
  'boundary.country': country,
  lang: language,
  size: 6,
  api_key: apiKey,
});

/**
 * The verified addresses that an answer offers. It throws when the answer is an error or unreadable.
 * @type {(answer: unknown) => Address[]}
 */
export const readSuggestions = (answer) =>
  answerSchema.parse(answer).features.flatMap((feature) => {
    const { data } = featureSchema.safeParse(feature);
    if (!data) return [];
    const [lon, lat] = data.geometry.coordinates;
    const { label, layer = null, accuracy = 'point' } = data.properties;
    const approximate = layer === 'street' || accuracy !== 'point';
    const unrated = { verifyConfidence: null, unverifiedReason: null };
    return [{ text: label, lat, lon, verified: true, approximate, layer, ...unrated }];
  });
