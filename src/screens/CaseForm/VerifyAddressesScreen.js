/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { mdiCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { restrict } from '../../../domain/cases/case-fields.js';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { Restricted } from '../../components/text/Restricted';
import { DetailRow } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState, ErrorState, Loading } from '../../components/layout/States';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { useActor } from '../../data/session/actor';
import { useCase, useCases } from '../../data/queries/cases';
import { useT } from '../../i18n/translate';
import { useCaseFilter } from '../Records/useCaseFilter';
import { AddressField } from './AddressField';
import { SaveProblems } from './SaveProblems';
import { useCaseForm } from './useCaseForm';

/** Steps through the cases whose address is not verified, one after another. */
export function VerifyAddressesScreen() {
  const t = useT();
  const navigation = useNavigation();
  const { filter } = useCaseFilter();
  const list = useCases(useMemo(() => ({ ...filter, addressToVerify: true }), [filter]));
  const [passed, setPassed] = useState(/** @type {{ id: string, verified: boolean }[]} */ ([]));
  const waiting = list.items.filter(({ id }) => !passed.some((step) => step.id === id));

  // Kept in state, so that a colleague's new case cannot take the place of the one being typed.
  const [current, setCurrent] = useState(/** @type {Case | null} */ (null));
  if (!current && waiting.length > 0) setCurrent(waiting[0]);

  const needsMore = waiting.length < 2 && list.hasMore && !list.error;
  useEffect(() => {
    if (needsMore) list.loadMore();
  });

  const theCase = useCase(current?.id).data ?? current;

  if (theCase) {
    /** @param {boolean} verified */
    const next = (verified) => {
      setPassed([...passed, { id: theCase.id, verified }]);
      setCurrent(null);
    };
    const count = Math.max(waiting.length, 1);
    const left = t(list.hasMore ? 'cases.verify.leftAtLeast' : 'cases.verify.left', { count });
    return <Step key={theCase.id} theCase={theCase} left={left} onNext={next} />;
  }

  const verified = passed.filter((step) => step.verified).length;
  const finished = (
    <EmptyState
      icon={mdiCheck}
      title={t('cases.verify.finished')}
      body={t('cases.verify.tally', { verified, skipped: passed.length - verified })}
      action={{ label: t('cases.verify.back'), onPress: () => navigation.goBack() }}
    />
  );
  const pending = list.error ? (
    <ErrorState error={list.error} onRetry={list.refetch} />
  ) : (
    <Loading />
  );
  const isFinished = !theCase && !list.isPending && !list.hasMore && !list.error;
  return <Screen title={t('cases.verify.title')}>{isFinished ? finished : pending}</Screen>;
}

/** @param {{ theCase: Case, left: string, onNext: (verified: boolean) => void }} props */
function Step({ theCase, left, onNext }) {
  const t = useT();
  const { debtorName } = restrict(useActor(), theCase);
  const caseForm = useCaseForm({
    theCase,
    onSaved: (saved) => onNext(saved.address.verified),
  });
  const { form, submit, hasChanges, isSubmitting, clash } = caseForm;
  const guard = useLeaveGuard(hasChanges);

  return (
    <Screen
      title={t('cases.verify.title')}
      subtitle={left}
      footer={<SaveProblems caseForm={caseForm} />}
      secondaryAction={{
        label: t('cases.verify.skip'),
        disabled: isSubmitting,
        onPress: () => onNext(theCase.address.verified),
      }}
      mainAction={{
        label: t('cases.verify.saveAndNext'),
        disabled: !hasChanges || Boolean(clash),
        loading: isSubmitting,
        onPress: submit,
      }}
    >
      <Section>
        <DetailRow label={theCase.reference}>{debtorName ?? <Restricted />}</DetailRow>
        <DetailRow label={t('cases.verify.onFile')}>{theCase.address.text}</DetailRow>
      </Section>
      <Section padded>
        <SubmitOnEnter value={hasChanges ? submit : null}>
          <AddressField form={form} suggestsAtOnce />
        </SubmitOnEnter>
      </Section>
      {guard.dialog}
    </Screen>
  );
}
