/** @import { Attachment } from '../../../domain/cases/attachment-schemas.js' */
/** @import { Tile } from '../../components/attachments/FileTile' */
import { PDF } from '../../../domain/cases/attachment-schemas.js';
import { showMessage } from '../../components/layout/messages';
import { useOnline } from '../../data/http/reachability';
import {
  attachmentSource,
  useDownloadAttachment,
  useKeptDocuments,
} from '../../data/queries/attachments';
import { useFormat } from '../../i18n/format';
import { useErrorText } from '../../i18n/translate';

/** @returns {(attachment: Pick<Attachment, 'id' | 'name' | 'mime' | 'uploadedBy' | 'createdAt'> & { visitId?: string | null }) => Tile} */
export function useAttachmentTile() {
  const format = useFormat();
  const errorText = useErrorText();
  const download = useDownloadAttachment();
  const { uris } = useKeptDocuments();
  const online = useOnline();
  return (attachment) => {
    const uri = uris.get(attachment.id);
    const kept = uri ? { uri } : undefined;
    // Of a visit's photo, only a small copy is kept.
    const keptPicture = attachment.visitId && online ? undefined : kept;
    return {
      key: attachment.id,
      name: attachment.name,
      isDocument: attachment.mime === PDF,
      thumbnail: kept ?? attachmentSource(attachment, 'thumbnail'),
      picture: keptPicture ?? attachmentSource(attachment, 'file'),
      caption: `${format.person(attachment.uploadedBy)} · ${format.dateTime(attachment.createdAt)}`,
      onDownload: () =>
        download.mutate(attachment, { onError: (error) => showMessage(errorText(error)) }),
    };
  };
}
