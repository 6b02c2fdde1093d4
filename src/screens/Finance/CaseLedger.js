/** @import { CaseBalance, FinanceLine } from '../../../domain/finance/finance-schemas.js' */
import { mdiUndoVariant } from '@mdi/js';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { reversalRefusal } from '../../../domain/finance/finance-rules.js';
import { mayVoidPayment } from '../../../domain/finance/payment-rules.js';
import { ActionButton, IconAction } from '../../components/controls/ActionButton';
import { Figures } from '../../components/finance/Figures';
import { LineSummary } from '../../components/finance/LineSummary';
import { Row } from '../../components/layout/Row';
import { ErrorState, QueryState } from '../../components/layout/States';
import { space, touchTarget } from '../../components/theme/theme';
import { useCaseBalance, useFinanceLines } from '../../data/queries/finance';
import { useActor } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { ReceiptLink } from '../Payments/ReceiptLink';

const PAGE = 10;

/** @param {{ balance: CaseBalance }} props */
function Balance({ balance }) {
  const t = useT();
  /** @param {keyof CaseBalance} name */
  const figure = (name) => ({ label: t(`finance.${name}`), amount: balance[name] });
  const parts = /** @type {const} */ (['amountDue', 'billed', 'costs', 'collected']);
  return (
    <>
      <Figures
        large
        perLine={1}
        figures={[figure(Number(balance.overpaid) > 0 ? 'overpaid' : 'balance')]}
      />
      <Divider />
      <Figures perLine={2} figures={parts.map(figure)} />
    </>
  );
}

/**
 * A case's balance, and the lines that make it.
 * @param {{ caseId: string, onReverse: ((line: FinanceLine) => void) | false }} props
 */
export function CaseLedger({ caseId, onReverse }) {
  const t = useT();
  const format = useFormat();
  const actor = useActor();
  const balance = useCaseBalance(caseId);
  const lines = useFinanceLines({ caseId, limit: PAGE });
  const isEmpty = !lines.isPending && !lines.error && lines.items.length === 0;

  /** @param {FinanceLine} line */
  function reverseButton(line) {
    if (!onReverse) return false;
    const label = t('finance.reversal.of', {
      kind: t(`finance.kind.${line.kind}`),
      amount: format.amount(line.amount),
    });
    return (
      <View style={styles.reverse}>
        {!reversalRefusal(line) && mayVoidPayment(actor, line) && (
          <IconAction icon={mdiUndoVariant} label={label} onPress={() => onReverse(line)} />
        )}
      </View>
    );
  }

  return (
    <QueryState query={balance}>
      {(figures) => (
        <>
          <Balance balance={figures} />
          <Divider />
          {isEmpty && <Row description={t('finance.line.none')} />}
          {lines.items.map((line, index) => (
            <Fragment key={line.id}>
              {index > 0 && <Divider />}
              <Row testID="finance-line" trailing={reverseButton(line)}>
                <LineSummary line={line} />
                {line.payment && <ReceiptLink payment={line.payment} />}
              </Row>
            </Fragment>
          ))}
          {lines.error && <ErrorState error={lines.error} onRetry={lines.refetch} />}
          {lines.hasMore && !lines.error && (
            <ActionButton
              label={t('finance.line.earlier')}
              loading={lines.isLoadingMore}
              onPress={lines.loadMore}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  reverse: { width: touchTarget, marginHorizontal: -space.sm },
});
