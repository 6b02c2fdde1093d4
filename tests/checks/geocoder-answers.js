// Reads recorded answers of a Pelias server, as the app reads Stadia's.
// Usage: node tests/checks/geocoder-answers.js DIR
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addressInput } from '../../domain/cases/address-schemas.js';
import { readSuggestions } from '../../domain/cases/geocoder.js';

const [folder] = process.argv.slice(2);
assert.ok(folder, 'Give the folder of recorded answers.');

const APPROXIMATE_BY_LAYER = { address: false, venue: false, street: true };
const seen = { exact: 0, approximate: 0, dropped: 0 };

for (const name of readdirSync(folder).filter((file) => file.endsWith('.json'))) {
  const answer = JSON.parse(readFileSync(join(folder, name), 'utf8'));
  const places = answer.features.filter(
    ({ properties }) => properties.layer in APPROXIMATE_BY_LAYER,
  );
  const suggestions = readSuggestions(answer);
  assert.deepEqual(
    suggestions.map(({ text, lon, lat, approximate }) => [text, lon, lat, approximate]),
    places.map(({ properties: { label, layer }, geometry }) => [
      label,
      ...geometry.coordinates,
      APPROXIMATE_BY_LAYER[layer],
    ]),
    name,
  );
  for (const suggestion of suggestions) {
    const saved = addressInput.parse(suggestion);
    assert.deepEqual([saved.verified, saved.verifyConfidence], [true, null], name);
    seen[saved.approximate ? 'approximate' : 'exact'] += 1;
  }
  seen.dropped += answer.features.length - suggestions.length;
}

assert.ok(
  Object.values(seen).every(Boolean),
  'The answers must hold a house, a street and a town.',
);
console.log(`${seen.exact} exact, ${seen.approximate} approximate, ${seen.dropped} areas dropped.`);
