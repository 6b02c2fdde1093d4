/** @import { FastifyRequest } from 'fastify' */
/** @import { Captured } from '../../domain/tasks/task-inputs.js' */
import * as z from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  dismissHeldInput,
  fileHeldInput,
  heldAnswer,
  heldEntryInput,
  heldPhotoQuery,
  heldQuery,
  heldRecordSchema,
  reviewsHeldRecords,
} from '../../domain/held/held-schemas.js';
import { correctTime } from '../../domain/tasks/clock.js';
import { HOUR } from '../../domain/time.js';
import { prepareFile } from '../attachments/prepare-file.js';
import { ATTACHMENT_LIMIT } from '../attachments/refusals.js';
import { assignKeys } from '../attachments/save.js';
import { transact } from '../db/transact.js';
import { forbidden } from '../http/refusal.js';
import { withUpload } from '../http/upload.js';
import { write } from '../http/write.js';
import { withStoredFiles } from '../jobs/stored-files.js';
import { readClocks } from '../tasks/field-work.js';
import { forgetExpiredHandIns, spendHandIns } from './hand-ins.js';
import { earliestWorkOn, holdEntry } from './hold.js';
import { listHeldRecords, readHeldRecord } from './read.js';
import { dismissRecord, fileRecord } from './settle.js';

const reviewers = {
  /** @param {FastifyRequest} request */
  async onRequest({ actor }) {
    if (!reviewsHeldRecords(actor)) throw forbidden();
  },
};

/** @type {import('../app.js').Routes} */
export function heldRoutes(api, context) {
  const { db } = context.database;
  const settled = { params: idParams, response: { 200: heldRecordSchema } };

  context.jobs.every(HOUR, () => transact(context, forgetExpiredHandIns));

  /** @param {FastifyRequest} request @param {string} taskId @param {Captured} captured */
  async function timesOf(request, taskId, captured) {
    const clocks = readClocks(request, captured, context.now());
    const assignedAt = await earliestWorkOn(db, request.sender.councilId, taskId);
    return { receivedAt: clocks.receivedAt, ...correctTime({ ...clocks, assignedAt }) };
  }

  api.post(
    '/hand-in/entries',
    {
      config: { access: 'sender' },
      schema: {
        summary:
          'Leave with the managers a status change, note, check-in, visit or draft that has no place',
        body: heldEntryInput,
        response: { 200: heldAnswer },
      },
    },
    async (request) => {
      const { kind, body, ...origin } = request.body;
      const content = { kind, body, ...(await timesOf(request, origin.taskId, body)) };
      // A draft bears the time of its last edit, which may not be the visit's.
      content.timeUnconfirmed ||= kind === 'draft';
      return transact(context, (work) => holdEntry(work, request.sender, origin, content));
    },
  );

  api.post(
    '/hand-in/photos',
    {
      config: { access: 'sender' },
      schema: {
        summary: 'Leave with the managers the visit photo in `file`',
        consumes: ['multipart/form-data'],
        querystring: heldPhotoQuery,
        response: { 200: heldAnswer },
      },
    },
    (request) =>
      withUpload(context, request, ATTACHMENT_LIMIT, async (upload) => {
        const { visitKey, ...origin } = request.query;
        const { stored, contents } = assignKeys(await prepareFile(upload, { allowPdf: false }));
        const { name, mime, size, fileKey, thumbnailKey } = stored;
        const body = { visitKey, name, mime, size };
        const times = await timesOf(request, origin.taskId, {});
        const content = { body, fileKey, thumbnailKey, ...times };
        return withStoredFiles(context, contents, (keep) =>
          transact(context, async (work) => {
            const answer = await holdEntry(work, request.sender, origin, {
              ...content,
              kind: 'photo',
            });
            if (answer.isNew) await keep(work);
            return answer;
          }),
        );
      }),
  );

  api.post(
    '/hand-in/finish',
    {
      config: { access: 'sender', spendsHandIn: true },
      schema: {
        summary: "End a leaver's hand-in. For a member, nothing changes",
        response: { 200: z.object({ hasLeft: z.boolean() }) },
      },
    },
    async ({ sender: { handIns } }) => {
      await transact(context, (work) => spendHandIns(work, handIns));
      return { hasLeft: handIns.length > 0 };
    },
  );

  api.get(
    '/held-records',
    {
      ...reviewers,
      schema: {
        summary: 'Field work that the server could not place',
        querystring: heldQuery,
        response: { 200: pageOf(heldRecordSchema) },
      },
    },
    ({ actor, query }) => listHeldRecords(db, actor, query),
  );

  api.post(
    '/held-records/:id/file',
    { ...reviewers, schema: { summary: 'File it on a task', body: fileHeldInput, ...settled } },
    (request) =>
      write(context, request, {
        apply: (work) => fileRecord(work, request.params.id, request.body),
        answer: (id) => readHeldRecord(db, request.actor, id),
      }),
  );

  api.post(
    '/held-records/:id/dismiss',
    { ...reviewers, schema: { summary: 'Dismiss it', body: dismissHeldInput, ...settled } },
    (request) =>
      write(context, request, {
        apply: (work) => dismissRecord(work, request.params.id, request.body),
        answer: (id) => readHeldRecord(db, request.actor, id),
      }),
  );
}
