/**
 * @typedef {object} Tables
 * @property {{ userId: string, uploadId: string, start: number, size: number, fileKey: string }} upload_parts
 *   The parts of an upload follow each other from byte 0. Their files are not backed up.
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ uuid }) => [
  `create table upload_parts (
    "userId" ${uuid} not null, "uploadId" ${uuid} not null, start integer not null,
    size integer not null, "fileKey" text not null, primary key ("userId", "uploadId", start))`,
];
