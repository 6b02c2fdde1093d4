/** @import { HeldRecord, HeldStatus } from '../../../domain/held/held-schemas.js' */
import { mdiInboxOutline } from '@mdi/js';
import { useState } from 'react';
import { HELD_STATUSES, reviewsHeldRecords } from '../../../domain/held/held-schemas.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { Segments } from '../../components/controls/Segments';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, WithoutRows } from '../../components/layout/States';
import { useHeldRecords } from '../../data/queries/held-records';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { NotFoundScreen } from '../NotFoundScreen';
import { DismissRecordDialog } from './DismissRecordDialog';
import { FileOnTaskDialog } from './FileOnTaskDialog';
import { HeldRecordCard } from './HeldRecordCard';

export function HeldRecordsScreen() {
  const t = useT();
  const actor = useActor();
  const [status, setStatus] = useState(/** @type {HeldStatus} */ ('held'));
  const list = useHeldRecords(status);
  // Each dialog settles the record as it was read: an entry that has come since makes a conflict.
  const [filing, setFiling] = useState(/** @type {HeldRecord | null} */ (null));
  const [dismissing, setDismissing] = useState(/** @type {HeldRecord | null} */ (null));
  if (!reviewsHeldRecords(actor)) return <NotFoundScreen />;

  return (
    <Screen title={t('held.title')} onRefresh={list.refetch}>
      <Segments
        label={t('held.title')}
        options={HELD_STATUSES.map((value) => ({ value, label: t(`held.status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <WithoutRows list={list}>
        <EmptyState icon={mdiInboxOutline} title={t(`held.none.${status}`)} body={t('held.hint')} />
      </WithoutRows>
      {list.items.map((record) => (
        <HeldRecordCard
          key={record.id}
          record={record}
          onFile={() => setFiling(record)}
          onDismiss={() => setDismissing(record)}
        />
      ))}
      {list.hasMore && <ActionButton label={t('held.more')} onPress={list.loadMore} />}
      {filing && <FileOnTaskDialog record={filing} onDismiss={() => setFiling(null)} />}
      {dismissing && (
        <DismissRecordDialog record={dismissing} onDismiss={() => setDismissing(null)} />
      )}
    </Screen>
  );
}
