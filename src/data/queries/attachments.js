/** @import { Attachment, AttachmentList } from '../../../domain/cases/attachment-schemas.js' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { handOverDownload } from '../../device/downloads';
import { api, authHeaders } from '../http/api';
import { ApiFailure } from '../http/failure';
import { serverUrl } from '../http/server-address';
import { casesKey } from './cases';
import { useWrite } from './write';

export const attachmentsKey = ['attachments'];

export const ATTACHMENT_QUERIES = [attachmentsKey, casesKey];

/**
 * @param {'cases' | 'tasks'} resource
 * @param {string} id
 */
export function useAttachments(resource, id) {
  return useQuery({
    queryKey: [...attachmentsKey, resource, id],
    /** @returns {Promise<AttachmentList>} */
    queryFn: ({ signal }) => api.get(`/${resource}/${id}/attachments`, { signal }),
  });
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
  return useMutation({
    /** @param {Pick<Attachment, 'id' | 'name' | 'mime'>} attachment */
    async mutationFn(attachment) {
      const { uri, headers } = attachmentSource(attachment, 'file');
      const { name, mime } = attachment;
      await handOverDownload({ url: uri, headers, name, mimeType: mime }).catch(() => {
        throw new ApiFailure('offline', { code: 'download_failed' });
      });
    },
  });
}

export function useDeleteAttachment() {
  return useWrite(
    (/** @type {Attachment} */ { id }, options) => api.delete(`/attachments/${id}`, options),
    { invalidates: ATTACHMENT_QUERIES },
  );
}
