/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import { mdiCancel } from '@mdi/js';
import { Callout } from '../../components/layout/Callout';
import { useT } from '../../i18n/translate';

/** @param {{ task: Task }} props */
export function WithdrawnNotice({ task }) {
  const t = useT();
  if (!task.withdrawn) return null;
  return (
    <Callout tone="warning" icon={mdiCancel} title={t('tasks.plan.withdrawnTitle')}>
      {t('tasks.plan.withdrawnMeans')}
    </Callout>
  );
}
