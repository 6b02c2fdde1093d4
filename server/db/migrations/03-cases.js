/** @import { CaseStatus } from '../../../domain/cases/case-schemas.js' */
import { SEARCH_INDEX } from './03-search-keys.js';

/**
 * Moving an address makes a new row, so finished tasks keep the old one.
 * @typedef {object} Tables
 * @property {{ id: string, councilId: string, text: string, lat: number | null, lon: number | null,
 *   verified: 0 | 1, approximate: 0 | 1, layer: string | null, verifyConfidence: number | null,
 *   unverifiedReason: string | null }} addresses
 * @property {{ id: string, councilId: string, reference: string, referenceKey: string,
 *   court: string, status: CaseStatus, creditorName: string, debtorName: string, addressId: string,
 *   addressVerified: 0 | 1, amountDue: number, searchAll: string, searchRestricted: string, createdBy: string,
 *   createdAt: number, updatedAt: number, version: number }} cases
 *   `searchRestricted` is `searchAll` without the parties. SQLite adds `seq`, its row number.
 * @property {{ id: string, caseId: string, userId: string, kind: 'created' | 'edited' | 'status',
 *   fromStatus: CaseStatus | null, toStatus: CaseStatus | null, changes: string | null,
 *   note: string | null, at: number }} case_events
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => [
  `create table addresses (
    id ${uuid} primary key, "councilId" ${uuid} not null, text text not null,
    lat double precision, lon double precision, verified smallint not null,
    approximate smallint not null, layer text, "verifyConfidence" double precision,
    "unverifiedReason" text)`,
  `create table cases (
    ${kind === 'sqlite' ? 'seq integer primary key,' : ''}
    id ${uuid} not null unique, "councilId" ${uuid} not null references councils (id),
    reference text not null, "referenceKey" text not null, court text not null,
    status text not null, "creditorName" text not null, "debtorName" text not null,
    "addressId" ${uuid} not null references addresses (id),
    "addressVerified" smallint not null default 1, "amountDue" bigint not null,
    "searchAll" text not null, "searchRestricted" text not null, "createdBy" ${uuid} not null,
    "createdAt" bigint not null, "updatedAt" bigint not null, version integer not null,
    unique ("councilId", "referenceKey"))`,
  // SQLite tests these last columns without visiting the row, and prefers the narrower indexes below.
  `create index cases_by_age on cases ("councilId", "createdAt", id
    ${kind === 'sqlite' ? ', "searchAll", "searchRestricted", "createdBy"' : ''})`,
  `create index cases_by_status on cases ("councilId", status, "createdAt", id)`,
  `create index cases_by_court on cases ("councilId", court, "createdAt", id)`,
  `create index cases_by_author on cases ("createdBy")`,
  `create index cases_to_verify on cases ("councilId", "createdAt", id)
    where "addressVerified" = 0 and status in ('open', 'in_progress')`,
  ...SEARCH_INDEX[kind],
  `create table case_events (
    id ${uuid} not null, "caseId" ${uuid} not null references cases (id), "userId" ${uuid} not null,
    kind text not null, "fromStatus" text, "toStatus" text, changes text, note text,
    at bigint not null, primary key ("caseId", id))`,
];
