import differenceBy from 'lodash/differenceBy.js';
import unionBy from 'lodash/unionBy.js';
import xorBy from 'lodash/xorBy.js';
import { useMemo, useState } from 'react';

/**
 * @template {{ id: string }} Item
 * @typedef {ReturnType<typeof useSelection<Item>>} Selection
 */

/**
 * The rows ticked for bulk work. It keeps the rows themselves, so ticks outlast a change of search
 * or filter. A selection can be active while still empty.
 * @template {{ id: string }} Item
 */
export function useSelection() {
  const [items, setItems] = useState(/** @type {Item[] | null} */ (null));
  const ticked = useMemo(() => new Set(items?.map(({ id }) => id)), [items]);
  return {
    active: items !== null,
    items: items ?? [],
    ids: [...ticked],
    /** The same set until the selection changes. */
    ticked,
    start: () => setItems([]),
    stop: () => setItems(null),
    /** @param {Item} item */
    toggle: (item) => setItems((current) => xorBy(current, [item], 'id')),
    /** @param {Item[]} more */
    add: (more) => setItems((current) => current && unionBy(current, more, 'id')),
    /** @param {Pick<Item, 'id'>[]} some */
    remove: (some) => setItems((current) => current && differenceBy(current, some, 'id')),
    /** @param {Item[]} newer Replaces the ticked rows that have the same ids. */
    update(newer) {
      const byId = new Map(newer.map((item) => [item.id, item]));
      setItems((current) => current && current.map((item) => byId.get(item.id) ?? item));
    },
  };
}
