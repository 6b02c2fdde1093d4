/** @import { CaseFilter } from '../../../domain/case-schemas.js' */
/** @import { Selection } from '../../components/useSelection' */
import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../../domain/limits.js';
import { showMessage } from '../../components/messages';
import { useAllMatches } from '../../data/cases';
import { useErrorText, useT } from '../../i18n/translate';

/**
 * The title and buttons of Records while cases are being selected.
 * @param {Selection} selection
 * @param {{ filter: CaseFilter, hasMore: boolean }} list
 */
export function useBulkBar(selection, { filter, hasMore }) {
  const t = useT();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const allMatches = useAllMatches();
  const count = selection.ids.length;

  const selectAll = () =>
    allMatches.mutate(filter, {
      onSuccess({ ids, complete }) {
        selection.set(ids);
        if (!complete) showMessage(t('cases.bulk.newestOnly', { limit: LIMITS.bulk }));
      },
      onError: (failure) => showMessage(errorText(failure)),
    });

  function createTasks() {
    if (count > LIMITS.bulk) return showMessage(errorText(`too_many:${LIMITS.bulk}`));
    navigation.navigate('TaskForm', { caseIds: selection.ids });
    selection.stop();
  }

  return {
    title: t('common.selected', { count }),
    onBack: selection.stop,
    mainAction: { label: t('cases.bulk.createTasks'), disabled: count === 0, onPress: createTasks },
    secondaryAction: hasMore && {
      label: t('cases.bulk.selectAll'),
      loading: allMatches.isPending,
      onPress: selectAll,
    },
  };
}
