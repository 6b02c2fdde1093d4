import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptPlace, certainMatch } from '../../domain/cases/address-match.js';
import { readPlaces } from '../../domain/cases/geocoder.js';
import { house, NEAR_MISSES, place } from '../support/geocoder.js';

const LILAS = 'Rue des Lilas';
const read = (...features) => readPlaces({ features });
const isCertain = (text, ...features) => Boolean(certainMatch(text, read(...features)));

test('The same house is certain, however an office writes it', () => {
  for (const [text, number, street] of [
    ['14 rue des Lilas, 06000 Nice', 14, LILAS],
    ['14, R. DES LILAS 06000 NICE', 14, LILAS],
    ['n° 14 rue Lilas 06000', 14, LILAS],
    ['Bât B, appt 12, 14 rue des Lilas, 06000 Nice', 14, LILAS],
    ['14 rue des Lilas Bât B appt 12 06000 Nice, France', 14, LILAS],
    ['14 rue des Lilas 3ème étage 06000 Nice', 14, LILAS],
    ['14 rue des Lilas Résidence Les Pins 06000 Nice', 14, LILAS],
    ['Chez M. Essai, 14 rue des Lilas, Nice 06000', 14, LILAS],
    ['14 rue de Nice 06000 Nice', 14, 'Rue de Nice'],
    ['14BIS rue des Lilas 06000 Nice', '14 bis', LILAS],
    ['3 AV DE L EGLISE ST ROCH 06000 NICE', 3, 'Avenue de l’Église Saint-Roch'],
    ['8 rue du 8 Mai 1945 06000 Nice', 8, 'Rue du 8 Mai 1945'],
  ]) {
    assert.ok(isCertain(text, house(number, street)), text);
  }
  const both = read(house('14 bis', LILAS), house(14, LILAS));
  assert.equal(certainMatch('14 rue des Lilas 06000 Nice', both), both[1]);
});

test('No near miss is certain', () => {
  for (const [kind, answer] of Object.entries(NEAR_MISSES)) {
    assert.equal(isCertain('14 rue des Lilas, 06000 Nice', ...answer(14, LILAS)), false, kind);
  }
  for (const text of [
    '14 bis rue des Lilas 06000 Nice',
    '14 D rue des Lilas 06000 Nice',
    '114 rue des Lilas 06000 Nice',
    '12-14 rue des Lilas 06000 Nice',
    '12 et 14 rue des Lilas 06000 Nice',
    'Appt 14, rue des Lilas 06000 Nice',
    '16 rue des Lilas, appt 14, 06000 Nice',
    '14 allée des Lilas 06000 Nice',
    '14 rue des Lilas Blancs 06000 Nice',
    '14 rue des Lilas, Nice',
    '12, 14 rue des Lilas 06000 Nice',
    '12 au 14 rue des Lilas 06000 Nice',
    'Face au 14 rue des Lilas 06000 Nice',
    '14 rue des Lilas, bis, 06000 Nice',
    '14 rue des Lilas, 3 impasse Verte 06000 Nice',
    'Chez Paul 3 impasse Verte, 14 rue des Lilas 06000 Nice',
    '14 rue des Lilas 06000 Nice, désormais 3 rue Haute 54000 Nancy',
    '14 rue des Lilas, Val-Exemple 06000',
    '14 rue des Lilas 06000 Nice-la-Vieille',
    '14 rue des Lilas 06000 Nice, Belgique',
  ]) {
    assert.equal(isCertain(text, house(14, LILAS)), false, text);
  }
});

const [HOUSE, STREET] = read(house(14, LILAS), place(`${LILAS}, Nice, France`, 'street', [7, 43]));

test('What a picked place lacks goes to the access notes, and nothing else does', () => {
  for (const [text, picked, notes] of [
    ['14 rue des Lilas, Bât B, appt 12, 06000 Nice', HOUSE, 'Bât B, appt 12'],
    ['Bât D appt 14, 14 rue des Lilas', HOUSE, 'Bât D appt 14'],
    ['Résidence des Lilas, 14 r des Lilas, code 47A12', HOUSE, 'Résidence des Lilas, code 47A12'],
    ['14 rue des Lilas, Résidence de France', HOUSE, 'Résidence de France'],
    ['14 rue des Lilas 3e étage 06000 Nice', HOUSE, '3e étage'],
    ['14 bis rue des Lilas', HOUSE, 'N° 14 bis'],
    ['16 rue des Lilas appt 14', HOUSE, 'N° 16, appt 14'],
    ['14 rue des Lilas, 06000 Nice', STREET, 'N° 14'],
    ['14 rue des Lil', HOUSE, undefined],
    ['14 rue des Lilsa, 06100 Ni', HOUSE, undefined],
    ['des Lilas', STREET, undefined],
  ]) {
    assert.equal(acceptPlace({ text, accessNotes: '' }, picked).accessNotes, notes, text);
  }
});

test('A typed postcode stays in the address', () => {
  const text = '14 rue des Lilas 06000 Nice';
  assert.equal(acceptPlace({ text }, HOUSE).address.text, '14 Rue des Lilas, 06000 Nice, France');
  assert.match(acceptPlace({ text }, STREET).address.text, /^Rue des Lilas, 06000 Nice/);
});

test('Notes on file are kept, and are not told the same thing twice', () => {
  const text = '14 rue des Lilas, Bât B, appt 12';
  const { accessNotes } = acceptPlace({ text, accessNotes: 'bat b\nDog' }, HOUSE);
  assert.equal(accessNotes, 'appt 12\nbat b\nDog');
});

test('Where the notes are restricted or full, the flat stays in the address', () => {
  for (const accessNotes of [undefined, 'x'.repeat(1000)]) {
    const picked = acceptPlace({ text: '14 rue des Lilas, appt 12', accessNotes }, HOUSE);
    assert.equal(picked.address.text, '14 Rue des Lilas, Nice, France (appt 12)');
    assert.equal(picked.accessNotes, undefined);
  }
});
