/** @import { Attachment } from '../../../domain/cases/attachment-schemas.js' */
/** @import { Tile } from '../../components/attachments/FileTile' */
import { PDF } from '../../../domain/cases/attachment-schemas.js';
import { showMessage } from '../../components/layout/messages';
import { attachmentSource, useDownloadAttachment } from '../../data/queries/attachments';
import { useFormat } from '../../i18n/format';
import { useErrorText } from '../../i18n/translate';

/** @returns {(attachment: Pick<Attachment, 'id' | 'name' | 'mime' | 'uploadedBy' | 'createdAt'>) => Tile} */
export function useAttachmentTile() {
  const format = useFormat();
  const errorText = useErrorText();
  const download = useDownloadAttachment();
  return (attachment) => ({
    key: attachment.id,
    name: attachment.name,
    isDocument: attachment.mime === PDF,
    thumbnail: attachmentSource(attachment, 'thumbnail'),
    picture: attachmentSource(attachment, 'file'),
    caption: `${format.person(attachment.uploadedBy)} · ${format.dateTime(attachment.createdAt)}`,
    onDownload: () =>
      download.mutate(attachment, { onError: (error) => showMessage(errorText(error)) }),
  });
}
