import { fold } from '../../domain/text.js';

/** A hyphen joins, so "Duo Double-Day" is somebody else than "Duo Double". */
const WORD = /[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/gu;
const ADDRESS = /[^\s<>()"«»,;:]+@[\p{L}\p{N}.-]*[\p{L}\p{N}]/gu;

/** @type {(text: string, pattern: RegExp) => string[]} */
const allOf = (text, pattern) => fold(text).match(pattern) ?? [];

/**
 * Whether a text holds the person's whole address, or the whole words of their name in any order.
 * @type {(text: string, person: { email: string, fullName: string }) => boolean}
 */
export function mentions(text, { email, fullName }) {
  const name = allOf(fullName, WORD).sort();
  const words = allOf(text.replace(/@\S+/g, ''), WORD);
  /** @param {number} start */
  const isNameAt = (start) => `${words.slice(start, start + name.length).sort()}` === `${name}`;
  if (allOf(text, ADDRESS).includes(fold(email))) return true;
  return name.length > 0 && words.some((_, start) => isNameAt(start));
}
