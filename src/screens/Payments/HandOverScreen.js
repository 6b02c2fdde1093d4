import { mdiCashCheck, mdiCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { toDecimal } from '../../../domain/finance/money.js';
import {
  addToHolding,
  keepsTheBooks,
  mayConfirmHandOver,
  NO_HOLDING,
  totalCents,
} from '../../../domain/finance/payment-rules.js';
import { PaymentSummary } from '../../components/finance/PaymentSummary';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { showMessage } from '../../components/layout/messages';
import { CheckboxRow, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState, QueryState } from '../../components/layout/States';
import { Muted } from '../../components/text/Muted';
import { isFailure } from '../../data/http/failure';
import { useConfirmHandOver, usePaymentsWithAgent } from '../../data/queries/payments';
import { useActor } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { HoldingFigures } from './HoldingFigures';

/** @param {{ route: { params: { id: string } } }} props `id` is the agent's. */
export function HandOverScreen({ route: { params } }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const actor = useActor();
  const query = usePaymentsWithAgent(params.id);
  const handOver = useConfirmHandOver();
  const payments = query.data?.items ?? [];
  // A payment that arrives while she is counting stays unticked, until she has counted it too.
  const [tickedIds, setTickedIds] = useState(/** @type {string[] | null} */ (null));
  if (!tickedIds && query.data && !query.isFetching) setTickedIds(payments.map(({ id }) => id));

  const mayConfirm = mayConfirmHandOver(actor, params.id);
  const ticked = payments.filter(({ id }) => !tickedIds || tickedIds.includes(id));
  const amount = format.amount(toDecimal(totalCents(ticked)));

  function confirm() {
    const isAll = ticked.length === query.data?.holding.count;
    handOver.mutate(
      ticked.map(({ id }) => id),
      {
        onSuccess() {
          showMessage(t('payments.handOver.confirmed', { amount }));
          if (isAll) navigation.goBack();
          else if (ticked.length === payments.length) setTickedIds(null);
        },
      },
    );
  }

  return (
    <Screen
      title={t('payments.handOver.title')}
      subtitle={payments[0] && format.person(payments[0].agent)}
      onRefresh={query.refetch}
      mainAction={
        mayConfirm &&
        payments.length > 0 && {
          label: t('payments.handOver.confirm', { amount }),
          icon: mdiCheck,
          disabled: !tickedIds || ticked.length === 0,
          loading: handOver.isPending,
          onPress: confirm,
        }
      }
      footer={
        isFailure(handOver.error, 'conflict') ? (
          <Callout tone="warning">{t('payments.handOver.changed')}</Callout>
        ) : (
          handOver.error && <ErrorCallout error={handOver.error} />
        )
      }
    >
      <QueryState query={query}>
        {({ holding }) =>
          payments.length === 0 ? (
            <EmptyState
              icon={mdiCashCheck}
              title={t('payments.own.nothing')}
              body={t('payments.handOver.noneHint')}
            />
          ) : (
            <>
              <Section title={mayConfirm ? t('payments.handOver.ticked') : undefined}>
                <HoldingFigures holding={addToHolding(NO_HOLDING, ticked)} />
              </Section>
              {mayConfirm && <Muted>{t('payments.handOver.hint')}</Muted>}
              {!mayConfirm && keepsTheBooks(actor) && (
                <Callout>{t('payments.handOver.own')}</Callout>
              )}
              {holding.count > payments.length && (
                <Callout>
                  {t('payments.handOver.more', { shown: payments.length, total: holding.count })}
                </Callout>
              )}
              <Section>
                {payments.map((payment) => {
                  const summary = <PaymentSummary payment={payment} showsCustody={false} />;
                  if (!mayConfirm) return <Row key={payment.id}>{summary}</Row>;
                  return (
                    <CheckboxRow
                      key={payment.id}
                      checked={ticked.includes(payment)}
                      onChange={() => setTickedIds(xor(tickedIds, [payment.id]))}
                    >
                      {summary}
                    </CheckboxRow>
                  );
                })}
              </Section>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
