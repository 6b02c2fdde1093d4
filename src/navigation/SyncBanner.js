import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SyncStrip } from '../components/layout/SyncStrip';
import { UpdateStrip } from '../components/layout/UpdateStrip';
import { useNeededVersion } from '../data/http/app-version';
import { useSyncStatus } from '../data/outbox/sync-status';
import { useDraftCount } from '../data/queries/unfinished-work';

/** On a good connection a change is gone long before this, and the page should not jump for it. */
const QUIET_MS = 1_500;

/** The screens that work from the offline copy. The others need a connection. */
const WORK_OFFLINE = [
  'Home',
  'Tasks',
  'TaskDetail',
  'CheckIn',
  'RecordVisit',
  'Records',
  'CaseDetail',
];

/** Elsewhere the line would appear, and move the page, as soon as someone began to type. */
const SHOW_DRAFTS = ['Home', 'Tasks', 'Records'];

/** @param {boolean} isBusy */
function useLingers(isBusy) {
  const [lingers, setLingers] = useState(false);
  useEffect(() => {
    if (!isBusy) return;
    const timer = setTimeout(() => setLingers(true), QUIET_MS);
    return () => {
      clearTimeout(timer);
      setLingers(false);
    };
  }, [isBusy]);
  return lingers;
}

/** Stands under the masthead of every signed-in screen. */
export function SyncBanner() {
  const navigation = useNavigation();
  const { name } = useRoute();
  const status = useSyncStatus();
  const neededVersion = useNeededVersion();
  const drafts = useDraftCount().data;
  const lingers = useLingers(status.waiting > 0);
  return (
    <>
      {neededVersion && <UpdateStrip version={neededVersion} />}
      <SyncStrip
        {...status}
        drafts={SHOW_DRAFTS.includes(name) ? drafts : 0}
        showsCopy={WORK_OFFLINE.includes(name)}
        waiting={lingers || !status.online ? status.waiting : 0}
        onPress={name === 'Unsent' ? undefined : () => navigation.navigate('Unsent')}
      />
    </>
  );
}
