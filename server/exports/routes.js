import * as z from 'zod';
import { EXPORT_MEDIA_TYPES } from '../../domain/exports/export-rules.js';
import { exportInput, exportSchema } from '../../domain/exports/export-schemas.js';
import { idParams, pageOf } from '../../domain/fields.js';
import { fileAnswer } from '../http/schemas.js';
import { write } from '../http/write.js';
import { buildExport } from './build.js';
import { openDownload } from './download.js';
import { listExports, readExport } from './read.js';
import { explainDeadLink } from './refusal-page.js';
import { REMOVE_FILE_JOB } from './remove.js';
import { BUILD_JOB, requestExport } from './request.js';

/** @type {import('../app.js').Routes} */
export function exportRoutes(api, context) {
  context.jobs.handle(BUILD_JOB, (id, { attempts }) => buildExport(context, String(id), attempts));
  context.jobs.handle(REMOVE_FILE_JOB, (fileKey) => context.files.remove(String(fileKey)));

  api.post(
    '/exports',
    {
      config: { flags: ['data.export'] },
      schema: {
        summary: 'Ask for a file of cases, tasks or finance lines: those of a period, or of a list',
        body: exportInput,
        response: { 200: exportSchema },
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: await requestExport(work, request.body) }),
        answer: (id) => readExport(context, request.actor, id),
      }),
  );

  api.get(
    '/exports',
    {
      config: { flags: ['data.export'] },
      schema: {
        summary: 'Your latest exports: those waiting, and those of the past hour',
        response: { 200: pageOf(exportSchema) },
      },
    },
    ({ actor }) => listExports(context, actor),
  );

  api.get(
    '/exports/:id',
    {
      config: { flags: ['data.export'] },
      schema: {
        summary: 'One of your exports, with its progress or its link',
        params: idParams,
        response: { 200: exportSchema },
      },
    },
    ({ actor, params }) => readExport(context, actor, params.id),
  );

  api.get(
    '/exports/:id/file',
    {
      config: { access: 'public' },
      errorHandler: explainDeadLink,
      schema: {
        summary: 'The file behind an export’s `fileUrl`',
        security: [],
        params: idParams,
        querystring: z.object({ token: z.string().default('') }),
        response: { 200: fileAnswer },
      },
    },
    async ({ params, query }, reply) => {
      const { content, name, format } = await openDownload(context, params.id, query.token);
      return reply
        .type(format === 'csv' ? 'text/csv; charset=utf-8' : EXPORT_MEDIA_TYPES[format])
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(content);
    },
  );
}
