// Stadia Maps' v1 autocomplete and search, which answer in the format of Pelias.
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
    housenumber: z.string().optional().catch(undefined),
    postalcode: z.string().optional().catch(undefined),
    locality: z.string().optional().catch(undefined),
    match_type: z.string().optional().catch(undefined),
    confidence: z.number().min(0).max(1).optional().catch(undefined),
  }),
});

/** @param {{ text: string, apiKey: string, country: string, language: string }} search */
export const geocoderParams = ({ text: typed, apiKey, country, language }) => ({
  text: typed,
  layers: LAYERS.join(','),
  'boundary.country': country,
  lang: language,
  size: 6,
  api_key: apiKey,
});

/**
 * @typedef {Address & { postcode: string | null, town: string | null }} Suggestion
 * @typedef {Suggestion & { houseNumber: string | null, isExactHouse: boolean }} Found
 */

/**
 * The houses, venues and streets in an answer. It throws when the answer is an error or unreadable.
 * @type {(answer: unknown) => Found[]}
 */
export const readPlaces = (answer) =>
  answerSchema.parse(answer).features.flatMap((feature) => {
    const { data } = featureSchema.safeParse(feature);
    if (!data) return [];
    const [lon, lat] = data.geometry.coordinates;
    const { label, layer = null, accuracy = 'point', ...found } = data.properties;
    const approximate = layer === 'street' || accuracy !== 'point';
    return {
      text: label,
      lat,
      lon,
      verified: true,
      approximate,
      layer,
      verifyConfidence: found.confidence ?? null,
      unverifiedReason: null,
      postcode: found.postalcode ?? null,
      town: found.locality ?? null,
      houseNumber: found.housenumber ?? null,
      // A search also invents houses between two known ones, which it calls interpolated.
      isExactHouse: layer === 'address' && !approximate && found.match_type === 'exact',
    };
  });

/**
 * A person chooses among these, so no confidence is kept.
 * @type {(answer: unknown) => Suggestion[]}
 */
export const readSuggestions = (answer) =>
  readPlaces(answer).map((place) => ({ ...place, verifyConfidence: null }));
