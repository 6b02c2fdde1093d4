// Notifications name a case by its reference alone: never a party, an address or a note.
/** @import { Language } from '../../domain/fields.js' */
/** @import { EventType, TargetType } from '../../domain/notification-schemas.js' */
/** @import { Progress } from '../../domain/tasks/progress.js' */
/** @import { Thread } from './concerns.js' */
import { FORMER_MEMBER } from '../../domain/labels.js';
import { OUTCOME_LABELS, TASK_TYPE_LABELS } from '../../domain/tasks/task-labels.js';

const en = {
  one: {
    task_assigned: 'Task assigned to you',
    taken: 'Your task was reassigned',
    status_changed: 'Status changed',
    case_closed: 'Your task’s case was closed',
    case_reopened: 'Your task’s case was reopened',
    started: 'Task started',
    resumed: 'Task resumed',
    done: 'Task done',
    cancelled: 'Task cancelled',
    task_blocked: 'Task blocked',
    note_added: 'Note added',
    position_corrected: 'Position corrected',
    location_lifted: 'Check-in no longer required',
    instructions_changed: 'Instructions changed',
    plan_changed: 'Plan changed',
    rescheduled: 'Due date moved',
    withdrawn: 'Your task was withdrawn',
    reinstated: 'Your task is open again',
    visit_recorded: 'Visit recorded',
    late_check_in: 'Check-in received late',
    check_in_failed: 'Check-in failed',
    change_not_applied: 'Change not applied',
    payment_taken: 'Payment taken at the door',
    record_held: 'Field work to file',
    due_soon: 'Task due soon',
    overdue: 'Task overdue',
    case_created: 'New case',
  },
  several: {
    task_assigned: '# tasks assigned to you',
    taken: '# of your tasks were reassigned',
    position_corrected: 'Position corrected on # tasks',
    cancelled: '# tasks cancelled',
    rescheduled: '# due dates moved',
    withdrawn: '# of your tasks were withdrawn',
    reinstated: '# of your tasks are open again',
    due_soon: '# tasks due soon',
    overdue: '# tasks overdue',
    case_created: '# new cases',
  },
  taskType: TASK_TYPE_LABELS.en,
  openList: {
    task: 'See them in Tasks',
    case: 'See them in Records',
    held_record: 'See them in Held records',
  },
  hidden: {
    task: 'You no longer have access to this task.',
    case: 'You no longer have access to this case.',
    held_record: 'You no longer have access to held records.',
  },
  formerMember: FORMER_MEMBER.en,
  workKept: 'What you recorded is kept.',
  notes: { one: '1 note', several: '# notes' },
};

/** @type {typeof en} */
const fr = {
  one: {
    task_assigned: 'Une tâche vous est attribuée',
    taken: 'Votre tâche a été réattribuée',
    status_changed: 'Statut modifié',
    case_closed: 'Le dossier de votre tâche a été clos',
    case_reopened: 'Le dossier de votre tâche a été rouvert',
    started: 'Tâche commencée',
    resumed: 'Tâche reprise',
    done: 'Tâche terminée',
    cancelled: 'Tâche annulée',
    task_blocked: 'Tâche bloquée',
    note_added: 'Note ajoutée',
    position_corrected: 'Position corrigée',
    location_lifted: 'Le pointage n’est plus exigé',
    instructions_changed: 'Consignes modifiées',
    plan_changed: 'Planning modifié',
    rescheduled: 'Échéance changée',
    withdrawn: 'Votre tâche a été retirée',
    reinstated: 'Votre tâche a été rétablie',
    visit_recorded: 'Visite enregistrée',
    late_check_in: 'Pointage reçu tardivement',
    check_in_failed: 'Pointage échoué',
    change_not_applied: 'Modification non appliquée',
    payment_taken: 'Paiement encaissé sur place',
    record_held: 'Travail de terrain à classer',
    due_soon: 'Échéance proche',
    overdue: 'Tâche en retard',
    case_created: 'Nouveau dossier',
  },
  several: {
    task_assigned: '# tâches vous sont attribuées',
    taken: '# de vos tâches ont été réattribuées',
    position_corrected: 'Position corrigée sur # tâches',
    cancelled: '# tâches annulées',
    rescheduled: '# échéances changées',
    withdrawn: '# de vos tâches ont été retirées',
    reinstated: '# de vos tâches ont été rétablies',
    due_soon: '# tâches arrivent à échéance',
    overdue: '# tâches en retard',
    case_created: '# nouveaux dossiers',
  },
  taskType: TASK_TYPE_LABELS.fr,
  openList: {
    task: 'À voir dans Tâches',
    case: 'À voir dans Dossiers',
    held_record: 'À voir dans Éléments en suspens',
  },
  hidden: {
    task: 'Vous n’avez plus accès à cette tâche.',
    case: 'Vous n’avez plus accès à ce dossier.',
    held_record: 'Vous n’avez plus accès aux éléments en suspens.',
  },
  formerMember: FORMER_MEMBER.fr,
  workKept: 'Ce que vous avez saisi est conservé.',
  notes: { one: '1 note', several: '# notes' },
};

/** @typedef {Exclude<keyof typeof en.one, EventType>} Detail Narrows an event type's title. */

const TAKES_WORK_AWAY = ['taken', 'case_closed', 'withdrawn'];

/** @typedef {{ reference: string, type?: keyof typeof en.taskType, progress?: Progress }} Target */

/** Keeps a push well within Firebase's 4 KB. */
const MAX_REFERENCES = 20;

/** @param {string[]} references */
export function listReferences(references) {
  const distinct = [...new Set(references)];
  const listed = distinct.slice(0, MAX_REFERENCES).join(', ');
  return distinct.length > MAX_REFERENCES ? `${listed}…` : listed;
}

/**
 * @param {{ eventType: EventType, detail: Detail | null, targetType: TargetType, count: number,
 *   thread: Thread | null, notes: number, caseReferences: string | null }} notification
 * @param {Target | undefined} target Missing when the reader may not see it.
 * @param {Language} language
 * @param {{ fullName: string | null }} [actor] The colleague to name.
 */
export function wordNotification(
  { eventType, detail, targetType, count, thread, notes, caseReferences },
  target,
  language,
  actor,
) {
  const text = { en, fr }[language];
  const subject = detail ?? eventType;
  const by = actor && (actor.fullName ?? text.formerMember);
  /** @param {(string | undefined)[]} parts */
  const line = (parts) => parts.filter(Boolean).join(' · ');
  const kept = TAKES_WORK_AWAY.includes(subject) ? text.workKept : undefined;

  if (count > 1) {
    /** @type {Record<string, string | undefined>} */
    const several = text.several;
    const title = several[subject]?.replace('#', count.toLocaleString(language));
    const which = caseReferences ?? text.openList[targetType];
    return { title: title ?? text.one[subject], body: line([which, by, kept]) };
  }
  const reference = target?.reference ?? caseReferences;
  if (!reference) return { title: text.one[eventType], body: text.hidden[targetType] };
  const type = target?.type && text.taskType[target.type];
  const titleTellsAll = notes <= (eventType === 'note_added' ? 1 : 0);
  const noted = notes === 1 ? text.notes.one : text.notes.several.replace('#', String(notes));
  const isAfterVisit = thread === 'door' && (subject === 'visit_recorded' || subject === 'done');
  const outcome = isAfterVisit ? target?.progress?.lastOutcome : undefined;
  const facts = [
    type,
    reference,
    outcome ? OUTCOME_LABELS[language][outcome] : undefined,
    titleTellsAll ? undefined : noted,
  ];
  return { title: text.one[subject], body: line([...facts, by, kept]) };
}
