/** @import { Step } from '../../../domain/tasks/task-steps.js' */
/** @import { Action } from '../../components/controls/ActionButton' */
/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { NoteDraft, NotePurpose } from '../../data/draft-contents.js' */
import {
  mdiAccountArrowRightOutline,
  mdiCheck,
  mdiClose,
  mdiDoor,
  mdiMapMarkerCheckOutline,
  mdiPause,
  mdiPlayOutline,
  mdiPlus,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { useState } from 'react';
import { isCancelledByWithdrawing } from '../../../domain/tasks/plan.js';
import { managesTask, offeredStatuses, recordRefusal } from '../../../domain/tasks/task-change.js';
import { awaitsCheckIn, stepsOf } from '../../../domain/tasks/task-steps.js';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { isRefusal } from '../../data/http/failure';
import { useActor } from '../../data/session/actor';
import { useChangeStatus } from '../../data/outbox/task-changes';
import { useNow } from '../../i18n/clock';
import { useT } from '../../i18n/translate';
import { OnBehalfDialog } from '../Plan/OnBehalfDialog';
import { usePlanActions } from '../Plan/usePlanActions';
import { ReassignConflict, ReassignDialog } from '../Tasks/ReassignDialog';
import { InstructionsDialog } from './InstructionsDialog';
import { NoteDialog } from './NoteDialog';
import { PositionDialog } from './PositionDialog';
import { LiftDialog } from './Remedies';
import { useDoorActions } from './useDoorActions';

/** @typedef {{ step: NotePurpose | 'in_progress' | 'done' | 'reassign' | 'correct' | 'lift' | 'instructions', task: TaskView, draftedAs?: NotePurpose }} Question */

/** @type {Record<Step, string>} */
const ICONS = {
  in_progress: mdiPlayOutline,
  check_in: mdiMapMarkerCheckOutline,
  visit: mdiDoor,
  done: mdiCheck,
  blocked: mdiPause,
  cancelled: mdiClose,
  reassign: mdiAccountArrowRightOutline,
};

/** @type {Step[]} */
const AT_THE_DOOR = ['check_in', 'visit'];

/** @param {Question & { onDismiss: () => void, onConflict: () => void }} props */
function QuestionDialog({ step, task, draftedAs, onDismiss, onConflict }) {
  switch (step) {
    case 'reassign':
      return <ReassignDialog tasks={[task]} onDismiss={onDismiss} onConflict={onConflict} />;
    case 'in_progress':
    case 'done':
      return <OnBehalfDialog task={task} status={step} onDismiss={onDismiss} />;
    case 'correct':
      return <PositionDialog task={task} onDismiss={onDismiss} />;
    case 'lift':
      return <LiftDialog taskId={task.id} onDismiss={onDismiss} />;
    case 'instructions':
      return <InstructionsDialog task={task} onDismiss={onDismiss} />;
    default:
      return <NoteDialog purpose={step} draftedAs={draftedAs} task={task} onDismiss={onDismiss} />;
  }
}

/**
 * The task's buttons, the dialog that one of them opened, and why the last one failed. A dialog
 * keeps the task as it was on opening: what changes behind it has not been seen, and what was
 * typed outlives the task's going out of sight.
 * @param {TaskView | undefined} task
 */
export function useTaskActions(task) {
  const t = useT();
  const navigation = useNavigation();
  const actor = useActor();
  const now = useNow();
  const changeStatus = useChangeStatus();
  const door = useDoorActions(task, changeStatus);
  const plan = usePlanActions(task && managesTask(task, actor) ? [task] : []);
  const [question, setQuestion] = useState(/** @type {Question | null} */ (null));
  const [hadConflict, setHadConflict] = useState(false);

  /** @type {(step: Step | Question['step'], seen: TaskView) => void} */
  function take(step, seen) {
    changeStatus.reset();
    setHadConflict(false);
    if (step === 'check_in') navigation.navigate('CheckIn', { id: seen.id });
    else if (step === 'visit') navigation.navigate('RecordVisit', { id: seen.id });
    else if ((step === 'in_progress' || step === 'done') && seen.assigneeId === actor.id)
      changeStatus.mutate({ task: seen, status: step });
    else setQuestion({ step, task: seen });
  }

  /** @param {NoteDraft} draft A reason whose status can no longer be set is kept as a plain note. */
  function continueNote({ purpose, task: outline }) {
    const isOffered = task && offeredStatuses(task, actor).some((status) => status === purpose);
    setQuestion({ step: isOffered ? purpose : 'note', task: task ?? outline, draftedAs: purpose });
  }

  /** @type {(steps: Step[], seen: TaskView) => Action[]} */
  const actionsFor = (steps, seen) =>
    steps.map((step) => ({
      label: t(
        `tasks.step.${step === 'in_progress' && seen.status === 'blocked' ? 'resume' : step}`,
      ),
      icon: ICONS[step],
      destructive: step === 'cancelled',
      loading: changeStatus.isPending && changeStatus.variables.status === step,
      onPress: () => take(step, seen),
    }));

  const dialog = question ? (
    <QuestionDialog
      {...question}
      onDismiss={() => setQuestion(null)}
      onConflict={() => setHadConflict(true)}
    />
  ) : (
    plan.dialog
  );
  if (!task) return { next: [], others: [], take, continueNote, dialog };

  const { next, others } = stepsOf(task, actor, now);
  // Done comes first after a handover. "I'm here" stands for the check-in and the visit.
  const [finish, rest] = partition(next, (step) => step === 'done' && step === next[0]);
  const [covered, left] = partition(rest, (step) => door.isArriving && AT_THE_DOOR.includes(step));
  const undo = plan.reinstate.disabled ? [] : [plan.reinstate];
  // An unstarted task has its own Cancel, which also works offline.
  const replan = [plan.reschedule, ...(isCancelledByWithdrawing(task) ? [] : [plan.withdraw])];
  const ranked = [...undo, ...actionsFor(finish, task), ...door.actions, ...actionsFor(left, task)];
  const { error } = changeStatus;
  const needsCheckIn = awaitsCheckIn(task, actor, now);
  // The check-in may have been made or lifted since it was asked for.
  const isSettled = isRefusal(error) && error.code === 'check_in_required' && !needsCheckIn;
  const failure = error && !isSettled ? <ErrorCallout error={error} /> : null;
  return {
    next: ranked.slice(0, 2),
    others: [
      ...ranked.slice(2),
      ...actionsFor([...covered, ...others], task),
      ...replan.filter(({ disabled }) => !disabled),
    ],
    addNote: !recordRefusal(task, 'note', actor) && {
      label: t('tasks.detail.addNote'),
      icon: mdiPlus,
      onPress: () => take('note', task),
    },
    problem: hadConflict ? <ReassignConflict /> : failure,
    needsCheckIn,
    take,
    continueNote,
    dialog,
  };
}
