/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { archivedRefusal } from '../../../domain/cases/case-rules.js';
import { useCan } from '../../data/session/actor';
import { useOnline } from '../../data/http/reachability';
import { useT } from '../../i18n/translate';
import { LineDialog } from './LineDialog';

/**
 * The button that adds a line to a case, or false for someone who may not, and its dialog.
 * @param {Case | undefined} theCase
 */
export function useLineEntry(theCase) {
  const t = useT();
  const online = useOnline();
  const canEnter =
    useCan('finance.edit') && theCase !== undefined && !archivedRefusal(theCase.status);
  const [adding, setAdding] = useState(false);
  return {
    action: canEnter && {
      label: t('finance.line.add'),
      icon: mdiPlus,
      disabled: !online,
      onPress: () => setAdding(true),
    },
    dialog: adding && theCase && (
      <LineDialog caseId={theCase.id} onDismiss={() => setAdding(false)} />
    ),
  };
}
