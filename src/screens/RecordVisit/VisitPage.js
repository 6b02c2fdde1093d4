/** @import { Tender } from '../../../domain/finance/payment-schemas.js' */
/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { useStoredVisit } from './useVisitDraft' */
import { mdiCheck } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import without from 'lodash/without.js';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { excessOver } from '../../../domain/finance/payment-rules.js';
import { mayArrive, needsOwnVisit } from '../../../domain/tasks/arrival.js';
import { positionOf } from '../../../domain/tasks/check-in.js';
import { isOpen } from '../../../domain/tasks/task-filter.js';
import {
  awaitsCheckIn,
  statusesAfterVisit,
  usualStatusAfter,
} from '../../../domain/tasks/task-steps.js';
import { AddFileButtons } from '../../components/attachments/AddFileButtons';
import { FileGrid } from '../../components/attachments/FileGrid';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { DiscardDialog } from '../../components/dialogs/ConfirmDialog';
import { FieldFrame } from '../../components/form/FieldFrame';
import { showRefusal } from '../../components/form/showRefusal';
import { TextField } from '../../components/form/TextField';
import { showMessage } from '../../components/layout/messages';
import { Screen } from '../../components/layout/Screen';
import { Segments } from '../../components/controls/Segments';
import { space } from '../../components/theme/theme';
import { useActor } from '../../data/session/actor';
import { isFailure } from '../../data/http/failure';
import { useRecordVisit } from '../../data/outbox/task-changes';
import { useTasksAtDoor } from '../../data/queries/door';
import { useNow } from '../../i18n/clock';
import { useT } from '../../i18n/translate';
import { CheckInNotice } from '../TaskDetail/TaskNotices';
import { useBackToTask } from '../TaskDetail/useBackToTask';
import { OtherTasks } from './OtherTasks';
import { OutcomeFields } from './OutcomeFields';
import { ExcessDialog, PaymentFields } from './PaymentFields';
import { ReturnDay } from './ReturnDay';
import { useVisitDraft } from './useVisitDraft';
import { useVisitPhotos } from './useVisitPhotos';

/** @param {{ task: TaskView }} props */
function CheckInReminder({ task }) {
  const t = useT();
  const navigation = useNavigation();
  const awaited = awaitsCheckIn(task, useActor(), useNow());
  if (!awaited || !isOpen(task) || !positionOf(task.address)) return <CheckInNotice task={task} />;
  const onPress = () => navigation.navigate('CheckIn', { id: task.id });
  return (
    <Callout action={{ label: t('tasks.step.check_in'), onPress }}>
      {t('tasks.visit.checkInFirst')}
    </Callout>
  );
}

