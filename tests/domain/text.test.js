import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { referenceKey } from '../../domain/cases/case-rules.js';
import { email } from '../../domain/fields.js';
import { fold, matchesWords, searchText, searchWords } from '../../domain/text.js';

test('folding drops case, accents, ligatures, Arabic vowel marks and alef forms', () => {
  const same = [
    ['  Hélène   LEFÈVRE ', 'helene lefevre'],
    ['Le Cœur d’Aubigné', "le coeur d'aubigne"],
    ['أَحْمَد', 'احمد'],
    ['إبراهيم آمنة ٱلله', 'ابراهيم امنه الله'],
    ['محـــمد ٢٠٢٧', 'محمد 2027'],
  ];
  for (const [text, folded] of same) assert.equal(fold(text), folded);
});

test('every word must be found, in any order', () => {
  const text = fold('Lefèvre Hélène');
  assert.ok(matchesWords(text, searchWords('helene lef')));
  assert.ok(!matchesWords(text, searchWords('helene martin')));
});

const finds = (query, stored) => matchesWords(searchText([stored]), searchWords(query));

test('a name is found whatever punctuation, hyphen or invisible character either side has', () => {
  const spellings = [
    ['Hélène Lefèvre', 'Lefèvre, Hélène', 'Lefèvre,Hélène', 'Le\u00adfèvre\u00a0Hélène\u200f'],
    ["O'Connor", 'oconnor', 'O’Connor', 'O´Connor', '« OConnor »'],
    ['S.A.R.L. Témoin', 'sarl temoin', 'Témoin (SARL)'],
    ['Jean-Luc', 'Jean–Luc', 'Jean\u2011Luc', 'jean luc', 'Jean - Luc'],
    ['A-101', 'a−101', 'A\u2060101'],
    ['2027-14', '2027–14', '\ufeff2027-14'],
  ];
  for (const same of spellings) {
    for (const query of same) for (const stored of same) assert.ok(finds(query, stored), query);
  }
});

test('a reference or an abbreviation is not found by its scattered characters', () => {
  assert.ok(!finds('2027-1', '202-71'));
  assert.ok(!finds('A-101', 'B-101 Martin'));
  assert.ok(!finds('S.A.R.L.', 'Laurence Sand'));
});

test('any piece of a text finds that text', () => {
  const letter = fc.constantFrom(...'aéZ19ح -–.,/’"(\u00ad');
  const piece = fc.string({ unit: letter, maxLength: 6 });
  const isFound = (before, query, after) => finds(query, before + query + after);
  fc.assert(fc.property(piece, piece, piece, isFound), { seed: 1, numRuns: 3000 });
});

test('references that look the same are one, and others are not', () => {
  for (const twin of [' a-101 ', 'A\u2011101', 'A–101', 'A-1\u200b01', '\u202aA-101\u00ad'])
    assert.equal(referenceKey(twin), referenceKey('A-101'), twin);
  for (const other of ['A101', 'A/101', 'À-101'])
    assert.notEqual(referenceKey(other), referenceKey('A-101'), other);
});

test('a pasted e-mail address loses what cannot be seen', () => {
  const pasted = '\u202a Jean\u2011Luc\u200b@office.example\u202c';
  assert.equal(email.parse(pasted), 'jean-luc@office.example');
  assert.equal(email.safeParse('jean luc@office.example').success, false);
});
