import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ErrorState, Loading } from '../../components/layout/States';
import { useT } from '../../i18n/translate';
import { useTaskInHand } from '../TaskDetail/useTaskInHand';
import { useStoredVisit } from './useVisitDraft';
import { VisitPage } from './VisitPage';

/** @param {{ route: { params: { id: string } } }} props */
export function RecordVisitScreen({ route }) {
  const t = useT();
  const { data, error, refetch } = useTaskInHand(route.params.id);
  const stored = useStoredVisit(route.params.id);
  const [drafted, setDrafted] = useState(stored.draft?.task);
  // The draft goes once the visit is saved, while this page is still on screen.
  if (stored.draft && !drafted) setDrafted(stored.draft.task);
  const task = data ?? (error ? drafted : undefined);
  if (task && stored.ready)
    return <VisitPage task={task} isOutOfSight={error !== null} stored={stored} />;
  return (
    <Screen title={t('tasks.step.visit')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}
    </Screen>
  );
}
