/** Far below the 2 MB past which Android writes a row and then cannot read it. */
export const MAX_ROW_BYTES = 256_000;

const encoder = new TextEncoder();

/** @type {WeakMap<object, {text: string, bytes: number}>} */
const rowsOfItems = new WeakMap();

/**
 * Items are never changed in place, so each is written out and measured once.
 * @param {object} item
 * @param {string} [known] its text, when it was read from a row
 */
export function rowOf(item, known) {
  let row = rowsOfItems.get(item);
  if (!row) {
    const text = known ?? JSON.stringify(item);
    row = { text, bytes: encoder.encode(text).length };
    rowsOfItems.set(item, row);
  }
  return row;
}

/**
 * An item as text of at most `maxBytes`, if `shorten` can get it there.
 * @template {object} T
 * @param {T} item
 * @param {number} maxBytes
 * @param {(item: T) => T | null} shorten drops some old history; null when none is left to drop
 */
export function fitRow(item, maxBytes, shorten) {
  for (let current = item; ;) {
    const { text, bytes } = rowOf(current);
    const shorter = bytes > maxBytes ? shorten(current) : null;
    if (!shorter) return { text, bytes };
    current = shorter;
  }
}

/**
 * The largest row size at which everything fits: small rows stay whole and big ones share the rest.
 * @param {number[]} sizes
 * @param {number} budget
 */
function fairRowSize(sizes, budget) {
  let left = budget;
  for (const [index, size] of [...sizes].sort((a, b) => a - b).entries()) {
    const share = left / (sizes.length - index);
    if (size > share) return Math.min(share, MAX_ROW_BYTES);
    left -= size;
  }
  return MAX_ROW_BYTES;
}

/**
 * Rows within a budget. Old history goes first; whole items go only if that is not enough, from
 * the end of the list.
 * @template {{id: string}} T
 * @param {T[]} items the most needed first
 * @param {number} budget in bytes
 * @param {(item: T) => T | null} shorten
 */
export function fitRows(items, budget, shorten) {
  const whole = items.map((item) => ({ item, ...fitRow(item, MAX_ROW_BYTES, shorten) }));
  const sizes = whole.map(({ bytes }) => bytes);
  const rowSize = fairRowSize(sizes, budget);
  let left = budget;
  return whole.flatMap(({ item, ...row }) => {
    const { text, bytes } = row.bytes > rowSize ? fitRow(item, rowSize, shorten) : row;
    if (bytes > left) return [];
    left -= bytes;
    return [{ id: item.id, text, bytes }];
  });
}
