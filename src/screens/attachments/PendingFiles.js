/** @import { PendingFiles as Pending } from '../../data/outbox/pending-files' */
import { PDF } from '../../../domain/cases/attachment-schemas.js';
import { LIMITS } from '../../../domain/limits.js';
import { AddFileButtons } from '../../components/attachments/AddFileButtons';
import { FileGrid } from '../../components/attachments/FileGrid';
import { Muted } from '../../components/text/Muted';
import { Section } from '../../components/layout/Section';
import { useT } from '../../i18n/translate';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * The titled section of a new case's files, which are sent once the case is saved.
 * @param {{ pending: Pending, beforeCamera?: () => unknown }} props
 */
export function PendingFiles({ pending, beforeCamera }) {
  const t = useT();
  const used = pending.files.length;
  const room = LIMITS.attachmentsPerCase - used;
  const picker = usePhotoPicker({
    owner: 'new-case',
    withPdf: true,
    room,
    beforeCamera,
    onPicked: pending.add,
  });
  const tiles = pending.files.map((file) => ({
    key: file.id,
    name: file.name,
    uri: file.uri,
    isDocument: file.mimeType === PDF,
    onRemove: () => pending.remove(file),
  }));
  return (
    <Section title={t('attachments.title')} padded>
      <FileGrid tiles={tiles} />
      <AddFileButtons {...picker} disabled={room <= 0 || !pending.ready} />
      <Muted variant="bodySmall">{t('attachments.limits', { used })}</Muted>
    </Section>
  );
}
