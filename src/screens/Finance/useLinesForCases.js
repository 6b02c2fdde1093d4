import { mdiCashPlus } from '@mdi/js';
import { useState } from 'react';
import { useOnline } from '../../data/http/reachability';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { SelectionLineDialog } from './SelectionLineDialog';

/**
 * Adding one fee or cost to each selected case. `action` is false for someone who may not. Render
 * `dialog` outside the list, which a change of rights loads again.
 * @param {string[]} selectedIds
 * @param {() => void} onDone
 */
export function useLinesForCases(selectedIds, onDone) {
  const t = useT();
  const online = useOnline();
  const [caseIds, setCaseIds] = useState(/** @type {string[] | null} */ (null));
  return {
    action: useCan('finance.edit') && {
      label: t('finance.selection.add'),
      icon: mdiCashPlus,
      disabled: !online || selectedIds.length === 0,
      onPress: () => setCaseIds(selectedIds),
    },
    dialog: caseIds && (
      <SelectionLineDialog caseIds={caseIds} onDone={onDone} onDismiss={() => setCaseIds(null)} />
    ),
  };
}
