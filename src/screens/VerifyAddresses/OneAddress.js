/** @import { ReactNode } from 'react' */
/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { useEffect, useEffectEvent } from 'react';
import { restrict } from '../../../domain/cases/case-fields.js';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { DetailRow } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { Muted } from '../../components/text/Muted';
import { Restricted } from '../../components/text/Restricted';
import { useCase } from '../../data/queries/cases';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { AddressField } from '../CaseForm/AddressField';
import { SaveProblems } from '../CaseForm/SaveProblems';
import { useCaseForm } from '../CaseForm/useCaseForm';

/**
 * @param {object} props
 * @param {Case} props.listed The case as it was when the list was read.
 * @param {string} props.subtitle
 * @param {() => void} props.onSaved
 * @param {(verified: boolean) => void} props.onNext
 * @param {ReactNode} props.children
 */
export function OneAddress({ listed, subtitle, onSaved, onNext, children }) {
  const t = useT();
  const latest = useCase(listed.id).data;
  const theCase = latest && latest.version >= listed.version ? latest : listed;
  const { debtorName } = restrict(useActor(), theCase);
  const caseForm = useCaseForm({
    theCase,
    onSaved(saved) {
      onSaved();
      onNext(saved.address.verified);
    },
  });
  const { submit, hasChanges, isSubmitting, clash } = caseForm;
  const guard = useLeaveGuard(hasChanges);

  const skip = () => onNext(theCase.address.verified);
  const passOver = useEffectEvent(skip);
  const isDoneByColleague = !hasAddressToVerify(theCase) && !hasChanges && !isSubmitting;
  useEffect(() => {
    if (isDoneByColleague) passOver();
  }, [isDoneByColleague]);

  return (
    <Screen
      title={t('cases.verify.title')}
      subtitle={subtitle}
      footer={<SaveProblems caseForm={caseForm} />}
      secondaryAction={{ label: t('cases.verify.skip'), disabled: isSubmitting, onPress: skip }}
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
        <Muted variant="bodySmall">{t('cases.verify.pickSaves')}</Muted>
        <SubmitOnEnter value={hasChanges ? submit : null}>
          <AddressField
            caseForm={caseForm}
            suggestsAtOnce
            onFile={theCase.address.text}
            onPicked={submit}
          />
        </SubmitOnEnter>
      </Section>
      {children}
      {guard.dialog}
    </Screen>
  );
}
