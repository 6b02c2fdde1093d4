import { canHandOver } from '../../../domain/accounts/admin-rules.js';
import { Callout } from '../../components/layout/Callout';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { QueryState } from '../../components/layout/States';
import { PersonPicker } from '../../components/people/PersonPicker';
import { TaskSummary } from '../../components/TaskSummary';
import { usePeople } from '../../data/queries/people';
import { useTasksToHandOver } from '../../data/queries/users';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { useOpenTab } from '../useOpenTab';

const TASKS_SHOWN = 3;

/**
 * What someone who leaves still has to do. It stays unknown to those who may not hand it over.
 * @param {string} userId
 */
export function useLeftoverTasks(userId) {
  const allowed = canHandOver(useActor());
  const query = useTasksToHandOver(userId, allowed);
  const count = `${query.data?.tasks.length}${query.data?.hasMore ? '+' : ''}`;
  return { userId, allowed, query, count, hasAny: Boolean(query.data?.tasks.length) };
}

/** @typedef {ReturnType<typeof useLeftoverTasks>} Leftovers */

/**
 * Goes in the screen's footer, so that the button is never in view without it.
 * @param {{ leftovers: Leftovers, value: string | undefined, onChange: (id: string | undefined) => void }} props
 */
export function SuccessorField({ leftovers: { userId, count }, value, onChange }) {
  const t = useT();
  const people = usePeople();
  return (
    <PersonPicker
      label={t('users.handOver.to', { tasks: count })}
      nobodyLabel={t('users.handOver.nobody')}
      people={{ ...people, data: people.data?.filter(({ id }) => id !== userId) }}
      value={value}
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}

/** @param {{ leftovers: Leftovers }} props */
export function LeftoverTasks({ leftovers: { userId, allowed, query, count } }) {
  const t = useT();
  const openTab = useOpenTab();
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => openTab('Tasks', { scope: 'office', assigneeId: userId }),
  };
  if (!allowed) return <Callout>{t('users.handOver.askManager')}</Callout>;
  return (
    <QueryState query={query}>
      {({ tasks }) =>
        tasks.length === 0 ? (
          <Callout tone="neutral">{t('users.handOver.none')}</Callout>
        ) : (
          <>
            <Callout tone="warning">{t('users.handOver.otherwise')}</Callout>
            <Section
              title={`${t('users.handOver.unfinished')} (${count})`}
              action={tasks.length > TASKS_SHOWN && seeAll}
            >
              {tasks.slice(0, TASKS_SHOWN).map((task) => (
                <Row key={task.id}>
                  <TaskSummary task={task} />
                </Row>
              ))}
            </Section>
          </>
        )
      }
    </QueryState>
  );
}
