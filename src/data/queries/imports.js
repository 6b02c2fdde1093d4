/** @import { ImportColumns, ImportPreview, ImportResult } from '../../../domain/imports/import-schemas.js' */
/** @import { PickedFile } from '../../device/pick-documents' */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { LIMITS } from '../../../domain/limits.js';
import { api } from '../http/api';
import { ApiFailure } from '../http/failure';
import { casesKey } from './cases';
import { useWrite } from './write';

/** Of the good rows, and of the others. The counts cover the whole file. */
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
  const match = useMutation({
    /** @param {ImportColumns} columns */
    mutationFn: (columns) => api.patch(path, { columns }, { params, timeout }),
    onSuccess: setPreview,
  });
  const commit = useWrite(
    /** @type {(id: string, options: { key: string }) => Promise<ImportResult>} */
    (id, options) => api.post(`/imports/${id}/commit`, {}, { ...options, timeout }),
    { invalidates: [casesKey] },
  );

  return {
    preview,
    read,
    match,
    commit,
    /** @param {PickedFile} file */
    start(file) {
      setPreview(null);
      match.reset();
      commit.reset();
      read.mutate(file);
    },
  };
}
