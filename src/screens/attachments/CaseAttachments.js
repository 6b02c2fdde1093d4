/** @import { Attachment } from '../../../domain/cases/attachment-schemas.js' */
/** @import { Tile } from '../../components/attachments/FileTile' */
import { useState } from 'react';
import { canDeleteAttachment } from '../../../domain/cases/attachment-rules.js';
import { PDF } from '../../../domain/cases/attachment-schemas.js';
import { LIMITS } from '../../../domain/limits.js';
import { AddFileButtons } from '../../components/attachments/AddFileButtons';
import { FileGrid } from '../../components/attachments/FileGrid';
import { Callout } from '../../components/layout/Callout';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Muted } from '../../components/text/Muted';
import { Section } from '../../components/layout/Section';
import { Loading } from '../../components/layout/States';
import { useActor } from '../../data/session/actor';
import { useAttachments, useDeleteAttachment } from '../../data/queries/attachments';
import { useAttachFiles, useUnsentFiles } from '../../data/outbox/case-files';
import { useDiscardEntries } from '../../data/outbox/sync-status';
import { useOnline } from '../../data/http/reachability';
import { isOffline } from '../../data/http/failure';
import { keepPhoto, usePhotoUris } from '../../data/outbox/photos';
import { useErrorText, useT } from '../../i18n/translate';
import { useAttachmentTile } from './useAttachmentTile';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * The titled section of a case's files, with those still being sent.
 * @param {{ caseId: string, reference: string, canAdd?: boolean, beforeCamera?: () => unknown }} props
 */
export function CaseAttachments({ caseId, reference, canAdd = false, beforeCamera }) {
  const t = useT();
  const errorText = useErrorText();
  const actor = useActor();
  const { data, error, refetch } = useAttachments('cases', caseId);
  const uploads = useUnsentFiles(caseId);
  const attach = useAttachFiles();
  const discard = useDiscardEntries();
  const online = useOnline();
  const uris = usePhotoUris(uploads.map(({ photo }) => photo));
  const tileOf = useAttachmentTile();
  const [toDelete, setToDelete] = useState(/** @type {Attachment | null} */ (null));

  const { items = [], restricted = 0 } = data ?? {};
  // Visit photos do not count. Restricted files may be either, which only the server can tell.
  const used = items.filter(({ visitId }) => visitId === null).length + uploads.length;
  const room = LIMITS.attachmentsPerCase - used;
  const picker = usePhotoPicker({
    owner: `case/${caseId}`,
    withPdf: true,
    room,
    beforeCamera,
    onPicked: async (files) =>
      attach({ id: caseId, reference }, await Promise.all(files.map(keepPhoto))),
  });
  const saved = items.map((item) => ({
    ...tileOf(item),
    onRemove: canAdd && canDeleteAttachment(actor, item) ? () => setToDelete(item) : undefined,
  }));
  /** @type {Tile[]} */
  const unsent = uploads.map((upload, index) => ({
    key: upload.key,
    name: upload.photo.name,
    uri: uris[index],
    isDocument: upload.photo.mimeType === PDF,
    ...(online && !upload.refusal
      ? { progress: upload.progress ?? 0 }
      : { state: upload.refusal ? 'failed' : 'waiting', onRemove: () => discard.mutate([upload]) }),
  }));
  const failed = uploads.filter((upload) => upload.refusal);
  /** @param {() => unknown} onPress */
  const retry = (onPress) => ({ label: t('common.retry'), onPress });

  return (
    <Section title={t('attachments.title')} padded>
      {!data && !error && <Loading />}
      {!data && error && (
        <Callout tone="neutral" action={retry(refetch)}>
          {isOffline(error) ? t('attachments.offline') : errorText(error)}
        </Callout>
      )}
      {data && items.length + restricted + uploads.length === 0 && (
        <Muted>{t('attachments.none')}</Muted>
      )}
      <FileGrid tiles={[...saved, ...unsent]} />
      {restricted > 0 && <Muted>{t('attachments.restricted', { count: restricted })}</Muted>}
      {failed.map((upload) => (
        <Callout
          key={upload.key}
          tone="danger"
          title={t('attachments.notAttached', { name: upload.photo.name })}
        >
          {errorText(upload.refusal)}
        </Callout>
      ))}
      {canAdd && <AddFileButtons {...picker} disabled={room <= 0} />}
      {canAdd && restricted === 0 && (
        <Muted variant="bodySmall">{t('attachments.limits', { used })}</Muted>
      )}
      {toDelete && <DeleteDialog attachment={toDelete} onDismiss={() => setToDelete(null)} />}
    </Section>
  );
}

/** @param {{ attachment: Attachment, onDismiss: () => void }} props */
function DeleteDialog({ attachment, onDismiss }) {
  const t = useT();
  const deletion = useDeleteAttachment();
  return (
    <ConfirmDialog
      title={t('attachments.delete.title')}
      message={t('attachments.delete.message', { name: attachment.name })}
      confirmLabel={t('attachments.delete.confirm')}
      destructive
      loading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(attachment, { onSuccess: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}
