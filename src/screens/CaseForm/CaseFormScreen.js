/** @import { StaticScreenProps } from '@react-navigation/native' */
/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
/** @import { DraftStore } from './useCaseForm' */
import { mdiArchiveOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { archivedRefusal } from '../../../domain/cases/case-rules.js';
import { Callout } from '../../components/layout/Callout';
import { DiscardDialog } from '../../components/dialogs/ConfirmDialog';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { showMessage } from '../../components/layout/messages';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, ErrorState, Loading } from '../../components/layout/States';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { useCase } from '../../data/queries/cases';
import { usePendingFiles } from '../../data/outbox/pending-files';
import { useErrorText, useT } from '../../i18n/translate';
import { CaseAttachments } from '../attachments/CaseAttachments';
import { PendingFiles } from '../attachments/PendingFiles';
import { CaseFields } from './CaseFields';
import { SaveProblems } from './SaveProblems';
import { useAddressInView } from './useAddressInView';
import { useCaseDraft, useCaseForm } from './useCaseForm';

/** @param {StaticScreenProps<{ id?: string, at?: 'address' } | undefined>} props */
export function CaseFormScreen({ route }) {
  const t = useT();
  const errorText = useErrorText();
  const id = route.params?.id;
  const { data: theCase, error, refetch } = useCase(id);
  const drafts = useCaseDraft(id);
  const title = t(id ? 'cases.edit' : 'cases.new');

  if (theCase && archivedRefusal(theCase.status)) {
    return (
      <Screen title={title} subtitle={theCase.reference}>
        <EmptyState icon={mdiArchiveOutline} title={errorText('case_archived')} />
      </Screen>
    );
  }
  if (!drafts.ready || (id && !theCase)) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}
      </Screen>
    );
  }
  return (
    <Editor
      title={title}
      theCase={theCase}
      drafts={drafts}
      opensAtAddress={route.params?.at === 'address'}
    />
  );
}

/** @param {{ title: string, theCase?: CaseDetail, drafts: DraftStore, opensAtAddress: boolean }} props */
function Editor({ title, theCase, drafts, opensAtAddress }) {
  const t = useT();
  const navigation = useNavigation();
  const pending = usePendingFiles();
  // The draft keeps what was typed, so leaving asks first only when the draft cannot be stored.
  const guard = useLeaveGuard(drafts.failed);

  /** @param {CaseDetail} saved */
  async function onSaved({ id, reference, address }) {
    if (!theCase) await pending.uploadTo({ id, reference });
    guard.allowLeaving();
    showMessage(t(address.verified ? 'cases.form.saved' : 'cases.form.savedUnverified'));
    navigation.dispatch(StackActions.popTo('CaseDetail', { id }));
  }

  const caseForm = useCaseForm({ theCase, drafts, onSaved });
  const { form, submit, keepDraft, startAgain } = caseForm;
  const { page, onAddressLayout } = useAddressInView(form, opensAtAddress);

  const onLeaving = useEffectEvent(() => {
    if (caseForm.isUnsaved() && !drafts.failed) showMessage(t('cases.form.draftKept'));
  });
  useEffect(() => navigation.addListener('beforeRemove', () => onLeaving()), [navigation]);

  const [isDiscarding, setDiscarding] = useState(false);
  const discard = { label: t('cases.form.discardDraft'), onPress: () => setDiscarding(true) };

  function discardDraft() {
    setDiscarding(false);
    return Promise.all([startAgain(), !theCase && pending.discard()]);
  }

  return (
    <Screen
      title={title}
      subtitle={theCase?.reference}
      scrollRef={page}
      footer={<SaveProblems caseForm={caseForm} draftFailed={drafts.failed} />}
      mainAction={{
        label: t('common.save'),
        loading: form.formState.isSubmitting,
        onPress: submit,
      }}
    >
      {drafts.draft && <Callout action={discard}>{t('cases.form.draftRestored')}</Callout>}
      <SubmitOnEnter value={submit}>
        <CaseFields
          form={form}
          theCase={theCase}
          opensAtAddress={opensAtAddress}
          onAddressLayout={onAddressLayout}
        />
      </SubmitOnEnter>
      {theCase ? (
        <CaseAttachments
          caseId={theCase.id}
          reference={theCase.reference}
          canAdd
          beforeCamera={keepDraft}
        />
      ) : (
        <PendingFiles pending={pending} beforeCamera={keepDraft} />
      )}
      <DiscardDialog
        visible={isDiscarding}
        onDiscard={discardDraft}
        onKeep={() => setDiscarding(false)}
      />
      {guard.dialog}
    </Screen>
  );
}
