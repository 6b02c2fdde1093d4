import { once } from 'node:events';
import { createServer } from 'node:http';
import { matchesWords, searchText, searchWords } from '../../domain/text.js';

const KEY = 'made-up-key';

export const place = (label, layer, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties: {
    gid: `made-up:${layer}:${label}`,
    layer,
    source: 'made-up',
    name: label.split(',')[0],
    locality: label.split(', ').at(-2),
    accuracy: ['address', 'venue'].includes(layer) ? 'point' : 'centroid',
    country_a: 'FRA',
    label,
    ...properties,
  },
});

/** A house as a search gives it. Like a real label, its own has no postcode. */
export const house = (number, street, changes) => {
  const { town = 'Nice', at = [7.26, 43.7], ...properties } = changes ?? {};
  return place(`${number} ${street}, ${town}, France`, 'address', at, {
    housenumber: String(number),
    street,
    postalcode: '06000',
    match_type: 'exact',
    confidence: 1,
    ...properties,
  });
};

/** Answers to "NUMBER STREET, 06000 Nice" that look right, and are not that house for sure. */
export const NEAR_MISSES = {
  'another number': (number, street) => [house(number + 2, street)],
  bis: (number, street) => [house(`${number} bis`, street)],
  'another postcode': (number, street) => [house(number, street, { postalcode: '06100' })],
  'another street': (number) => [house(number, 'Avenue des Ébauches')],
  'another village': (number, street) => [house(number, street, { town: 'Val-Exemple' })],
  interpolated: (number, street) => [
    house(number, street, { match_type: 'interpolated', confidence: 0.8 }),
  ],
  'the street': (number, street) => [
    place(`${street}, Nice, France`, 'street', [7.261, 43.701], {
      match_type: 'fallback',
      confidence: 0.8,
    }),
  ],
  'the town': () => [
    place('Nice, France', 'locality', [7.27, 43.71], {
      match_type: 'exact',
      confidence: 1,
      postalcode: '06000',
    }),
  ],
  'two equal houses': (number, street) => [
    house(number, street),
    house(number, street, { at: [7.29, 43.73] }),
  ],
};

const PLACES = [
  place('12 Rue des Lilas, Val-Exemple, France', 'address', [6.18, 48.69]),
  place('Rue des Lilas, Val-Exemple, France', 'street', [6.181, 48.691]),
  place('3 Place du Marché, Val-Exemple, France', 'address', [6.19, 48.7]),
  place('Val-Exemple, France', 'locality', [6.2, 48.6]),
];

function byLabel(query) {
  const words = searchWords(query.text?.replaceAll(',', ' '));
  return PLACES.filter(
    ({ properties: { label, layer } }) =>
      matchesWords(searchText([label]), words) && (!query.layers || query.layers.includes(layer)),
  );
}

/**
 * Stands in for Stadia Maps' v1 autocomplete and search. `autocomplete` and `search` give the
 * features for a query, and may be replaced. Set `status` and `retryAfter` to make it refuse, and `hold`
 * to a text whose reply must wait for `release()`. `requests` holds each call's service, query and headers.
 */
export async function startGeocoder() {
  const held = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    const query = Object.fromEntries(url.searchParams);
    const [, service] = url.pathname.match(/^\/geocoding\/v1\/(autocomplete|search)$/) ?? [];
    geocoder.requests.push({ service, at: performance.now(), query, headers: request.headers });

    let { status } = geocoder;
    if (query.api_key !== KEY) status = 401;
    if (!service) status = 404;
    const body =
      status === 200
        ? { geocoding: { query }, type: 'FeatureCollection', features: geocoder[service](query) }
        : { geocoding: { errors: ['Refused'] } };
    const headers = {
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'retry-after',
      ...(status === 429 && geocoder.retryAfter && { 'retry-after': geocoder.retryAfter }),
    };
    const reply = () => response.writeHead(status, headers).end(JSON.stringify(body));
    if (query.text === geocoder.hold) held.push(reply);
    else reply();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const geocoder = {
    env: {
      STADIA_API_KEY: KEY,
      GEOCODER_URL: `http://127.0.0.1:${server.address().port}/geocoding`,
    },
    requests: [],
    autocomplete: byLabel,
    search: () => [],
    status: 200,
    retryAfter: null,
    hold: null,
    release: () => held.splice(0).forEach((reply) => reply()),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return geocoder;
}
