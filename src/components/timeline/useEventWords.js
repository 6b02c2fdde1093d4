/** @import { TaskEvent } from '../../../domain/tasks/task-schemas.js' */
/** @import { Tone } from '../theme/theme' */
import {
  mdiAccountArrowRightOutline,
  mdiAlertCircleOutline,
  mdiCalendarArrowRight,
  mdiCancel,
  mdiCheck,
  mdiClipboardTextOutline,
  mdiClose,
  mdiCrosshairsGps,
  mdiDoor,
  mdiInformationOutline,
  mdiMapMarkerCheckOutline,
  mdiMapMarkerOffOutline,
  mdiMapMarkerRemoveOutline,
  mdiNoteTextOutline,
  mdiPause,
  mdiPlayOutline,
  mdiUndo,
} from '@mdi/js';
import { useFormat } from '../../i18n/format';
import { useErrorText, useT } from '../../i18n/translate';
import { taskTones } from '../text/StatusChip';
import { useCheckWords } from './useCheckWords';

/** @typedef {{ icon: string, tone: Tone, title: string, lines?: (string | false | null)[] }} Words */

const STATUS_ICONS = {
  assigned: mdiAccountArrowRightOutline,
  in_progress: mdiPlayOutline,
  blocked: mdiPause,
  done: mdiCheck,
  cancelled: mdiClose,
};

const PLAIN_ICONS = {
  note: mdiNoteTextOutline,
  position_corrected: mdiCrosshairsGps,
  location_lifted: mdiMapMarkerOffOutline,
  instructions_changed: mdiClipboardTextOutline,
};

/** @type {(kind: string) => kind is keyof typeof PLAIN_ICONS} */
const isPlain = (kind) => kind in PLAIN_ICONS;

/**
 * What an event is called and what it says, apart from its author, time and note.
 * @param {TaskEvent} event
 * @returns {Words}
 */
export function useEventWords({ kind, toStatus, assignee, refusal, due, check, visit }) {
  const t = useT();
  const errorText = useErrorText();
  const format = useFormat();
  const { figures } = useCheckWords();

  if (check) {
    return {
      icon: check.passed ? mdiMapMarkerCheckOutline : mdiMapMarkerRemoveOutline,
      tone: check.voided ? 'neutral' : check.passed ? 'success' : 'danger',
      title: t(check.passed ? 'tasks.check.passed' : 'tasks.check.failed'),
      lines: [
        figures(check),
        check.failure && t(`tasks.check.failure.${check.failure}`),
        check.voided && t('tasks.check.voided'),
      ],
    };
  }
  if (visit) {
    return {
      icon: mdiDoor,
      tone: 'info',
      title: t('tasks.event.visit', { outcome: t(`tasks.outcome.${visit.outcome}`) }),
      lines: [
        visit.recipientName && `${visit.recipientName}, ${visit.recipientCapacity}`,
        visit.returnOn && t('door.returnOn', { day: format.date(visit.returnOn) }),
        visit.photosToCome > 0 && t('tasks.visit.photosToCome', { count: visit.photosToCome }),
      ],
    };
  }
  if (due) {
    const title = t('tasks.plan.event.rescheduled');
    const lines = [`${format.due(due.from)} → ${format.due(due.to)}`];
    return { icon: mdiCalendarArrowRight, tone: 'neutral', title, lines };
  }
  if (kind === 'withdrawn' || kind === 'reinstated') {
    const icon = kind === 'withdrawn' ? mdiCancel : mdiUndo;
    return { icon, tone: 'neutral', title: t(`tasks.plan.event.${kind}`) };
  }
  if (isPlain(kind)) {
    return { icon: PLAIN_ICONS[kind], tone: 'neutral', title: t(`tasks.event.${kind}`) };
  }
  if (kind === 'assigned') {
    const name = format.person(assignee);
    const title = t(toStatus ? 'tasks.event.assigned' : 'tasks.event.reassigned', { name });
    return { icon: STATUS_ICONS.assigned, tone: 'neutral', title };
  }
  // A newer server may record what this app has no words for.
  if (!toStatus || (kind !== 'status' && kind !== 'not_applied')) {
    return { icon: mdiInformationOutline, tone: 'neutral', title: t('phones.unknownEntry') };
  }
  const status = t(`common.taskStatus.${toStatus}`);
  if (kind === 'not_applied') {
    const title = t('tasks.event.notApplied', { status });
    // That refusal's usual text says to check in, which may no longer be needed when this is read.
    const why = refusal === 'check_in_required' ? t('tasks.event.noCheckIn') : errorText(refusal);
    const reason = t('tasks.event.because', { reason: why });
    return { icon: mdiAlertCircleOutline, tone: 'danger', title, lines: [reason] };
  }
  const title = t('tasks.event.status', { status });
  return { icon: STATUS_ICONS[toStatus], tone: taskTones[toStatus], title };
}
