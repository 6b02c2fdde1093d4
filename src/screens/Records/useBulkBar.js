/** @import { Case, CaseFilter } from '../../../domain/cases/case-schemas.js' */
/** @import { Action } from '../../components/controls/ActionButton' */
/** @import { Selection } from '../../components/lists/useSelection' */
import { useNavigation } from '@react-navigation/native';
import { archivedRefusal, isCaseActive } from '../../../domain/cases/case-rules.js';
import { LIMITS } from '../../../domain/limits.js';
import { showMessage } from '../../components/layout/messages';
import { useCan } from '../../data/session/actor';
import { useErrorText, useT } from '../../i18n/translate';
import { useLinesForCases } from '../Finance/useLinesForCases';
import { useSelectionBar } from '../lists/useSelectionBar';

/**
 * The title and buttons of Records while cases are being selected, and the dialogs that they open.
 * @param {Selection<Case>} selection
 * @param {{ filter: CaseFilter, hasMore: boolean }} list
 */
export function useBulkBar(selection, { filter, hasMore }) {
  const t = useT();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const canAssign = useCan('task.assign');
  const fees = useLinesForCases(selection.ids, selection.stop);
  const shared = useSelectionBar(selection, {
    path: '/cases',
    filter,
    hasMore,
    // A closed case takes no task, but still takes a fee.
    qualifies: (/** @type {Case} */ { status }) =>
      canAssign ? isCaseActive(status) : !archivedRefusal(status),
  });
  const count = selection.ids.length;

  function createTasks() {
    if (count > LIMITS.bulk) return showMessage(errorText(`too_many:${LIMITS.bulk}`));
    navigation.navigate('TaskForm', { caseIds: selection.ids });
    selection.stop();
  }

  /** @type {(Action | false)[]} */
  const moreActions = [canAssign && fees.action];

  const bar = {
    ...shared,
    mainAction: canAssign
      ? { label: t('cases.bulk.createTasks'), disabled: count === 0, onPress: createTasks }
      : fees.action,
    moreActions,
  };
  return { bar, dialogs: fees.dialog };
}
