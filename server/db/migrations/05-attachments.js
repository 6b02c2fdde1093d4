/**
 * @typedef {object} Tables
 * @property {{ id: string, caseId: string, taskId: string | null, visitId: string | null,
 *   userId: string, name: string, mime: string, size: number, fileKey: string,
 *   thumbnailKey: string | null, createdAt: number }} attachments
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ uuid }) => [
  `create table attachments (
    id ${uuid} primary key, "caseId" ${uuid} not null references cases (id),
    "taskId" ${uuid} references tasks (id), "visitId" ${uuid} references visits (id),
    "userId" ${uuid} not null, name text not null, mime text not null, size integer not null,
    "fileKey" text not null, "thumbnailKey" text, "createdAt" bigint not null)`,
  `create index attachments_by_case on attachments ("caseId")`,
];