/** @param {{ task: TaskView, isOutOfSight: boolean, stored: ReturnType<typeof useStoredVisit> }} props */
export function VisitPage({ task, isOutOfSight, stored }) {
  const t = useT();
  const navigation = useNavigation();
  const backToTask = useBackToTask(task.id);
  const actor = useActor();
  const now = useNow();
  const record = useRecordVisit();
  const { form, saveNow, withholdPayment, startOver } = useVisitDraft(stored, task);
  const { tiles, picker } = useVisitPhotos(form, task.id, saveNow);
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const [outcome, chosen, otherIds] = useWatch({ control, name: ['outcome', 'next', 'otherIds'] });
  const atDoor = useTasksAtDoor(task);
  const offered = !isOutOfSight && mayArrive(task, actor) ? atDoor : [];
  const others = offered.filter(({ id }) => otherIds.includes(id));
  const [isDiscarding, setDiscarding] = useState(false);
  const [excessive, setExcessive] = useState(/** @type {Tender | null} */ (null));

  const statuses = isOutOfSight ? [] : statusesAfterVisit(task, actor, now);
  const wanted = chosen ?? usualStatusAfter(task.status, outcome);
  const nextStatus = statuses.find((status) => status === wanted);
  const next = nextStatus ?? 'keep';
  // The outcomes may have scrolled out of sight, so their error stands by the button.
  const problem = errors.outcome ? 'outcome_required' : errors.root;
  const apart = needsOwnVisit(task, others, outcome);

  const untick = () => form.setValue('otherIds', without(otherIds, apart?.id ?? ''));

  /** @param {{ allowsExcess?: boolean }} [answers] */
  const save = ({ allowsExcess } = {}) =>
    form.handleSubmit(async (values) => {
      const { photos, tender, next: _chosen, otherIds: _ticked, ...visit } = values;
      if (tender && !allowsExcess && excessOver(tender.amount, task.balance))
        return setExcessive(tender);
      if (tender) await withholdPayment();
      let saved;
      try {
        saved = await record.mutateAsync({ task, visit, tender, photos, nextStatus, others });
      } catch (failure) {
        if (tender) saveNow();
        const lacksNote = isFailure(failure, 'refused') && failure.code === 'note_required';
        return showRefusal(form, lacksNote ? { message: failure.code, field: 'note' } : failure);
      }
      await stored.discard();
      if (tender) return navigation.dispatch(StackActions.replace('Receipt', { id: saved.key }));
      const count = others.length + 1;
      showMessage(count > 1 ? t('door.savedSeveral', { count }) : t('tasks.visit.saved'));
      backToTask();
    })();

  return (
    <Screen
      title={t('tasks.step.visit')}
      subtitle={[task.caseReference, task.debtorName].filter(Boolean).join(' · ')}
      mainAction={{
        label: t(`tasks.visit.save.${next}`),
        icon: mdiCheck,
        loading: isSubmitting || record.isSuccess,
        // Photos that are still being copied would be left behind.
        disabled: picker.busy !== null || Boolean(apart),
        onPress: () => save(),
      }}
      footer={
        apart ? (
          <Callout tone="warning" action={{ label: t('door.untick'), onPress: untick }}>
            {t('door.ownVisit', { reference: apart.caseReference })}
          </Callout>
        ) : (
          problem && <ErrorCallout error={problem} />
        )
      }
    >
      {stored.failed && <Callout tone="danger">{t('tasks.visit.draftNotKept')}</Callout>}
      {stored.draft && (
        <Callout
          title={t('tasks.visit.restored')}
          action={{ label: t('tasks.visit.discard'), onPress: () => setDiscarding(true) }}
        >
          {t('tasks.visit.datedWhenSaved')}
        </Callout>
      )}
      {isOutOfSight ? (
        <Callout tone="warning">{t('tasks.visit.outOfSight')}</Callout>
      ) : (
        <CheckInReminder task={task} />
      )}
      {offered.length > 0 && <OtherTasks form={form} task={task} offered={offered} />}
      <OutcomeFields form={form} />
      {outcome === 'nobody_there' && <ReturnDay form={form} tasks={[task, ...others]} />}
      <PaymentFields form={form} task={task} hasOthers={others.length > 0} />
      {statuses.length > 0 && (
        <FieldFrame label={t('tasks.visit.next')}>
          <Segments
            label={t('tasks.visit.next')}
            options={[
              { value: 'keep', label: t('tasks.visit.keep') },
              ...statuses.map((value) => ({ value, label: t(`common.taskStatus.${value}`) })),
            ]}
            value={next}
            onChange={(value) => form.setValue('next', value)}
          />
        </FieldFrame>
      )}
      <TextField
        control={control}
        name="note"
        label={t('tasks.detail.note')}
        hint={next === 'blocked' ? t('tasks.detail.blockWhy') : undefined}
        multiline
      />
      <FieldFrame label={t('tasks.visit.photos')}>
        <View style={styles.photos}>
          <FileGrid tiles={tiles} />
          <AddFileButtons {...picker} />
        </View>
      </FieldFrame>
      {excessive && (
        <ExcessDialog
          tender={excessive}
          task={task}
          onDismiss={() => setExcessive(null)}
          onConfirm={() => {
            setExcessive(null);
            save({ allowsExcess: true });
          }}
        />
      )}
      <DiscardDialog
        visible={isDiscarding}
        onKeep={() => setDiscarding(false)}
        onDiscard={() => {
          setDiscarding(false);
          startOver();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ photos: { gap: space.md } });
