// A case's keys as format 22 makes them. The rules are repeated, so that later changes leave this alone.
import { dropPunctuation, fold } from './12-folding.js';

/** @param {{ referenceKey: string, creditorName: string }} stored */
export function caseKeys({ referenceKey, creditorName }) {
  const spaced = fold(creditorName).replace(/(?<=\p{L})[-.,;:/·،؛](?=\p{L}{2})/gu, ' ');
  const words = [...new Set(dropPunctuation(spaced).split(' '))].filter(Boolean);
  return [
    referenceKey.replace(
      /0*(\d+)/g,
      (_, digits) => String.fromCharCode(48 + digits.length) + digits,
    ),
    words.sort().join(' ').slice(0, 400),
  ];
}
