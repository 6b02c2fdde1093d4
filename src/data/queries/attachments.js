/** @import { Attachment, AttachmentList } from '../../../domain/cases/attachment-schemas.js' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { keptSizeOf } from '../../../domain/cases/attachment-rules.js';
import { handOverDownload } from '../../device/downloads';
import { handOverKeptFile } from '../../device/kept-files';
import { api, authHeaders } from '../http/api';
import { isFailure } from '../http/failure';
import { serverUrl } from '../http/server-address';
import { useWorkspace } from '../session/WorkspaceProvider';
import { casesKey } from './cases';
import { failDownload } from './download-failure';
import { useWrite } from './write';

export const attachmentsKey = ['attachments'];

export const ATTACHMENT_QUERIES = [attachmentsKey, casesKey];

export const useKeptDocuments = () => useStore(useWorkspace().documents.store);

/**
 * A case's or a task's files. Until the server answers, and when it cannot, those that this device
 * knows of for the person's open tasks.
 * @param {'cases' | 'tasks'} resource
 * @param {string} id
 */
export function useAttachments(resource, id) {
  const list = useStore(useWorkspace().documents.store, (state) => state.list);
  const { data, error, refetch } = useQuery({
    queryKey: [...attachmentsKey, resource, id],
    /** @returns {Promise<AttachmentList>} */
    queryFn: ({ signal }) => api.get(`/${resource}/${id}/attachments`, { signal }),
  });
  if (isFailure(error, 'not_found')) return { data: undefined, error, refetch };
  const items = list.items.filter(
    (file) => id === file[resource === 'cases' ? 'caseId' : 'taskId'],
  );
  const usesKept = items.length > 0 && (!data || error);
  const kept = { items, next: null, restricted: data?.restricted ?? 0 };
  return { data: usesKept ? kept : data, error, refetch };
}

/**
 * Where an image or a download finds the file, with the sign-in that the server asks for.
 * @param {Pick<Attachment, 'id'>} attachment
 * @param {'file' | 'thumbnail'} size
 */
export const attachmentSource = ({ id }, size) => ({
  uri: serverUrl(`/api/attachments/${id}/${size}`),
  headers: authHeaders(),
});

export function useDownloadAttachment() {
  const { documents } = useWorkspace();
  return useMutation({
    /** @param {Pick<Attachment, 'id' | 'name' | 'mime'>} attachment */
    async mutationFn(attachment) {
      const { uri, headers } = attachmentSource(attachment, 'file');
      const { name, mime } = attachment;
      const download = () => handOverDownload({ url: uri, headers, name, mimeType: mime });
      const { list, uris } = documents.store.getState();
      const kept = list.items.find(({ id }) => id === attachment.id && uris.has(id));
      const handing =
        kept && keptSizeOf(kept) === 'file'
          ? handOverKeptFile(documents.keyOf(kept.id), { name, mimeType: mime }).catch(download)
          : download();
      await handing.catch(failDownload);
    },
  });
}

export function useDeleteAttachment() {
  return useWrite(
    (/** @type {Attachment} */ { id }, options) => api.delete(`/attachments/${id}`, options),
    { invalidates: ATTACHMENT_QUERIES },
  );
}
