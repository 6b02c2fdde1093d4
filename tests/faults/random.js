import { createHash } from 'node:crypto';

/** The same seed always gives the same choices. */
export function seededRandom(seed) {
  let draws = 0;
  const next = () =>
    createHash('md5').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (probability) => next() < probability,
    pick: (items) => items[below(items.length)],
    /** @param choices pairs of a weight and an item */
    weighted(choices) {
      let left = next() * choices.reduce((sum, [weight]) => sum + weight, 0);
      return choices.find(([weight]) => (left -= weight) < 0)[1];
    },
  };
}
