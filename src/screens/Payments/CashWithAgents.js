import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { Callout } from '../../components/layout/Callout';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useCashReport } from '../../data/queries/payments';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { useHoldingWords } from './useHoldingWords';

/** Who has cash or cheques to hand over, and which receipts are missing. Nothing while all is in. */
export function CashWithAgents() {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const wordsOf = useHoldingWords();
  const { byAgent = [], gaps = [] } = useCashReport().data ?? {};
  const missing = gaps.map(({ agent, first, last }) =>
    t(`payments.gaps.${first === last ? 'single' : 'run'}`, {
      agent: format.person(agent),
      first,
      last,
    }),
  );
  return (
    <>
      {byAgent.length > 0 && (
        <Section title={t('payments.withAgents')}>
          {sortBy(byAgent, 'agent.fullName').map(({ agent, ...holding }) => (
            <Row
              key={agent.id}
              title={format.person(agent)}
              description={wordsOf(holding)}
              onPress={() => navigation.navigate('CashHandOver', { id: agent.id })}
            />
          ))}
        </Section>
      )}
      {missing.length > 0 && (
        <Callout tone="warning" title={t('payments.gaps.title')}>
          {[t('payments.gaps.hint'), ...missing].join('\n')}
        </Callout>
      )}
    </>
  );
}
