/** @import { FastifyContextConfig } from 'fastify' */
import { idParams } from '../../domain/fields.js';
import { readImportProblem } from '../../domain/imports/import-problems.js';
import {
  importChangesInput,
  importPreviewQuery,
  importPreviewSchema,
  importResultSchema,
  leftOutQuery,
  XLSX_TYPE,
} from '../../domain/imports/import-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { MINUTE } from '../../domain/time.js';
import { fileAnswer } from '../http/schemas.js';
import { withUpload } from '../http/upload.js';
import { write } from '../http/write.js';
import { commitImport } from './commit.js';
import {
  changePreview,
  deleteExpiredPreviews,
  insertPreview,
  readLeftOut,
  readPreview,
} from './previews.js';
import { createReader, fileRefusal } from './reader.js';

const UPLOAD_LIMIT = {
  maxBytes: LIMITS.importBytes,
  tooLarge: () => fileRefusal(readImportProblem('import_too_large')),
};

/** @type {import('../app.js').Routes} */
export function importRoutes(api, context) {
  const reader = createReader((error) => api.log.error(error, 'An import thread stopped.'));
  api.addHook('onClose', reader.close);
  context.jobs.every(MINUTE, () => deleteExpiredPreviews(context));

  /** @type {FastifyContextConfig} */
  const config = { flags: ['case.create'] };
  const previewing = { querystring: importPreviewQuery, response: { 200: importPreviewSchema } };

  api.post(
    '/imports',
    {
      config,
      schema: {
        summary: 'Preview the CSV, XLSX, XLS or ODS in `file`. No case is saved',
        consumes: ['multipart/form-data'],
        ...previewing,
      },
    },
    (request) =>
      withUpload(context, request, UPLOAD_LIMIT, ({ bytes, name }) =>
        reader.inTurn(async () => {
          const { actor, query } = request;
          const { sheet, headingsKey } = await reader.read(bytes);
          return write(context, request, {
            upload: bytes,
            apply: (work) => insertPreview(work, { fileName: name, sheet, headingsKey }),
            answer: (id) => readPreview(context, reader, { actor, id, ...query }),
          });
        }),
      ),
  );

  api.patch(
    '/imports/:id',
    {
      config,
      schema: {
        summary: 'Change your preview’s columns, its encoding, or the values for every row',
        params: idParams,
        body: importChangesInput,
        ...previewing,
      },
    },
    (request) => {
      const { actor, params, query, body } = request;
      return reader.inTurn(() =>
        write(context, request, {
          apply: (work) => changePreview(work, params.id, body),
          answer: (id) => readPreview(context, reader, { actor, id, ...query }),
        }),
      );
    },
  );

  api.get(
    '/imports/:id/left-out',
    {
      config,
      schema: {
        summary: 'The rows that your preview leaves out, with their causes, as XLSX',
        params: idParams,
        querystring: leftOutQuery,
        response: { 200: fileAnswer },
      },
    },
    async ({ actor, params, query }, reply) => {
      const workbook = await reader.inTurn(() =>
        readLeftOut(context, reader, { actor, id: params.id, ...query }),
      );
      return reply
        .type(XLSX_TYPE)
        .header('content-disposition', 'attachment; filename="left-out.xlsx"')
        .send(workbook);
    },
  );

  api.post(
    '/imports/:id/commit',
    {
      config,
      schema: {
        summary: 'Save the good rows of your preview, once',
        params: idParams,
        response: { 200: importResultSchema },
      },
    },
    (request) => reader.inTurn(() => commitImport(context, reader, request, request.params.id)),
  );
}
