/** @import { CaseFilter } from '../../../domain/cases/case-schemas.js' */
/** @import { ReportsInput } from '../../../domain/documents/document-rules.js' */
/** @import { ExportInput, ExportJob } from '../../../domain/exports/export-schemas.js' */
/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { EXPORT_MEDIA_TYPES } from '../../../domain/exports/export-rules.js';
import { handOverDownload } from '../../device/downloads';
import { reportError } from '../../device/report-error.js';
import { api } from '../http/api';
import { ApiFailure } from '../http/failure';
import { casesKey } from './cases';
import { invalidate } from './queries';
import { tasksKey } from './tasks';
import { serverUrl } from '../http/server-address';
import { useServerTime } from '../http/server-time';
import { useWrite } from './write';

const exportsKey = ['exports'];

const PROGRESS_POLL = 700;

/** The person's exports of the past hour, followed closely while one is being built. */
function useExports() {
  const now = useServerTime();
  return useQuery({
    queryKey: exportsKey,
    /** @returns {Promise<ExportJob[]>} */
    queryFn: async ({ signal }) => (await api.get('/exports', { signal })).items,
    select: (jobs) => jobs.filter(({ expiresAt }) => !expiresAt || Date.parse(expiresAt) > now),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.some((job) => job.status === 'queued') ? PROGRESS_POLL : false,
  });
}

/** @typedef {CaseFilter | TaskFilter} ListFilter */

/** @type {(scope: 'cases' | 'tasks', filter: ListFilter) => number | undefined} */
export function useListLength(scope, filter) {
  const params = { ...filter, limit: 1, total: true };
  return useQuery({
    queryKey: [...(scope === 'cases' ? casesKey : tasksKey), 'length', filter],
    /** @returns {Promise<{ total?: number }>} */
    queryFn: ({ signal }) => api.get(`/${scope}`, { params, signal }),
  }).data?.total;
}

export function useRequestExport() {
  return useWrite(
    /** @type {(input: ExportInput, options: { key: string }) => Promise<ExportJob>} */
    (input, options) => api.post('/exports', input, options),
    { invalidates: [exportsKey] },
  );
}

export function useRequestReports() {
  return useWrite(
    /** @type {(input: ReportsInput, options: { key: string }) => Promise<ExportJob>} */
    (input, options) => api.post('/exports/reports', input, options),
    { invalidates: [exportsKey] },
  );
}

/** Hands a ready file to the share sheet, or to the browser's downloads. */
function useDownloadExport() {
  return useMutation({
    /** @param {string} id */
    async mutationFn(id) {
      /** @type {ExportJob} */
      const { fileUrl, fileName, format } = await api.get(`/exports/${id}`);
      if (!fileUrl) throw new ApiFailure('not_found', { code: 'export_expired' });
      // This device may know the server under another address than the public one.
      const url = serverUrl(fileUrl.slice(fileUrl.lastIndexOf('/api/')));
      const mimeType = EXPORT_MEDIA_TYPES[format];
      await handOverDownload({ url, name: fileName, mimeType }).catch((error) => {
        reportError('download', error);
        throw new ApiFailure('server', { code: 'export_download_failed' });
      });
    },
    onError: () => invalidate([exportsKey]),
  });
}

/**
 * Follows the export that was just asked for, and hands its file over once it is ready.
 * @param {string | undefined} id
 */
export function useAskedExport(id) {
  const exports = useExports();
  const download = useDownloadExport();
  const job = exports.data?.find((candidate) => candidate.id === id);
  const readyId = job?.status === 'ready' ? job.id : undefined;
  const { mutate: handOver } = download;
  useEffect(() => {
    if (readyId) handOver(readyId);
  }, [readyId, handOver]);
  return { exports, download, job, readyId };
}
