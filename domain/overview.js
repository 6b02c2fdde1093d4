// The figures on Home. Each is named by the filter of the list that it counts and opens.
/** @import { CaseDetail } from './cases/case-detail.js' */
/** @import { Case, CaseFilter } from './cases/case-schemas.js' */
/** @import { AgentFigures, Overview } from './overview-schemas.js' */
/** @import { Actor, Flag } from './permissions.js' */
/** @import { Viewpoint } from './tasks/task-filter.js' */
/** @import { TaskFilter } from './tasks/task-inputs.js' */
/** @import { Task } from './tasks/task-schemas.js' */
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { caseMatcher, compareCasesBy } from './cases/case-filter.js';
import { reviewsHeldRecords } from './held/held-schemas.js';
import { can } from './permissions.js';
import { taskMatcher } from './tasks/task-filter.js';
import { fold } from './text.js';

/** @satisfies {Record<string, Partial<TaskFilter>>} */
export const AGENT_FIGURES = /** @type {const} */ ({
  open: { due: 'open' },
  overdue: { due: 'overdue' },
  blocked: { due: 'open', status: 'blocked' },
  doneThisWeek: { done: 'week' },
});

/** @satisfies {Record<string, CaseFilter>} */
export const CASE_FIGURES = {
  casesWithoutTask: { withoutTask: true },
  addressesToVerify: { addressToVerify: true },
};

/** @type {CaseFilter} */
export const BY_LATEST_VISIT = { sort: 'lastVisit', order: 'desc' };
export const LATEST_VISITS = 5;

/** @type {(actor: Actor, scope: TaskFilter['scope']) => Record<keyof Overview, boolean>} */
export const overviewParts = (actor, scope) => ({
  agents: scope === 'office' && can(actor, 'task.view_all'),
  casesWithoutTask: can(actor, 'task.assign'),
  addressesToVerify: can(actor, 'case.create'),
  heldRecords: reviewsHeldRecords(actor),
  latestVisits: can(actor, 'case.create'),
  // Only a whole council's totals are kept ready. A person's own would make Home slow.
  month: can(actor, 'finance.view') && can(actor, 'case.view_all'),
});

/** @type {readonly Flag[]} */
const DESK_FLAGS = ['task.view_all', 'case.view_all', 'case.create', 'admin.users', 'admin.roles'];

/** @param {Pick<Actor, 'permissions'>} member */
export const worksInTheField = (member) => !DESK_FLAGS.some((flag) => can(member, flag));

/** @param {AgentFigures} agent */
export const hasFigures = ({ open, doneThisWeek }) => open > 0 || doneThisWeek > 0;

/** @param {AgentFigures[]} agents */
export const mostOverdueFirst = (agents) =>
  sortBy(agents, [(it) => -it.overdue, (it) => -it.blocked, (it) => fold(it.fullName ?? ''), 'id']);

/** @type {(cases: Case[]) => Case[]} */
export const visitedAmong = (cases) =>
  cases.filter(({ progress }) => progress.attempts > 0).slice(0, LATEST_VISITS);

/** @type {(tasks: Task[], viewpoint: Viewpoint) => AgentFigures[]} */
function countByAgent(tasks, viewpoint) {
  const matchers = mapValues(AGENT_FIGURES, (filter) =>
    taskMatcher({ ...filter, scope: 'office' }, viewpoint),
  );
  const agents = Object.values(groupBy(tasks, 'assigneeId')).map((own) => ({
    ...own[0].assignee,
    ...mapValues(matchers, (matches) => own.filter(matches).length),
  }));
  return mostOverdueFirst(agents.filter(hasFigures));
}

/**
 * The offline twin of the server's answer. Held records and money need a connection.
 * @type {(copy: { tasks: Task[], cases: CaseDetail[] }, viewpoint: Viewpoint) => Overview}
 */
export const overviewOfCopy = ({ tasks, cases }, viewpoint) => ({
  agents: countByAgent(tasks, viewpoint),
  ...mapValues(CASE_FIGURES, (filter) => cases.filter(caseMatcher(filter, viewpoint.zone)).length),
  latestVisits: visitedAmong([...cases].sort(compareCasesBy(BY_LATEST_VISIT))),
});
