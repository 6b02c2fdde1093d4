import { readFileSync } from 'node:fs';
import { create } from 'fontkit';

// Scheherazade draws each Arabic letter whole. Noto draws the dots apart, and a name in it can be
// neither searched for nor copied.
export const FONTS = [
  import.meta.resolve('@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf'),
  import.meta.resolve('@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf'),
  import.meta
    .resolve('@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf'),
  import.meta
    .resolve('@expo-google-fonts/scheherazade-new/600SemiBold/ScheherazadeNew_600SemiBold.ttf'),
].map((url) => readFileSync(new URL(url)));

const REPERTOIRES = FONTS.map((bytes) => create(bytes)).flatMap((font) =>
  'characterSet' in font ? [new Set(font.characterSet)] : [],
);

/** A letter with the marks on it, which one font must draw together, or any other sign beyond ASCII. */
const BEYOND_ASCII = /\P{M}?\p{M}+|[^ -~]/gu;
/** The fences of `quote`, which are not drawn. */
const FENCE = /^[\u2068\u2069]$/;

/**
 * PDF/A allows no sign that its fonts lack, so such a sign is written by its number: [U+674E].
 * @param {string} text
 */
export const printable = (text) =>
  text.replace(BEYOND_ASCII, (sign) => {
    const codes = Array.from(sign, (character) => character.codePointAt(0) ?? 0);
    const isDrawn = REPERTOIRES.some((known) => codes.every((code) => known.has(code)));
    if (isDrawn || FENCE.test(sign)) return sign;
    const numbers = codes.map((code) => code.toString(16).toUpperCase().padStart(4, '0'));
    return numbers.map((number) => `[U+${number}]`).join('');
  });
