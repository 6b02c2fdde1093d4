import { mdiCashPlus } from '@mdi/js';
import { useState } from 'react';
import { LIMITS } from '../../../domain/limits.js';
import { showMessage } from '../../components/layout/messages';
import { useOnline } from '../../data/http/reachability';
import { useCan } from '../../data/session/actor';
import { useErrorText, useT } from '../../i18n/translate';
import { SelectionLineDialog } from './SelectionLineDialog';

/**
 * Adding one fee or cost to each selected case. `action` is false for someone who may not. Render
 * `dialog` outside the list, which a change of rights loads again.
 * @param {string[]} selectedIds
 * @param {() => void} onDone
 */
export function useLinesForCases(selectedIds, onDone) {
  const t = useT();
  const errorText = useErrorText();
  const online = useOnline();
  const [caseIds, setCaseIds] = useState(/** @type {string[] | null} */ (null));
  return {
    action: useCan('finance.edit') && {
      label: t('finance.selection.add'),
      icon: mdiCashPlus,
      disabled: !online || selectedIds.length === 0,
      onPress: () =>
        selectedIds.length > LIMITS.bulk
          ? showMessage(errorText(`too_many:${LIMITS.bulk}`))
          : setCaseIds(selectedIds),
    },
    dialog: caseIds && (
      <SelectionLineDialog caseIds={caseIds} onDone={onDone} onDismiss={() => setCaseIds(null)} />
    ),
  };
}
