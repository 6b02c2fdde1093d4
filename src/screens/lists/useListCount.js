import { useOnline } from '../../data/http/reachability';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * "150 cases", once that is known. Without a connection it counts the offline copy, and says so.
 * @param {'cases' | 'tasks'} kind
 * @param {{ items: unknown[], firstPage?: { items: unknown[], total?: number, uncounted?: boolean }, fromCache: boolean }} list
 */
export function useListCount(kind, { items, firstPage, fromCache }) {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  /** @param {number} count */
  const counted = (count) => t(`lists.${kind}`, { count, shown: format.total(count) });
  if (fromCache)
    return online ? undefined : t('lists.onDevice', { counted: counted(items.length) });
  if (firstPage?.total !== undefined) return counted(firstPage.total);
  if (!firstPage?.uncounted) return undefined;
  const count = firstPage.items.length;
  return t(`lists.${kind}`, { count, shown: `${format.number(count)}+` });
}
