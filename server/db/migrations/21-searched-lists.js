// With `caseId` in each list's index, a search passes over the other cases' tasks without reading them.

/** @type {import('../tables.js').Statements} */
export const statements = () => [
  'drop index tasks_by_status',
  'create index tasks_by_status on tasks ("councilId", status, rank, id, type, "caseId")',
  'drop index tasks_by_type',
  'create index tasks_by_type on tasks ("councilId", type, rank, id, status, "caseId")',
  'drop index tasks_by_assignee_status',
  `create index tasks_by_assignee_status on tasks
    ("assigneeId", "councilId", status, rank, id, type, "caseId")`,
];
