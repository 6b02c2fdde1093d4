/** @import { Scope } from '../../components/ScopeSwitch' */
import { mdiCheckAll } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { EmptyState, ErrorState, Loading } from '../../components/States';
import { TaskSummary } from '../../components/TaskSummary';
import { useOpenTasks } from '../../data/tasks';
import { useT } from '../../i18n/translate';

const shown = 3;

/** @param {{ scope: Scope }} props */
export function NextTasks({ scope }) {
  const t = useT();
  const navigation = useNavigation();
  const { items, isPending, error, refetch } = useOpenTasks(scope);
  const seeAll = () => navigation.navigate('Tasks', { due: 'open', scope });

  function nothingToShow() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (isPending) return <Loading />;
    const title = t('home.nothingOpen');
    return <EmptyState icon={mdiCheckAll} title={title} body={t('home.nothingOpenHint')} />;
  }

  return (
    <Section title={t('home.next')} action={{ label: t('home.seeAllTasks'), onPress: seeAll }}>
      {items.length === 0 && nothingToShow()}
      {items.slice(0, shown).map((task) => (
        <Row
          key={task.id}
          onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
          trailing={null}
        >
          <TaskSummary task={task} showAssignee={scope === 'office'} />
        </Row>
      ))}
    </Section>
  );
}
