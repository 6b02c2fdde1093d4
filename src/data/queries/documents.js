/** @import { Language } from '../../../domain/fields.js' */
import { useMutation } from '@tanstack/react-query';
import { PDF } from '../../../domain/cases/attachment-schemas.js';
import { MINUTE } from '../../../domain/time.js';
import { handOverBytes } from '../../device/downloads';
import { getBytes } from '../http/get-bytes.js';
import { useWorkspace } from '../session/WorkspaceProvider';
import { failDownload } from './download-failure';

/** The server says nothing while it sets a document, and may have others to set first. */
const TIMEOUT_MS = 2 * MINUTE;

/** @typedef {{ path: string, query: Record<string, string> & { language: Language }, name: string }} PaperRequest */

/** Has the server make a PDF, and hands it to the device. */
export function useOpenDocument() {
  const { http } = useWorkspace();
  return useMutation({
    /** @param {PaperRequest} document */
    async mutationFn({ path, query, name }) {
      const bytes = await getBytes(http, { url: path, params: query, timeout: TIMEOUT_MS });
      await handOverBytes(bytes, { name, mimeType: PDF }).catch(failDownload);
    },
  });
}
