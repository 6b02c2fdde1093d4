import { FileGrid } from '../../components/attachments/FileGrid';
import { useAttachments } from '../../data/queries/attachments';
import { useAttachmentTile } from './useAttachmentTile';

/**
 * The photos of one visit that have reached the server. The visits of a task share one request.
 * @param {{ taskId: string, visitId: string }} props
 */
export function VisitPhotos({ taskId, visitId }) {
  const { data } = useAttachments('tasks', taskId);
  const tileOf = useAttachmentTile();
  const photos = data?.items.filter((photo) => photo.visitId === visitId) ?? [];
  return <FileGrid tiles={photos.map(tileOf)} />;
}
