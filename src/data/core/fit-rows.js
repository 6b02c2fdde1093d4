/** Far below the 2 MB past which Android writes a row and then cannot read it. */
export const MAX_ROW_BYTES = 256_000;

/** @param {string} text */
export const bytesOf = (text) => new TextEncoder().encode(text).length;

/**
 * A record as text of at most `maxBytes`, if `shorten` can get it there.
 * @template T
 * @param {T} record
 * @param {number} maxBytes
 * @param {(record: T) => T | null} shorten drops some old history; null when none is left to drop
 */
export function fitRow(record, maxBytes, shorten) {
  for (let current = record; ;) {
    const text = JSON.stringify(current);
    const bytes = bytesOf(text);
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
 * Rows within a budget. Old history goes first; whole records go only if that is not enough, from
 * the end of the list.
 * @template {{id: string}} T
 * @param {T[]} records the most needed first
 * @param {number} budget in bytes
 * @param {(record: T) => T | null} shorten
 */
export function fitRows(records, budget, shorten) {
  const whole = records.map((record) => ({ record, ...fitRow(record, MAX_ROW_BYTES, shorten) }));
  const sizes = whole.map(({ bytes }) => bytes);
  const rowSize = fairRowSize(sizes, budget);
  let left = budget;
  return whole.flatMap(({ record, ...row }) => {
    const { text, bytes } = row.bytes > rowSize ? fitRow(record, rowSize, shorten) : row;
    if (bytes > left) return [];
    left -= bytes;
    return [{ id: record.id, text, bytes }];
  });
}
