import { mdiFolderSearchOutline } from '@mdi/js';
import { restrict } from '../../../domain/cases/case-fields.js';
import { isCaseActive } from '../../../domain/cases/case-rules.js';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, QueryState } from '../../components/layout/States';
import { useChosenCases } from '../../data/queries/chosen-cases';
import { useKeptData } from '../../data/queries/kept-data';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { useOpenTab } from '../useOpenTab';
import { AssignmentForm } from './AssignmentForm';
import { useKeptCaseIds } from './useKeptCaseIds';

/** @param {{ route: { params?: { caseId?: string, caseIds?: string[] } } }} props */
export function TaskFormScreen({ route }) {
  const t = useT();
  const openTab = useOpenTab();
  const { caseId, caseIds } = route.params ?? {};
  const actor = useActor();
  const kept = useKeptCaseIds('chosen-cases', caseIds);
  const ids = caseId ? [caseId] : [...new Set(kept)];
  const query = useChosenCases(ids);
  const cases = (useKeptData(query) ?? [])
    .filter(({ id, status }) => ids.includes(id) && isCaseActive(status))
    .map((theCase) => restrict(actor, theCase));
  if (cases.length > 0) return <AssignmentForm cases={cases} leftOut={ids.length - cases.length} />;

  const openRecords = () => openTab('Records');
  return (
    <Screen title={t('tasks.form.title', { count: ids.length || 1 })}>
      <QueryState query={{ ...query, data: kept ? query.data : undefined }}>
        {() => (
          <EmptyState
            icon={mdiFolderSearchOutline}
            title={t('tasks.form.noCase')}
            body={t('tasks.form.noCaseHint')}
            action={{ label: t('tasks.form.openRecords'), onPress: openRecords }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
