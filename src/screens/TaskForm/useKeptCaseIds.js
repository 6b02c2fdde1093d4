import { useEffect } from 'react';
import { useDraft } from '../../data/drafts';

/**
 * The ids of a bulk choice, which outlive a reload. Null until they are known.
 * @param {'chosen-cases' | 'imported-cases'} name
 * @param {string[] | undefined} given Empty after a reload.
 */
export function useKeptCaseIds(name, given) {
  /** @type {ReturnType<typeof useDraft<string[]>>} */
  const { ready, draft, save, discard } = useDraft(name);
  useEffect(() => {
    if (!given) return undefined;
    if (given.length > 0) save(given);
    return () => void discard();
  }, [given, save, discard]);

  if (given?.length !== 0) return given ?? [];
  return ready ? (draft ?? []) : null;
}
