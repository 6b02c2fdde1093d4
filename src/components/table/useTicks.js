/** @import { Selection } from '../lists/useSelection' */
import { useDeferredValue, useRef, useState } from 'react';

/** So many rows take long to redraw, so the count and the heading's box answer first. */
const MANY_ROWS = 10;

/** @type {Set<string>} */
const NO_TICKS = new Set();

/**
 * Ticking in a table, where the boxes always show: the first tick starts the selection, and it ends
 * with the last.
 * @template {{ id: string }} Item
 * @param {Item[]} items
 * @param {Selection<Item> | false | undefined} selection
 */
export function useTicks(items, selection) {
  const lastTouched = useRef('');
  const ticked = selection ? selection.ticked : NO_TICKS;
  const deferred = useDeferredValue(ticked);
  const [changedMany, setChangedMany] = useState(false);

  /** @param {Item[]} rows @param {boolean} checked */
  function set(rows, checked) {
    if (!selection) return;
    setChangedMany(rows.length >= MANY_ROWS);
    if (checked) {
      if (!selection.active) selection.start();
      return selection.add(rows);
    }
    const leavesNone = rows.filter(({ id }) => ticked.has(id)).length === ticked.size;
    return leavesNone ? selection.stop() : selection.remove(rows);
  }

  /** @param {string} wanted */
  const indexOf = (wanted) => items.findIndex(({ id }) => id === wanted);

  return {
    ticked,
    /** The ticks that the rows show. */
    drawn: changedMany ? deferred : ticked,
    set,
    /**
     * With Shift, the rows from the last one touched change with it.
     * @param {Item} item @param {boolean} withShift
     */
    toggle(item, withShift) {
      const here = indexOf(item.id);
      const there = withShift && ticked.size > 0 ? indexOf(lastTouched.current) : -1;
      const range =
        there < 0 ? [item] : items.slice(Math.min(here, there), Math.max(here, there) + 1);
      set(range, !ticked.has(item.id));
      lastTouched.current = item.id;
    },
  };
}
