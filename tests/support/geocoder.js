import { once } from 'node:events';
import { createServer } from 'node:http';
import { matchesWords, searchText, searchWords } from '../../domain/text.js';

const KEY = 'made-up-key';

const place = (label, layer, coordinates) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties: {
    gid: `made-up:${layer}:${label}`,
    layer,
    source: 'made-up',
    name: label.split(',')[0],
    accuracy: ['address', 'venue'].includes(layer) ? 'point' : 'centroid',
    country_a: 'FRA',
    label,
  },
});

const PLACES = [
  place('12 Rue des Lilas, Val-Exemple, France', 'address', [6.18, 48.69]),
  place('Rue des Lilas, Val-Exemple, France', 'street', [6.181, 48.691]),
  place('3 Place du Marché, Val-Exemple, France', 'address', [6.19, 48.7]),
  place('Val-Exemple, France', 'locality', [6.2, 48.6]),
];

function autocomplete(query) {
  const words = searchWords(query.text?.replaceAll(',', ' '));
  const features = PLACES.filter(
    ({ properties: { label, layer } }) =>
      matchesWords(searchText([label]), words) && (!query.layers || query.layers.includes(layer)),
  );
  return { geocoding: { version: '0.2', query }, type: 'FeatureCollection', features };
}

/**
 * Stands in for Stadia Maps' v1 autocomplete. Set `status` to make it refuse, and `hold` to a text
 * whose reply must wait for `release()`. `requests` holds each call's query and headers.
 */
export async function startGeocoder() {
  const held = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    const query = Object.fromEntries(url.searchParams);
    geocoder.requests.push({ query, headers: request.headers });

    let { status } = geocoder;
    if (query.api_key !== KEY) status = 401;
    if (url.pathname !== '/geocoding/v1/autocomplete') status = 404;
    const body = status === 200 ? autocomplete(query) : { geocoding: { errors: ['Refused'] } };
    const headers = { 'content-type': 'application/json', 'access-control-allow-origin': '*' };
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
    status: 200,
    hold: null,
    release: () => held.splice(0).forEach((reply) => reply()),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return geocoder;
}
