/** @import { Gender, Language } from '../../../domain/fields.js' */

/**
 * A person's name and gender belong to the membership, so one council never edits another's view.
 * @typedef {object} Tables
 * @property {{ id: string, name: string, active: 0 | 1, logoKey: string | null, timeZone: string,
 *   currency: string, country: string, language: Language, supportContact: string | null,
 *   createdAt: number }} councils
 * @property {{ id: string, email: string | null, language: Language | null, createdAt: number }} users
 * @property {{ id: string, councilId: string, name: string, permissions: string }} roles
 *   `permissions` is a sorted JSON array.
 * @property {{ roleId: string, gender: Gender, label: string }} title_labels
 * @property {{ councilId: string, userId: string, roleId: string | null, fullName: string | null,
 *   gender: Gender | null, active: 0 | 1, createdAt: number }} memberships
 *   Role, name and gender are null once the person's data has been deleted.
 * @property {{ id: string, userId: string, tokenHash: string, deviceName: string | null,
 *   ended: 0 | 1, createdAt: number, lastSeenAt: number }} sessions
 * @property {{ id: string, userId: string, codeHash: string, tries: number, expiresAt: number }} sign_in_codes
 * @property {{ bucket: string, at: number }} sign_in_attempts
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ uuid }) => [
  `create table councils (
    id ${uuid} primary key, name text not null, active smallint not null, "logoKey" text,
    "timeZone" text not null, currency text not null, country text not null,
    language text not null, "supportContact" text, "createdAt" bigint not null)`,
  `create table users (
    id ${uuid} primary key, email text unique, language text, "createdAt" bigint not null)`,
  `create table roles (
    id ${uuid} primary key, "councilId" ${uuid} not null references councils (id),
    name text not null, permissions text not null, unique ("councilId", id))`,
  `create table title_labels (
    "roleId" ${uuid} not null references roles (id) on delete cascade,
    gender text not null, label text not null, primary key ("roleId", gender))`,
  `create table memberships (
    "councilId" ${uuid} not null references councils (id),
    "userId" ${uuid} not null references users (id),
    "roleId" ${uuid}, "fullName" text, gender text, active smallint not null,
    "createdAt" bigint not null, primary key ("councilId", "userId"),
    foreign key ("councilId", "roleId") references roles ("councilId", id))`,
  `create index memberships_by_user on memberships ("userId")`,
  `create table sessions (
    id ${uuid} primary key, "userId" ${uuid} not null references users (id),
    "tokenHash" text not null unique, "deviceName" text, ended smallint not null,
    "createdAt" bigint not null, "lastSeenAt" bigint not null)`,
  `create index sessions_by_user on sessions ("userId")`,
  `create table sign_in_codes (
    id ${uuid} primary key, "userId" ${uuid} not null references users (id),
    "codeHash" text not null, tries integer not null, "expiresAt" bigint not null)`,
  `create table sign_in_attempts (bucket text not null, at bigint not null)`,
  `create index sign_in_attempts_by_bucket on sign_in_attempts (bucket, at)`,
];
