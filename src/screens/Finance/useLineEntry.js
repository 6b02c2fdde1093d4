/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { FinanceLine } from '../../../domain/finance/finance-schemas.js' */
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { archivedRefusal } from '../../../domain/cases/case-rules.js';
import { useCan } from '../../data/session/actor';
import { useOnline } from '../../data/http/reachability';
import { useT } from '../../i18n/translate';
import { LineDialog } from './LineDialog';
import { ReversalDialog } from './ReversalDialog';

/**
 * Adding a line to a case and reversing one, each false for someone who may not. Render `dialog`
 * outside the case's own content, which a change of rights loads again.
 * @param {Case | undefined} theCase
 */
export function useLineEntry(theCase) {
  const t = useT();
  const online = useOnline();
  const canEnter =
    useCan('finance.edit') && theCase !== undefined && !archivedRefusal(theCase.status);
  const [adding, setAdding] = useState(false);
  const [reversing, setReversing] = useState(/** @type {FinanceLine | null} */ (null));
  const seesLines = useCan('finance.view');
  return {
    action: canEnter && {
      label: t('finance.line.add'),
      icon: mdiPlus,
      disabled: !online,
      onPress: () => setAdding(true),
    },
    reverse: canEnter && setReversing,
    dialog: theCase && (
      <>
        {adding && <LineDialog caseId={theCase.id} onDismiss={() => setAdding(false)} />}
        {reversing && seesLines && (
          <ReversalDialog line={reversing} onDismiss={() => setReversing(null)} />
        )}
      </>
    ),
  };
}
