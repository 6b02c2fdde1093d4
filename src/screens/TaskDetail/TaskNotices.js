/** @import { Entry } from '../../data/outbox/outbox-entry.js' */
/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { NoteDraft } from '../../data/draft-contents.js' */
import { useNavigation } from '@react-navigation/native';
import { holdsPass, PASS_LIFETIME, positionOf } from '../../../domain/tasks/check-in.js';
import { isOpen } from '../../../domain/tasks/task-filter.js';
import { lastFailedCheck } from '../../../domain/tasks/task-steps.js';
import { Callout } from '../../components/layout/Callout';
import { useCheckWords } from '../../components/timeline/useCheckWords';
import { useDraftsOfTask } from '../../data/queries/unfinished-work';
import { useActor } from '../../data/session/actor';
import { useNow } from '../../i18n/clock';
import { useFormat } from '../../i18n/format';
import { useErrorText, useT } from '../../i18n/translate';

/**
 * A change that the server did not take. A status change lives on in the timeline, so its notice
 * can be dismissed; anything else exists only on this device.
 * @param {{ entry: Entry, needsCheckIn?: boolean, onDismiss: () => unknown }} props
 */
export function RefusedNotice({ entry, needsCheckIn, onDismiss }) {
  const t = useT();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const isSettled = entry.refusal?.code === 'check_in_required' && !needsCheckIn;
  const title = isSettled ? t('tasks.detail.checkInWasMissing') : errorText(entry.refusal);
  if (entry.kind !== 'status') {
    const action = { label: t('offline.title'), onPress: () => navigation.navigate('Unsent') };
    return (
      <Callout tone="danger" title={title} action={action}>
        {t('tasks.detail.notKept')}
      </Callout>
    );
  }
  const status = t(`common.taskStatus.${entry.body.status}`);
  return (
    <Callout
      tone="danger"
      title={title}
      action={{ label: t('offline.dismiss'), onPress: onDismiss }}
    >
      {t('tasks.detail.notApplied', { status })}
    </Callout>
  );
}

/**
 * Where the check-in stands: held, failed or impossible.
 * @param {{ task: TaskView }} props
 */
export function CheckInNotice({ task }) {
  const t = useT();
  const errorText = useErrorText();
  const format = useFormat();
  const actor = useActor();
  const now = useNow();
  const { distance, figures } = useCheckWords();
  if (!task.requiresLocation || !isOpen(task)) return null;
  if (!positionOf(task.address)) {
    return (
      <Callout tone="warning" title={errorText('address_not_verified')}>
        {t('tasks.check.noPosition')}
      </Callout>
    );
  }

  const pass = task.events.filter((event) => holdsPass([event], actor.id, now)).pop();
  if (pass) {
    const until = Date.parse(pass.at) + PASS_LIFETIME;
    const title = t('tasks.check.held', { distance: distance(pass.check?.distanceM ?? 0) });
    return (
      <Callout tone="success" title={title}>
        {t('tasks.check.heldUntil', { time: format.dateTime(until) })}
      </Callout>
    );
  }
  const failed = lastFailedCheck(task);
  if (!failed) return null;
  return (
    <Callout tone="warning" title={t('tasks.check.lastFailed')}>
      {figures(failed)}
    </Callout>
  );
}

/**
 * The task's unfinished visit and notes. They can be finished even once it is out of sight.
 * @param {{ taskId: string, onContinueNote: (draft: NoteDraft) => void }} props
 */
export function DraftNotices({ taskId, onContinueNote }) {
  const t = useT();
  const navigation = useNavigation();
  return useDraftsOfTask(taskId).map((draft) => (
    <Callout
      key={draft.id}
      title={t(draft.kind === 'note' ? 'offline.drafts.unfinishedNote' : 'tasks.visit.draft')}
      action={{
        label: t('tasks.visit.continueDraft'),
        onPress: () =>
          draft.kind === 'note'
            ? onContinueNote(draft)
            : navigation.navigate('RecordVisit', { id: taskId }),
      }}
    />
  ));
}
