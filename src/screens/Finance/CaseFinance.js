/** @import { FinanceLine } from '../../../domain/finance/finance-schemas.js' */
/** @import { Action } from '../../components/controls/ActionButton' */
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useCase } from '../../data/queries/cases';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { CaseLedger } from './CaseLedger';

/**
 * The money on Case detail, for those who may see or enter it. Only the latter have `onReverse`.
 * @param {{ caseId: string, action: Action | false, onReverse: ((line: FinanceLine) => void) | false }} props
 */
export function CaseFinance({ caseId, action, onReverse }) {
  const t = useT();
  const canView = useCan('finance.view');
  const navigation = useNavigation();
  const creditor = useCase(caseId).data?.creditorName;
  if (!canView && !onReverse) return null;
  return (
    <Section title={t('finance.title')} action={action}>
      {canView ? (
        <CaseLedger caseId={caseId} onReverse={onReverse} />
      ) : (
        <Row description={t('finance.line.entryOnly')} />
      )}
      {canView && creditor && (
        <Row
          title={t('finance.creditors.account')}
          onPress={() => navigation.navigate('Creditor', { creditor })}
        />
      )}
    </Section>
  );
}
