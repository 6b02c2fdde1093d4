/** @import { Action } from '../../components/controls/ActionButton' */
/** @import { PhotoEntry } from '../../data/outbox/outbox-entry.js' */
/** @import { TaskView } from '../../data/outbox/task-view.js' */
import { View } from 'react-native';
import { FileGrid } from '../../components/attachments/FileGrid';
import { ActionButton } from '../../components/controls/ActionButton';
import { Section } from '../../components/layout/Section';
import { LinkedCheck } from '../../components/timeline/LinkedCheck';
import { TaskEventView } from '../../components/timeline/TaskEventView';
import { Muted } from '../../components/text/Muted';
import { useOnline } from '../../data/http/reachability';
import { useTimeline } from '../../data/queries/timeline';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { VisitPhotos } from '../attachments/VisitPhotos';
import { VisitPayment } from '../Payments/VisitPayment';
import { useKeptTiles } from '../RecordVisit/useKeptTiles';

/** @param {{ entries: PhotoEntry[] }} props */
function PhotosOnThisDevice({ entries }) {
  const tiles = useKeptTiles(entries.map((entry) => entry.photo));
  return (
    <FileGrid
      tiles={tiles.map((tile, index) => ({
        ...tile,
        state: entries[index].refusal ? 'failed' : 'waiting',
      }))}
    />
  );
}

/**
 * Latest first, in the order in which the server received the entries.
 * @param {{ task: TaskView, waitingPhotos: PhotoEntry[], action?: Action | false }} props
 */
export function Timeline({ task, waitingPhotos, action }) {
  const t = useT();
  const isManager = useCan('task.assign');
  const online = useOnline();
  const { events, hasMore, isLoading, showMore } = useTimeline(task);
  return (
    <Section padded title={t('tasks.detail.timeline')} action={action}>
      {events.length > 0 && (
        <View>
          {events.map((event, index) => (
            <TaskEventView
              key={event.key ?? event.id}
              event={event}
              showsClockMark={isManager}
              continues={index < events.length - 1}
            >
              {event.visit && (
                <>
                  <VisitPayment event={event} />
                  <LinkedCheck event={events.find(({ id }) => id === event.visit?.checkId)} />
                  {!event.unsent && <VisitPhotos taskId={task.id} visitId={event.id} />}
                  <PhotosOnThisDevice
                    entries={waitingPhotos.filter(({ body }) => body.visitKey === event.key)}
                  />
                </>
              )}
            </TaskEventView>
          ))}
        </View>
      )}
      {hasMore && online && (
        <ActionButton
          label={t('tasks.detail.moreEntries')}
          loading={isLoading}
          onPress={showMore}
        />
      )}
      {hasMore && !online && <Muted>{t('tasks.detail.shortened')}</Muted>}
    </Section>
  );
}
