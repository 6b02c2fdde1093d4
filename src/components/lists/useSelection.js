import xor from 'lodash/xor.js';
import { useState } from 'react';

/** @typedef {ReturnType<typeof useSelection>} Selection */

/** The rows ticked for bulk work. A selection can be active while still empty. */
export function useSelection() {
  const [ids, setIds] = useState(/** @type {string[] | null} */ (null));
  return {
    active: ids !== null,
    ids: ids ?? [],
    start: () => setIds([]),
    stop: () => setIds(null),
    /** @param {string[]} chosen */
    set: (chosen) => setIds(chosen),
    /** @param {string} id */
    toggle: (id) => setIds((current) => xor(current, [id])),
  };
}
