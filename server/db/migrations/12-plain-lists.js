// Lists, counts and search need only ordinary indexes from here on.
import { foldCasesAgain } from './12-folding.js';

const TRIGGERS = [
  'task_texts_insert',
  'task_texts_move',
  'task_texts_rewrite',
  'open_tasks_by_day_insert',
  'open_tasks_by_day_move',
  'open_tasks_by_assignee_insert',
  'open_tasks_by_assignee_move',
];

const DROP_TRIGGERS_AND_SEARCH_INDEX = {
  sqlite: [
    ...TRIGGERS.map((name) => `drop trigger ${name}`),
    'drop trigger case_search_insert',
    'drop trigger case_search_update',
    'drop table case_search',
  ],
  postgres: [`drop function ${TRIGGERS.join(', ')}, case_search_keys cascade`],
};

/**
 * Search gives the same answers without it, so a role that may not add the extension can still
 * upgrade. Every search reads the whole pending list, which is 4 MB by default.
 */
const TRIGRAM_INDEX = `do $$ begin
  create extension if not exists pg_trgm;
  execute format(
    'create index cases_by_text on cases
      using gin ("searchAll" %1$s.gin_trgm_ops, "searchRestricted" %1$s.gin_trgm_ops)
      with (gin_pending_list_limit = 512)',
    (select extnamespace::regnamespace from pg_extension where extname = 'pg_trgm'));
  exception when insufficient_privilege or feature_not_supported or undefined_file then
    raise warning 'owm searches without an index: %', sqlerrm;
  end $$`;

/** @type {import('../tables.js').Statements} */
export const statements = (dialect) => [
  ...DROP_TRIGGERS_AND_SEARCH_INDEX[dialect.kind],
  'drop table task_texts',
  'drop table open_tasks_by_day',
  'drop table open_tasks_by_assignee',
  'drop index cases_by_lot',
  'drop index tasks_by_assignee',
  'create index tasks_by_assignee on tasks ("assigneeId", "councilId", rank, id, type, "caseId")',
  'drop index tasks_by_council',
  'create index tasks_by_council on tasks ("councilId", rank, id, "caseId")',
  (db) => foldCasesAgain(db, dialect),
  ...(dialect.kind === 'postgres' ? [TRIGRAM_INDEX, 'analyze cases'] : []),
];
