/** @import { Action } from '../../components/controls/ActionButton' */
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { CaseLedger } from './CaseLedger';

/**
 * The money on Case detail, for those who may see or enter it.
 * @param {{ caseId: string, canEnter: boolean, action: Action | false }} props
 */
export function CaseFinance({ caseId, canEnter, action }) {
  const t = useT();
  const canView = useCan('finance.view');
  if (!canView && !canEnter) return null;
  return (
    <Section title={t('finance.title')} action={action}>
      {canView ? (
        <CaseLedger caseId={caseId} canReverse={canEnter} />
      ) : (
        <Row description={t('finance.line.entryOnly')} />
      )}
    </Section>
  );
}
