/** @import { StaticScreenProps } from '@react-navigation/native' */
/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { DraftStore } from '../../data/case-drafts' */
import { mdiArchiveOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { archivedRefusal } from '../../../domain/cases/case-rules.js';
import { Callout } from '../../components/layout/Callout';
import { DiscardDialog } from '../../components/dialogs/ConfirmDialog';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { showMessage } from '../../components/layout/messages';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/layout/States';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { useCaseDraft } from '../../data/case-drafts';
import { useCase } from '../../data/queries/cases';
import { useKeptData } from '../../data/queries/kept-data';
import { usePendingFiles } from '../../data/outbox/pending-files';
import { useErrorText, useT } from '../../i18n/translate';
import { CaseAttachments } from '../attachments/CaseAttachments';
import { PendingFiles } from '../attachments/PendingFiles';
import { CaseFields } from './CaseFields';
import { SaveProblems } from './SaveProblems';
import { useAddressInView } from './useAddressInView';
import { useCaseForm } from './useCaseForm';
import { useEarlierSave } from './useEarlierSave';

/** @param {StaticScreenProps<{ id?: string, at?: 'address' } | undefined>} props */
export function CaseFormScreen({ route }) {
  const t = useT();
  const errorText = useErrorText();
  const id = route.params?.id;
  const { data, error, refetch } = useCase(id);
  const theCase = useKeptData({ data, error });
  const title = t(id ? 'cases.edit' : 'cases.new');

  if (theCase && archivedRefusal(theCase.status)) {
    return (
      <Screen title={title} subtitle={theCase.reference}>
        <EmptyState icon={mdiArchiveOutline} title={errorText('case_archived')} />
      </Screen>
    );
  }
  if (id && !theCase) {
    return <LoadingScreen title={title} error={error} onRetry={refetch} />;
  }
  return (
    <WithDraft title={title} theCase={theCase} opensAtAddress={route.params?.at === 'address'} />
  );
}

/** @typedef {{ title: string, theCase?: Case, opensAtAddress: boolean }} EditorProps */

/** @param {EditorProps} props */
function WithDraft(props) {
  const drafts = useCaseDraft(props.theCase?.id);
  if (drafts.ready) return <Editor {...props} drafts={drafts} />;
  return <LoadingScreen title={props.title} />;
}

/** @param {EditorProps & { drafts: DraftStore }} props */
function Editor({ title, theCase, drafts, opensAtAddress }) {
  const t = useT();
  const navigation = useNavigation();
  const pending = usePendingFiles();
  const caseForm = useCaseForm({ theCase, drafts, onSaved });
  const { form, submit, keepDraft, startAgain, isSubmitting } = caseForm;
  // Leaving loses nothing while the draft can be stored, so only then is there no question.
  const guard = useLeaveGuard(drafts.failed || isSubmitting);
  const forgetEarlierSave = useEarlierSave(caseForm, !theCase && pending.ready, onSaved);
  const files = theCase ? [] : pending.files;
  const restoredFiles = files.filter(({ id }) => pending.restoredIds.includes(id));

  /** @param {Case} saved */
  async function onSaved({ id, reference, address }, hasDraft = false) {
    if (!theCase) await pending.uploadTo({ id, reference });
    guard.allowLeaving();
    if (hasDraft) {
      showMessage(t('cases.form.savedEarlier', { reference }));
      return navigation.dispatch(StackActions.replace('CaseForm', { id }));
    }
    showMessage(t(address.verified ? 'cases.form.saved' : 'cases.form.savedUnverified'));
    navigation.dispatch(StackActions.popTo('CaseDetail', { id }));
  }

  const { page, onAddressLayout } = useAddressInView(form, opensAtAddress);

  const onLeaving = useEffectEvent(() => {
    const leavesDraft = (caseForm.hasChanges || files.length > 0) && !caseForm.isSaved();
    if (leavesDraft && !drafts.failed && !isSubmitting) showMessage(t('cases.form.draftKept'));
  });
  useEffect(() => navigation.addListener('beforeRemove', () => onLeaving()), [navigation]);

  const [isDiscarding, setDiscarding] = useState(false);
  const discard = { label: t('cases.form.discardDraft'), onPress: () => setDiscarding(true) };

  function discardDraft() {
    setDiscarding(false);
    startAgain();
    return theCase || Promise.all([pending.discard(), forgetEarlierSave()]);
  }

  return (
    <Screen
      title={title}
      subtitle={theCase?.reference}
      scrollRef={page}
      footer={<SaveProblems caseForm={caseForm} draft={drafts.failed ? 'failed' : 'kept'} />}
      mainAction={{
        label: t('common.save'),
        loading: isSubmitting,
        disabled: Boolean(caseForm.clash),
        onPress: submit,
      }}
    >
      {(drafts.draft || restoredFiles.length > 0) && (
        <Callout title={t('cases.form.draftRestored')} action={discard}>
          {restoredFiles.length > 0 &&
            t('cases.form.draftFiles', {
              count: restoredFiles.length,
              names: restoredFiles.map(({ name }) => name).join(', '),
            })}
        </Callout>
      )}
      <SubmitOnEnter value={submit}>
        <CaseFields
          caseForm={caseForm}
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
