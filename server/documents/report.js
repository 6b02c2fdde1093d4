/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Paper } from './paper.js' */
/** @import { ReportedTask } from './read-reports.js' */
import findLast from 'lodash/findLast.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';
import {
  OUTCOME_LABELS,
  TASK_STATUS_LABELS,
  TASK_TYPE_LABELS,
} from '../../domain/tasks/task-labels.js';
import { quote } from './formats.js';
import { knownFacts } from './paper.js';

/** @type {(paper: Paper, check: NonNullable<TaskEvent['check']>) => string} */
function verdictOf({ words: { report: words }, format }, check) {
  // Rounded up, so that a check-in which failed at 200.3 m does not read "200 m".
  const metres = (/** @type {number} */ exact) => `${format.number(Math.ceil(exact))}\u00a0m`;
  const { passed, distanceM, accuracyM, failure, voided } = check;
  const result = [
    passed ? words.passed : words.failed,
    distanceM !== null && words.distance(metres(distanceM)),
    accuracyM !== null && accuracyM >= 0 && words.accuracy(metres(accuracyM)),
  ];
  const sentences = [
    `${result.filter(Boolean).join(', ')}.`,
    failure && words.failure[failure],
    voided && words.voided,
  ];
  return sentences.filter(Boolean).join(' ');
}

/**
 * Where the agent was sent at that time, if the task's address has been changed since.
 * @type {(task: ReportedTask, event: TaskEvent) => string | undefined}
 */
function formerAddress({ history, address }, event) {
  const laterChanges = history.filter(({ at }) => at > event.at).flatMap(({ changes }) => changes);
  const { from } = findLast(laterChanges, { field: 'address' }) ?? {};
  return from && from !== address.text ? from : undefined;
}

/**
 * A visit with its check-in, or a check-in by itself.
 * @param {Paper} paper @param {ReportedTask} task @param {TaskEvent} event
 */
function entryOf(paper, task, event) {
  const { format, language } = paper;
  const words = paper.words.report;
  const { visit } = event;
  const checkIn = visit ? task.events.find(({ id }) => id === visit.checkId) : event;
  const linked = visit && checkIn;
  const recipient = [visit?.recipientName, visit?.recipientCapacity].flatMap((part) =>
    part ? quote(part) : [],
  );
  const address = formerAddress(task, event);
  return {
    when: upperFirst(format.dateTime(event.at)),
    doubt: event.timeUnconfirmed
      ? paper.words.unconfirmed(format.dateTime(event.receivedAt))
      : null,
    facts: knownFacts([
      [words.outcome, visit && OUTCOME_LABELS[language][visit.outcome]],
      [words.recipient, recipient.join(', ')],
      [words.address, address && words.formerAddress(quote(address))],
      [words.checkIn, checkIn?.check ? verdictOf(paper, checkIn.check) : words.noCheckIn],
      [
        words.checkInTime,
        linked &&
          format.dateTime(linked.at) +
            (linked.timeUnconfirmed ? ` (${words.timeUnconfirmed})` : ''),
      ],
      [paper.words.agent, paper.nameAndTitle(event.userId)],
      [words.photos, visit?.photosToCome ? words.photosToCome(String(visit.photosToCome)) : null],
    ]),
    photoKeys: (task.photosOfVisit[event.id] ?? []).map(({ fileKey }) => fileKey),
  };
}

/**
 * Notes, instructions and access notes are for the office, so none is read here.
 * @param {Paper} paper @param {ReportedTask} task
 */
function reportOf(paper, task) {
  const { words, language } = paper;
  const events = sortBy(task.events, 'at');
  const visits = events.filter(({ visit }) => visit);
  const linked = new Set(visits.map(({ visit }) => visit?.checkId));
  const checkIns = events.filter(({ id, check }) => check && !linked.has(id));
  const state = task.withdrawn ? words.report.withdrawn : TASK_STATUS_LABELS[language][task.status];
  return {
    subject: `${words.file} ${quote(task.caseReference)}`,
    facts: knownFacts([
      [words.court, quote(task.court)],
      [words.creditor, quote(task.creditorName ?? '')],
      [words.debtor, quote(task.debtorName ?? '')],
      [words.report.address, quote(task.address.text)],
      [words.report.task, `${TASK_TYPE_LABELS[language][task.type]} · ${state}`],
    ]),
    attempts: visits.map((event) => entryOf(paper, task, event)),
    checkIns: checkIns.map((event) => entryOf(paper, task, event)),
    agent: paper.signer(visits.at(-1)?.userId ?? task.assigneeId),
  };
}

/** @param {Paper} paper @param {AsyncIterable<ReportedTask>} tasks */
export async function composeReports(paper, tasks) {
  const reports = [];
  const references = [];
  for await (const task of tasks) {
    reports.push(reportOf(paper, task));
    references.push(task.caseReference);
  }
  const words = paper.words.report;
  const title = reports.length > 1 ? words.titleOfMany : `${words.title} · ${reports[0].subject}`;
  const photoKeys = reports.flatMap(({ attempts }) => attempts).flatMap((one) => one.photoKeys);
  return { order: paper.order('report', { title, words, reports }, photoKeys), references };
}
