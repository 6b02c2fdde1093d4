/** @import { Action } from '../../components/controls/ActionButton' */
/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { useChangeStatus } from '../../data/outbox/task-changes' */
import { mdiArrowRight, mdiDoorOpen } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  checksInOnArrival,
  hasCalledToday,
  mayArrive,
  mustStart,
} from '../../../domain/tasks/arrival.js';
import { useOnward } from '../../data/queries/door';
import { useActor, useCouncil } from '../../data/session/actor';
import { useNow } from '../../i18n/clock';
import { useT } from '../../i18n/translate';

/**
 * The buttons of a round: "I'm here" until she has called at the task's door today, then the way on.
 * @param {TaskView | undefined} task
 * @param {ReturnType<typeof useChangeStatus>} changeStatus
 * @returns {{ isArriving: boolean, actions: Action[] }}
 */
export function useDoorActions(task, changeStatus) {
  const t = useT();
  const navigation = useNavigation();
  const actor = useActor();
  const now = useNow();
  const { timeZone } = useCouncil();
  const { here, nextDoor } = useOnward(task);

  function arrive() {
    if (!task) return;
    const { id } = task;
    const openVisit = () => navigation.navigate('RecordVisit', { id });
    if (checksInOnArrival(task, actor, now)) navigation.navigate('CheckIn', { id, arrives: true });
    else if (!mustStart(task, actor)) openVisit();
    else changeStatus.mutate({ task, status: 'in_progress' }, { onSuccess: openVisit });
  }

  /**
   * The next task takes this one's place, so that Back still leads to the round.
   * @type {(label: string, next: { id: string } | undefined) => Action[]}
   */
  function goTo(label, next) {
    if (!next) return [];
    const onPress = () => navigation.dispatch(StackActions.replace('TaskDetail', { id: next.id }));
    return [{ label, icon: mdiArrowRight, onPress }];
  }

  if (task && hasCalledToday(task, actor, now, timeZone)) {
    const actions = [...goTo(t('door.nextHere'), here), ...goTo(t('door.next'), nextDoor)];
    return { isArriving: false, actions };
  }
  const isArriving = Boolean(task && mayArrive(task, actor));
  const action = { label: t('door.here'), icon: mdiDoorOpen, onPress: arrive };
  return { isArriving, actions: isArriving ? [action] : [] };
}
