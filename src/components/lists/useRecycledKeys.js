import { useState } from 'react';

/**
 * Keys under which the first rows of a new search take over those of the last one, which is quicker
 * than building them. Between searches a key stays with its item, and so do the focus and a press.
 * @param {{ id: string }[]} items
 * @param {string | undefined} asked
 * @param {number} count
 */
export function useRecycledKeys(items, asked, count) {
  const firstIds = () => items.slice(0, count).map(({ id }) => id);
  const [kept, setKept] = useState(() => ({ asked, ids: firstIds() }));
  const current = kept.asked === asked ? kept : { asked, ids: firstIds() };
  if (current !== kept) setKept(current);

  return (/** @type {{ id: string }} */ { id }) =>
    current.ids.includes(id) ? `place ${current.ids.indexOf(id)}` : id;
}
