/** @import { Scope } from '../../components/lists/ScopeSwitch' */
/** @import { useHome } from '../../data/queries/home' */
import { mdiCheckAll } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { can } from '../../../domain/permissions.js';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { EmptyState, WithoutRows } from '../../components/layout/States';
import { TaskSummary } from '../../components/TaskSummary';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

const SHOWN = 3;

/** Shortcuts for someone with no tasks. The first one that their flags allow is shown. */
const OTHER_WORK = /** @type {const} */ ([
  { flag: 'case.create', screen: 'CaseForm' },
  { flag: 'finance.view', screen: 'Finance' },
  { flag: 'admin.users', screen: 'NewUser' },
]);

function NothingOpen() {
  const t = useT();
  const navigation = useNavigation();
  const actor = useActor();
  const screen = OTHER_WORK.find(({ flag }) => can(actor, flag))?.screen;
  return (
    <EmptyState
      icon={mdiCheckAll}
      title={t('home.nothingOpen')}
      body={t('home.nothingOpenHint')}
      action={
        screen && {
          label: t(`home.otherWork.${screen}`),
          onPress: () => navigation.navigate(screen),
        }
      }
    />
  );
}

/** @param {{ scope: Scope, list: ReturnType<typeof useHome>['list'] }} props */
export function NextTasks({ scope, list }) {
  const t = useT();
  const navigation = useNavigation();
  const seeAll = () => navigation.navigate('Tasks', { due: 'open', scope });

  return (
    <Section title={t('home.next')} action={{ label: t('home.seeAllTasks'), onPress: seeAll }}>
      {list.items.length === 0 && (
        <WithoutRows list={list}>
          <NothingOpen />
        </WithoutRows>
      )}
      {list.items.slice(0, SHOWN).map((task) => (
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
