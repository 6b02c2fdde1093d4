/** @import { CaseStatus } from '../../../domain/case-schemas.js' */
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { lineRefusal } from '../../../domain/finance-rules.js';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useCan } from '../../data/actor';
import { useOnline } from '../../data/reachability';
import { useT } from '../../i18n/translate';
import { CaseLedger } from './CaseLedger';
import { LineDialog } from './LineDialog';

/**
 * The money on Case detail, for those who may see or enter it.
 * @param {{ caseId: string, caseStatus: CaseStatus }} props
 */
export function CaseFinance({ caseId, caseStatus }) {
  const t = useT();
  const online = useOnline();
  const canView = useCan('finance.view');
  const canEdit = useCan('finance.edit') && !lineRefusal(caseStatus);
  const [adding, setAdding] = useState(false);
  if (!canView && !canEdit) return null;

  const add = { label: t('finance.line.add'), icon: mdiPlus, onPress: () => setAdding(true) };
  return (
    <>
      <Section title={t('finance.title')} action={canEdit && { ...add, disabled: !online }}>
        {canView ? (
          <CaseLedger caseId={caseId} canReverse={canEdit} />
        ) : (
          <Row description={t('finance.line.entryOnly')} />
        )}
      </Section>
      {adding && <LineDialog caseId={caseId} onDismiss={() => setAdding(false)} />}
    </>
  );
}
