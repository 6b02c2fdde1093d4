import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSuggestions } from '../../domain/cases/geocoder.js';

const feature = (properties, coordinates = [2.3522, 48.8566]) => ({
  geometry: coordinates && { type: 'Point', coordinates },
  properties: { label: '10 Rue de Rivoli, Paris, France', ...properties },
});

test('A suggestion with only a label and a point is a verified address, longitude first', () => {
  const [{ lat, lon, verified, approximate }] = readSuggestions({ features: [feature()] });
  assert.deepEqual([lat, lon, verified, approximate], [48.8566, 2.3522, true, false]);
});

test("A street or a site's centre is approximate, and towns and broken entries are left out", () => {
  const suggestions = readSuggestions({
    features: [
      feature({ layer: 'street', accuracy: 'point' }),
      feature({ layer: 'venue', accuracy: 'centroid' }),
      feature({ layer: 'locality' }),
      feature({ layer: 'postalcode' }),
      feature({ layer: 'address' }, null),
      feature({ layer: 'address' }, [2, 148]),
    ],
  });
  assert.deepEqual(
    suggestions.map(({ layer, approximate }) => `${layer} ${approximate}`),
    ['street true', 'venue true'],
  );
});

test('An error in the body is a failure, not an empty list', () => {
  assert.throws(() => readSuggestions({ geocoding: { errors: ['Timed out'] }, features: [] }));
  assert.throws(() => readSuggestions('<html>Sign in to this network</html>'));
});
