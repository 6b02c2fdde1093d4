/** @import { Selection } from '../../components/lists/useSelection' */
import { LIMITS } from '../../../domain/limits.js';
import { showMessage } from '../../components/layout/messages';
import { useAllMatches } from '../../data/queries/all-matches';
import { useErrorText, useT } from '../../i18n/translate';

/**
 * What Tasks and Records show while rows are being ticked: the count, the way out, and a button
 * that ticks the matches which are not loaded yet.
 * @template {{ id: string }} T
 * @param {Selection<T>} selection
 * @param {object} list
 * @param {'/cases' | '/tasks'} list.path
 * @param {object} list.filter
 * @param {boolean} list.hasMore
 * @param {(item: T) => boolean} list.qualifies
 */
export function useSelectionBar(selection, { path, filter, hasMore, qualifies }) {
  const t = useT();
  const errorText = useErrorText();
  /** @type {ReturnType<typeof useAllMatches<T>>} */
  const all = useAllMatches(path);

  const selectAll = () =>
    all.mutate(filter, {
      onSuccess({ items, complete }) {
        selection.add(items.filter(qualifies));
        if (!complete) showMessage(t('common.firstMatchesOnly', { limit: LIMITS.bulk }));
      },
      onError: (failure) => showMessage(errorText(failure)),
    });

  return {
    title: t('common.selected', { count: selection.ids.length }),
    onBack: selection.stop,
    secondaryAction: hasMore && {
      label: t('common.selectEveryMatch'),
      loading: all.isPending,
      onPress: selectAll,
    },
  };
}
