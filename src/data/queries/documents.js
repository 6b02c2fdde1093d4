/** @import { Language } from '../../../domain/fields.js' */
import { useMutation } from '@tanstack/react-query';
import get from 'lodash/get.js';
import { PDF } from '../../../domain/cases/attachment-schemas.js';
import { handOverDownload } from '../../device/downloads';
import { reportError } from '../../device/report-error.js';
import { api, authHeaders } from '../http/api';
import { ApiFailure } from '../http/failure';
import { serverUrl } from '../http/server-address';

/** @typedef {{ path: string, query: Record<string, string> & { language: Language }, name: string }} PaperRequest */

/** Has the server make a PDF, and hands it to the device. */
export function useOpenDocument() {
  return useMutation({
    /** @param {PaperRequest} document */
    async mutationFn({ path, query, name }) {
      const search = Object.entries(query).map(
        ([key, value]) => `${key}=${encodeURIComponent(value)}`,
      );
      const url = serverUrl(`/api${path}?${search.join('&')}`);
      try {
        await handOverDownload({ url, headers: authHeaders(), name, mimeType: PDF });
      } catch (error) {
        // A phone's download keeps the status of a refusal and drops its reason, which the API gives.
        if (get(error, 'status', 500) < 500) await api.get(path, { params: query });
        reportError('download', error);
        throw new ApiFailure('offline', { code: 'download_failed' });
      }
    },
  });
}
