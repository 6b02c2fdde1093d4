/** @import { FastifyContextConfig } from 'fastify' */
import { idParams } from '../../domain/fields.js';
import { readImportProblem } from '../../domain/imports/import-problems.js';
import {
  importColumnsInput,
  importPreviewQuery,
  importPreviewSchema,
  importResultSchema,
} from '../../domain/imports/import-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { MINUTE } from '../../domain/time.js';
import { withUpload } from '../http/upload.js';
import { write } from '../http/write.js';
import { commitImport } from './commit.js';
import { deleteExpiredPreviews, insertPreview, readPreview, updateColumns } from './previews.js';
import { createReader, fileRefusal } from './reader.js';

const UPLOAD_LIMIT = {
  maxBytes: LIMITS.importBytes,
  tooLarge: () => fileRefusal(readImportProblem('import_too_large')),
};

/** @type {import('../app.js').Routes} */
export function importRoutes(api, context) {
  const reader = createReader();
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
        summary: 'Preview the CSV or XLSX in `file`. No case is saved',
        consumes: ['multipart/form-data'],
        ...previewing,
      },
    },
    (request) =>
      withUpload(context, request, UPLOAD_LIMIT, async ({ bytes, name }) => {
        const { actor, query } = request;
        const { sheet, columns } = await reader.read(bytes);
        return write(context, request, {
          upload: bytes,
          apply: (work) => insertPreview(work, { fileName: name, sheet, columns }),
          answer: (id) => readPreview(context, reader, { actor, id, ...query }),
        });
      }),
  );

  api.patch(
    '/imports/:id',
    {
      config,
      schema: {
        summary: 'Say which column of your preview fills which field',
        params: idParams,
        body: importColumnsInput,
        ...previewing,
      },
    },
    (request) => {
      const { actor, params, query, body } = request;
      return write(context, request, {
        apply: (work) => updateColumns(work, params.id, body.columns),
        answer: (id) => readPreview(context, reader, { actor, id, ...query }),
      });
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
    (request) => commitImport(context, reader, request, request.params.id),
  );
}
