// Reads recorded answers of a Pelias server, as the app reads Stadia's.
// Usage: node tests/checks/geocoder-answers.js DIR
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addressInput } from '../../domain/cases/address-schemas.js';
import { acceptPlace, certainMatch } from '../../domain/cases/address-match.js';
import { readPlaces, readSuggestions } from '../../domain/cases/geocoder.js';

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

// What was typed, the recorded answer, and the address that may be accepted from it unseen.
const SEARCHES = [
  [
    'Kalbacher Hauptstraße 10, 60437 Frankfurt, Germany',
    'two-houses',
    'Kalbacher Hauptstraße 10, 60437 Frankfurt, HE, Germany',
  ],
  [
    'Kalbacher Hauptstraße 10 A, 60437 Frankfurt',
    'two-houses',
    'Kalbacher Hauptstraße 10a, 60437 Frankfurt, HE, Germany',
  ],
  ['Kalbacher Hauptstraße 10b, 60437 Frankfurt', 'two-houses'],
  ['Kalbacher Hauptstraße 10, 60438 Frankfurt', 'two-houses'],
  [
    '242 Acklam Rd, W10 5JJ London',
    'one-house',
    '242 Acklam Road, W10 5JJ London, England, United Kingdom',
  ],
  [
    '242 Acklam Road, London W10 5JJ',
    'one-house',
    '242 Acklam Road, W10 5JJ London, England, United Kingdom',
  ],
  ['242 Acklam Road, London, United Kingdom', 'one-house'],
  ['24 Acklam Road, W10 5JJ London', 'one-house'],
  // A reverse answer, which names no match type.
  ['16 Grande Rue, 95710 Bray-et-Lû', 'french-venue-house-street'],
  ['Hanover', 'town-centres'],
  ['jsajhgsdkfjhsfkjhaldkadjaslgldasd', 'nothing-found'],
];
for (const [text, name, expected] of SEARCHES) {
  const answer = JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8'));
  const match = certainMatch(text, readPlaces(answer));
  const { address, moved } = match ? acceptPlace({ text, accessNotes: '' }, match) : {};
  assert.deepEqual(
    [address?.text, address?.verifyConfidence, moved],
    [expected, expected && 1, undefined],
    text,
  );
}

console.log(`${seen.exact} exact, ${seen.approximate} approximate, ${seen.dropped} areas dropped.`);
