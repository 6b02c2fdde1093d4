import { useState } from 'react';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { useT } from '../../i18n/translate';
import { useTaskInHand } from '../TaskDetail/useTaskInHand';
import { useStoredVisit } from './useVisitDraft';
import { VisitPage } from './VisitPage';

/** @param {{ route: { params: { id: string } } }} props */
export function RecordVisitScreen({ route }) {
  const t = useT();
  const { data, error, isPending, refetch } = useTaskInHand(route.params.id);
  const stored = useStoredVisit(route.params.id);
  const [drafted, setDrafted] = useState(stored.draft?.task);
  // The draft goes once the visit is saved, while this page is still on screen.
  if (stored.draft && !drafted) setDrafted(stored.draft.task);
  const [hasFailed, setFailed] = useState(false);
  if (error && !hasFailed) setFailed(true);
  // A query has no error while it is tried again, and the form must stay through that.
  const isOutOfSight = error !== null || (hasFailed && isPending);
  const task = data ?? (isOutOfSight ? drafted : undefined);
  if (task && stored.ready)
    return <VisitPage task={task} isOutOfSight={isOutOfSight} stored={stored} />;
  return <LoadingScreen title={t('tasks.step.visit')} error={error} onRetry={refetch} />;
}
