/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import { useState } from 'react';
import { isOpen } from '../../../domain/tasks/task-filter.js';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { showMessage } from '../../components/layout/messages';
import { PersonChoices } from '../../components/people/PersonChoices';
import { QueryState } from '../../components/layout/States';
import { isFailure } from '../../data/http/failure';
import { usePeople } from '../../data/queries/people';
import { useReassignTasks } from '../../data/queries/task-management';
import { useErrorText, useT } from '../../i18n/translate';

/**
 * Hands tasks to a colleague, all or none. Open while it is mounted. It sends the versions that
 * were on screen when it opened, and closes on a conflict so that the manager sees what changed.
 * @param {object} props
 * @param {Task[]} props.tasks
 * @param {() => void} props.onDismiss
 * @param {() => void} [props.onReassigned]
 * @param {() => void} props.onConflict
 */
export function ReassignDialog({ tasks, onDismiss, onReassigned, onConflict }) {
  const t = useT();
  const people = usePeople();
  const reassign = useReassignTasks();
  const [seen] = useState(tasks);
  const [chosenId, setChosenId] = useState('');
  const count = seen.length;
  const notOpen = seen.filter((task) => !isOpen(task)).length;
  const warning = notOpen > 0 && (
    <Callout tone="warning">{t('tasks.reassign.notOpen', { count: notOpen })}</Callout>
  );
  const chosen = people.data?.find(({ id }) => id === chosenId);

  function submit() {
    const versions = seen.map(({ id, version }) => ({ id, version }));
    reassign.mutate(
      { assigneeId: chosenId, tasks: versions },
      {
        onSuccess() {
          const name = chosen?.fullName;
          const kept = seen.filter(({ assigneeId }) => assigneeId === chosenId).length;
          const moved = t('tasks.reassign.done', { count: count - kept, name });
          showMessage(kept > 0 ? `${moved} ${t('tasks.reassign.kept', { count: kept })}` : moved);
          onDismiss();
          onReassigned?.();
        },
        onError(error) {
          if (!isFailure(error, 'conflict')) return;
          onDismiss();
          onConflict();
        },
      },
    );
  }

  return (
    <AppDialog
      rows
      title={t('tasks.reassign.title', { count })}
      header={reassign.error ? <ErrorCallout error={reassign.error} /> : warning}
      action={{
        label: t('tasks.step.reassign'),
        onPress: submit,
        loading: reassign.isPending,
        disabled: !chosen,
      }}
      onDismiss={onDismiss}
    >
      <QueryState query={people}>
        {(everyone) => (
          <PersonChoices
            label={t('tasks.assignee')}
            people={everyone.filter(({ id }) => seen.some((task) => task.assigneeId !== id))}
            chosenIds={[chosenId]}
            onChoose={setChosenId}
          />
        )}
      </QueryState>
    </AppDialog>
  );
}

/** What the screen behind the dialog says after a conflict. */
export function ReassignConflict() {
  const t = useT();
  const errorText = useErrorText();
  return (
    <Callout tone="danger" title={errorText('conflict')}>
      {t('tasks.reassign.reloaded')}
    </Callout>
  );
}
