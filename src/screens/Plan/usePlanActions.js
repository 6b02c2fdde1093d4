/** @import { PlanChange } from '../../../domain/tasks/plan.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Action } from '../../components/controls/ActionButton' */
import { mdiCalendarArrowRight, mdiCancel, mdiUndo } from '@mdi/js';
import { useState } from 'react';
import { planRefusal } from '../../../domain/tasks/plan.js';
import { useT } from '../../i18n/translate';
import { ReinstateDialog, RescheduleDialog, WithdrawDialog } from './PlanDialogs';

const DIALOGS = {
  reschedule: RescheduleDialog,
  withdraw: WithdrawDialog,
  reinstate: ReinstateDialog,
};
const ICONS = { reschedule: mdiCalendarArrowRight, withdraw: mdiCancel, reinstate: mdiUndo };

/**
 * A button for each change of plan, disabled if it applies to none of these tasks, and the dialog
 * that one of them opened. The dialog keeps the tasks as they were on opening.
 * @param {Task[]} tasks
 * @param {() => void} [onDone]
 */
export function usePlanActions(tasks, onDone) {
  const t = useT();
  const [asked, setAsked] = useState(
    /** @type {{ change: PlanChange, tasks: Task[], leftOut: string } | null} */ (null),
  );

  /** @type {(change: PlanChange) => Action} */
  function actionFor(change) {
    const concerned = tasks.filter((task) => !planRefusal(task, change));
    const count = tasks.length - concerned.length;
    const leftOut = count > 0 ? t('tasks.plan.leftOut', { count }) : '';
    return {
      label: t(`tasks.plan.${change}.action`),
      icon: ICONS[change],
      destructive: change === 'withdraw',
      disabled: concerned.length === 0,
      onPress: () => setAsked({ change, tasks: concerned, leftOut }),
    };
  }

  const Dialog = asked && DIALOGS[asked.change];
  return {
    reschedule: actionFor('reschedule'),
    withdraw: actionFor('withdraw'),
    reinstate: actionFor('reinstate'),
    dialog: Dialog && <Dialog {...asked} onDismiss={() => setAsked(null)} onDone={onDone} />,
  };
}
