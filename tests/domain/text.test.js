import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold, matchesWords, searchWords } from '../../domain/text.js';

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
