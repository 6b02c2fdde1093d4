/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { DraftStore } from './useCaseForm' */
import { mdiCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { Restricted } from '../../components/text/Restricted';
import { DetailRow } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState, ErrorState, Loading } from '../../components/layout/States';
import { useCase, useCases } from '../../data/queries/cases';
import { useT } from '../../i18n/translate';
import { useCaseFilter } from '../Records/useCaseFilter';
import { AddressField } from './AddressField';
import { SaveProblems } from './SaveProblems';
import { useCaseDraft, useCaseForm } from './useCaseForm';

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
  const drafts = useCaseDraft(current?.id);

  if (theCase && drafts.ready) {
    /** @param {boolean} verified */
    const next = (verified) => {
      setPassed([...passed, { id: theCase.id, verified }]);
      setCurrent(null);
    };
    const count = Math.max(waiting.length, 1);
    const left = t(list.hasMore ? 'cases.verify.leftAtLeast' : 'cases.verify.left', { count });
    return <Step key={theCase.id} theCase={theCase} drafts={drafts} left={left} onNext={next} />;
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

/** @param {{ theCase: Case, drafts: DraftStore, left: string, onNext: (verified: boolean) => void }} props */
function Step({ theCase, drafts, left, onNext }) {
  const t = useT();
  const caseForm = useCaseForm({
    theCase,
    drafts,
    onSaved: (saved) => onNext(saved.address.verified),
  });
  const { form, submit } = caseForm;
  useWatch({ control: form.control, name: 'address' });

  return (
    <Screen
      title={t('cases.verify.title')}
      subtitle={left}
      footer={<SaveProblems caseForm={caseForm} draftFailed={drafts.failed} />}
      secondaryAction={{
        label: t('cases.verify.skip'),
        onPress: () => onNext(theCase.address.verified),
      }}
      mainAction={{
        label: t('cases.verify.saveAndNext'),
        disabled: !caseForm.hasChanges(),
        loading: form.formState.isSubmitting,
        onPress: submit,
      }}
    >
      <Section>
        <DetailRow label={theCase.reference}>{theCase.debtorName ?? <Restricted />}</DetailRow>
        <DetailRow label={t('cases.verify.onFile')}>{theCase.address.text}</DetailRow>
      </Section>
      <Section padded>
        <SubmitOnEnter value={caseForm.hasChanges() ? submit : null}>
          <AddressField form={form} suggestsAtOnce />
        </SubmitOnEnter>
      </Section>
    </Screen>
  );
}
