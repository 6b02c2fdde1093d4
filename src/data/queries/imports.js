/** @import { Language } from '../../../domain/fields.js' */
/** @import { ImportChanges, ImportPreview, ImportResult } from '../../../domain/imports/import-schemas.js' */
/** @import { PickedFile } from '../../device/pick-documents' */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { XLSX_TYPE } from '../../../domain/imports/import-schemas.js';
import { LIMITS } from '../../../domain/limits.js';
import { handOverDownload } from '../../device/downloads';
import { api, authHeaders } from '../http/api';
import { ApiFailure } from '../http/failure';
import { serverUrl } from '../http/server-address';
import { casesKey } from './cases';
import { failDownload } from './download-failure';
import { useWrite } from './write';

/** Of each kind of row. The counts cover the whole file. */
const params = { limit: 200 };
const timeout = 120_000;

/** One file's way from choosing it to saving its rows. The preview is kept in memory only. */
export function useImport() {
  const [preview, setPreview] = useState(/** @type {ImportPreview | null} */ (null));
  const path = `/imports/${preview?.id}`;

  const read = useMutation({
    /** @param {PickedFile} file */
    async mutationFn(file) {
      if ((file.size ?? 0) > LIMITS.importBytes) {
        throw new ApiFailure('refused', { code: 'import_too_large' });
      }
      return api.upload('/imports', file, { params });
    },
    onSuccess: setPreview,
  });
  const change = useMutation({
    // One after the other, so that the preview shown is the one that will be saved.
    scope: { id: 'import' },
    /** @type {(changes: ImportChanges) => Promise<ImportPreview>} */
    mutationFn: (changes) => api.patch(path, changes, { params, timeout }),
    onSuccess: (changed) => setPreview((shown) => (shown?.id === changed.id ? changed : shown)),
  });
  const download = useMutation({
    /** @param {{ name: string, language: Language }} file */
    async mutationFn({ name, language }) {
      const url = serverUrl(`/api${path}/left-out?language=${language}`);
      await handOverDownload({ url, headers: authHeaders(), name, mimeType: XLSX_TYPE }).catch(
        failDownload,
      );
    },
  });
  const commit = useWrite(
    /** @type {(id: string, options: { key: string }) => Promise<ImportResult>} */
    (id, options) => api.post(`/imports/${id}/commit`, {}, { ...options, timeout }),
    { invalidates: [casesKey] },
  );

  return {
    preview,
    read,
    change,
    download,
    commit,
    /** @param {PickedFile} file */
    start(file) {
      setPreview(null);
      change.reset();
      download.reset();
      commit.reset();
      read.mutate(file);
    },
  };
}
