/** @import { Attachment } from '../../../domain/cases/attachment-schemas.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import { mdiCheck, mdiFileDocumentOutline, mdiImageOutline } from '@mdi/js';
import partition from 'lodash/partition.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FileGrid } from '../../components/attachments/FileGrid';
import { PhotoViewer } from '../../components/attachments/PhotoViewer';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Muted } from '../../components/text/Muted';
import { StatusChip } from '../../components/text/StatusChip';
import { space } from '../../components/theme/theme';
import { useOnline } from '../../data/http/reachability';
import { useAttachments, useKeptDocuments } from '../../data/queries/attachments';
import { useT } from '../../i18n/translate';
import { useAttachmentTile } from '../attachments/useAttachmentTile';

const LOOKS = /** @type {const} */ ({
  ready: { tone: 'success', icon: mdiCheck },
  coming: { tone: 'neutral' },
  noRoom: { tone: 'warning' },
  needsConnection: { tone: 'warning' },
});

/**
 * The case's documents, each marked if it opens without a connection, and the photos of visits on
 * its other tasks. This task's own photos stand in its timeline.
 * @param {{ task: Pick<Task, 'id' | 'caseId'> }} props
 */
export function CaseDocuments({ task }) {
  const t = useT();
  const online = useOnline();
  const { items = [], restricted = 0 } = useAttachments('cases', task.caseId).data ?? {};
  const { list, wanted, uris, isFull } = useKeptDocuments();
  const tileOf = useAttachmentTile();
  const [viewedKey, setViewedKey] = useState('');

  const others = items.filter(({ taskId }) => taskId !== task.id);
  if (others.length + restricted === 0) return null;
  const [documents, photos] = partition(others, { visitId: null });
  const tiles = documents.map(tileOf);
  const pictures = tiles.filter(({ isDocument }) => !isDocument);
  const viewed = pictures.findIndex(({ key }) => key === viewedKey);

  /** @param {Attachment} document */
  function stateOf({ id }) {
    if (uris.has(id)) return 'ready';
    if (!online) return 'needsConnection';
    if (wanted.has(id) && !isFull) return 'coming';
    return list.items.some((file) => file.id === id) ? 'noRoom' : null;
  }

  return (
    <>
      <Section title={t('round.documents.title')}>
        {tiles.map(({ key, name, isDocument, onDownload }, index) => {
          const state = stateOf(documents[index]);
          const label = state && t(`round.documents.${state}`);
          return (
            <Row
              key={key}
              testID="case-document"
              icon={isDocument ? mdiFileDocumentOutline : mdiImageOutline}
              title={name}
              accessibilityLabel={[t('attachments.open', { name }), label]
                .filter(Boolean)
                .join(', ')}
              onPress={isDocument ? onDownload : () => setViewedKey(key)}
            >
              {state && label ? <StatusChip {...LOOKS[state]} label={label} /> : null}
            </Row>
          );
        })}
        {photos.length > 0 && (
          <View style={styles.photos}>
            <Muted variant="bodySmall">{t('round.documents.photos')}</Muted>
            <FileGrid tiles={photos.map(tileOf)} />
          </View>
        )}
        {restricted > 0 && <Row description={t('attachments.restricted', { count: restricted })} />}
      </Section>
      {viewed >= 0 && (
        <PhotoViewer
          photos={pictures}
          index={viewed}
          onShow={(index) => setViewedKey(pictures[index].key)}
          onClose={() => setViewedKey('')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { padding: space.lg, gap: space.sm },
});
