/** @import { Case, CaseFilter } from '../../../domain/cases/case-schemas.js' */
/** @import { Action } from '../../components/controls/ActionButton' */
/** @import { Selection } from '../../components/lists/useSelection' */
import { useNavigation } from '@react-navigation/native';
import { isCaseActive } from '../../../domain/cases/case-rules.js';
import { LIMITS } from '../../../domain/limits.js';
import { showMessage } from '../../components/layout/messages';
import { useErrorText, useT } from '../../i18n/translate';
import { useSelectionBar } from '../useSelectionBar';

/**
 * The title and buttons of Records while cases are being selected, and the dialogs that they open.
 * @param {Selection<Case>} selection
 * @param {{ filter: CaseFilter, hasMore: boolean }} list
 */
export function useBulkBar(selection, { filter, hasMore }) {
  const t = useT();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const shared = useSelectionBar(selection, {
    path: '/cases',
    filter,
    hasMore,
    qualifies: (/** @type {Case} */ { status }) => isCaseActive(status),
  });
  const count = selection.ids.length;

  function createTasks() {
    if (count > LIMITS.bulk) return showMessage(errorText(`too_many:${LIMITS.bulk}`));
    navigation.navigate('TaskForm', { caseIds: selection.ids });
    selection.stop();
  }

  /** @type {(Action | false)[]} */
  const moreActions = [];

  const bar = {
    ...shared,
    mainAction: { label: t('cases.bulk.createTasks'), disabled: count === 0, onPress: createTasks },
    moreActions,
  };
  return { bar, dialogs: null };
}
