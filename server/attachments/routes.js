/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Work } from '../http/write.js' */
/** @import { Place } from './save.js' */
import {
  attachmentListSchema,
  attachmentSchema,
  visitPhotoQuery,
} from '../../domain/cases/attachment-schemas.js';
import { acknowledged, idParams } from '../../domain/fields.js';
import { findHeldPhoto } from '../held/read.js';
import { downloadHeaders } from '../http/download-headers.js';
import { found } from '../http/refusal.js';
import { fileAnswer, OK } from '../http/schemas.js';
import { withUpload } from '../http/upload.js';
import { write } from '../http/write.js';
import { removeUnusedFiles, withStoredFiles } from '../jobs/stored-files.js';
import { prepareFile } from './prepare-file.js';
import { findAttachment, listCaseAttachments, listTaskAttachments, readOwnUpload } from './read.js';
import { ATTACHMENT_LIMIT } from './refusals.js';
import {
  assignKeys,
  deleteAttachment,
  dropVisitPhoto,
  insertAttachment,
  lockEditableCase,
  lockOwnVisit,
} from './save.js';

/**
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {{ allowPdf: boolean, lockPlace: (work: Work) => Promise<Place> }} options
 */
const attach = (context, request, { allowPdf, lockPlace }) =>
  withUpload(context, request, ATTACHMENT_LIMIT, async (upload) => {
    const { stored, contents } = assignKeys(await prepareFile(upload, { allowPdf }));
    return withStoredFiles(context, contents, (keep) =>
      write(context, request, {
        upload: upload.bytes,
        async apply(work) {
          await keep(work);
          return insertAttachment(work, await lockPlace(work), stored);
        },
        answer: (id) => readOwnUpload(context.database.db, request.actor, id),
      }),
    );
  });

/** @type {import('../app.js').Routes} */
export function attachmentRoutes(api, context) {
  const { db } = context.database;
  const uploadSchema = {
    consumes: ['multipart/form-data'],
    params: idParams,
    response: { 200: attachmentSchema },
  };
  const listSchema = { params: idParams, response: { 200: attachmentListSchema } };

  removeUnusedFiles(context);

  api.post(
    '/cases/:id/attachments',
    {
      config: { flags: ['case.create'] },
      schema: { summary: 'Attach the photo or PDF in `file` to a case', ...uploadSchema },
    },
    (request) =>
      attach(context, request, {
        allowPdf: true,
        lockPlace: (work) => lockEditableCase(work, request.params.id),
      }),
  );

  api.post(
    '/tasks/:id/photos',
    {
      schema: {
        summary: 'Add the photo in `file` to your own visit',
        querystring: visitPhotoQuery,
        ...uploadSchema,
      },
    },
    (request) =>
      attach(context, request, {
        allowPdf: false,
        lockPlace: (work) => lockOwnVisit(work, request.params.id, request.query.visitKey),
      }),
  );

  api.post(
    '/tasks/:id/dropped-photos',
    {
      schema: {
        summary: 'Say that one of the photos that your visit announced will not come',
        params: idParams,
        body: visitPhotoQuery,
        response: { 200: acknowledged },
      },
    },
    (request) =>
      write(context, request, {
        apply: (work) => dropVisitPhoto(work, request.params.id, request.body.visitKey),
        answer: () => OK,
      }),
  );

  api.get(
    '/cases/:id/attachments',
    { schema: { summary: 'The files of a case, with its visit photos', ...listSchema } },
    ({ actor, params }) => listCaseAttachments(db, actor, params.id),
  );

  api.get(
    '/tasks/:id/attachments',
    { schema: { summary: 'The visit photos of a task', ...listSchema } },
    ({ actor, params }) => listTaskAttachments(db, actor, params.id),
  );

  for (const size of /** @type {const} */ (['file', 'thumbnail'])) {
    api.get(
      `/attachments/:id/${size}`,
      {
        schema: {
          summary: `An attachment’s ${size}`,
          params: idParams,
          response: { 200: fileAnswer },
        },
      },
      async ({ actor, params }, reply) => {
        const attachment =
          (await findHeldPhoto(db, actor, params.id)) ??
          (await findAttachment(db, actor, params.id));
        const content = found(await context.files.read(found(attachment[`${size}Key`])));
        return reply.type(attachment.mime).headers(downloadHeaders(attachment.name)).send(content);
      },
    );
  }

  api.delete(
    '/attachments/:id',
    {
      config: { flags: ['case.create'] },
      schema: {
        summary: 'Delete a file that is not a visit photo',
        params: idParams,
        response: { 200: acknowledged },
      },
    },
    (request) =>
      write(context, request, {
        apply: (work) => deleteAttachment(work, request.params.id),
        answer: () => OK,
      }),
  );
}
