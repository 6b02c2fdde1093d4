import { Screen } from '../../components/Screen';
import { ErrorState, Loading } from '../../components/States';
import { useT } from '../../i18n/translate';
import { useTaskInHand } from '../TaskDetail/useTaskInHand';
import { useStoredVisit } from './useVisitDraft';
import { VisitPage } from './VisitPage';

/** @param {{ route: { params: { id: string } } }} props */
export function RecordVisitScreen({ route }) {
  const t = useT();
  const { data: task, error, refetch } = useTaskInHand(route.params.id);
  const stored = useStoredVisit(route.params.id);
  if (task && stored.ready) return <VisitPage task={task} stored={stored} />;
  return (
    <Screen title={t('tasks.step.visit')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}
    </Screen>
  );
}
