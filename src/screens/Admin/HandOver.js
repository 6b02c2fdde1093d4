/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { canHandOver } from '../../../domain/accounts/admin-rules.js';
import { Callout } from '../../components/layout/Callout';
import { PersonChoices } from '../../components/people/PersonChoices';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { QueryState } from '../../components/layout/States';
import { TaskSummary } from '../../components/TaskSummary';
import { useActor } from '../../data/session/actor';
import { usePeople } from '../../data/queries/people';
import { useOpenTasksOf } from '../../data/queries/users';
import { useT } from '../../i18n/translate';

const TASKS_SHOWN = 3;

/** @param {string} assigneeId */
export const openTasksOf = (assigneeId) => ({
  screen: 'Tasks',
  params: { scope: 'office', due: 'open', assigneeId },
});

/** @typedef {{ userId: string, value: string | undefined, onChange: (id: string | undefined) => void }} Props */

/** @param {Props & { tasks: Task[], hasMore: boolean }} props */
function Successors({ userId, tasks, hasMore, value, onChange }) {
  const t = useT();
  const navigation = useNavigation();
  const people = usePeople();
  const seeAll = () => navigation.navigate('Tabs', openTasksOf(userId), { pop: true });
  return (
    <>
      <Callout tone="warning">{t('users.handOver.otherwise')}</Callout>
      <Section
        title={`${t('users.handOver.openTasks')} (${tasks.length}${hasMore ? '+' : ''})`}
        action={tasks.length > TASKS_SHOWN && { label: t('common.seeAll'), onPress: seeAll }}
      >
        {tasks.slice(0, TASKS_SHOWN).map((task) => (
          <Row key={task.id}>
            <TaskSummary task={task} />
          </Row>
        ))}
      </Section>
      <Section
        title={t('users.handOver.to')}
        action={
          Boolean(value) && {
            label: t('users.handOver.nobody'),
            onPress: () => onChange(undefined),
          }
        }
      >
        <QueryState query={people}>
          {(colleagues) => (
            <PersonChoices
              label={t('users.handOver.to')}
              people={colleagues.filter(({ id }) => id !== userId)}
              chosenIds={value ? [value] : []}
              onChoose={onChange}
            />
          )}
        </QueryState>
      </Section>
    </>
  );
}

/**
 * Whether the person is known to have open tasks.
 * @param {string} userId
 */
export const useHasOpenTasks = (userId) =>
  Boolean(useOpenTasksOf(userId, canHandOver(useActor())).data?.items.length);

/**
 * The open tasks of someone who leaves, and the choice of a colleague to take them.
 * @param {Props} props
 */
export function HandOver(props) {
  const t = useT();
  const allowed = canHandOver(useActor());
  const tasks = useOpenTasksOf(props.userId, allowed);
  if (!allowed) return <Callout>{t('users.handOver.askManager')}</Callout>;
  return (
    <QueryState query={tasks}>
      {({ items, next }) =>
        items.length > 0 ? (
          <Successors {...props} tasks={items} hasMore={next !== null} />
        ) : (
          <Callout tone="neutral">{t('users.handOver.none')}</Callout>
        )
      }
    </QueryState>
  );
}
