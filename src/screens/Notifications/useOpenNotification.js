/** @import { Notification } from '../../../domain/notification-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { showMessage } from '../../components/layout/messages';
import { useCan } from '../../data/session/actor';
import { useMarkRead } from '../../data/queries/notifications';
import { useT } from '../../i18n/translate';
import { useOpenTab } from '../useOpenTab';

/**
 * A notification from the list, or the part of one that a push carries.
 * @typedef {Pick<Notification, 'targetType' | 'targetId' | 'count'> & Partial<Notification>} Opened
 */

/** Marks a notification read and opens its task or case, or the list of exactly its records. */
export function useOpenNotification() {
  const t = useT();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const markRead = useMarkRead();
  const seesOffice = useCan('task.view_all');
  const assigns = useCan('task.assign');

  /**
   * For one that 1.1.0 stored without its records.
   * @param {Opened} opened
   */
  function nearestFilter({ targetType, eventType }) {
    if (targetType === 'case') return { withoutTask: true };
    const isOverdue = eventType === 'overdue';
    const scope = isOverdue && seesOffice && assigns ? 'office' : 'mine';
    return { due: isOverdue ? 'overdue' : 'open', scope };
  }

  /** @param {Opened} opened */
  function openList(opened) {
    const { groupId, targetType } = opened;
    const screen = targetType === 'case' ? 'Records' : 'Tasks';
    const params = groupId ? { groupId } : nearestFilter(opened);
    openTab(screen, params);
  }

  /** @param {Opened} opened */
  return (opened) => {
    const { id, read, visible, count, targetType, targetId } = opened;
    if (id && !read) markRead.mutate({ id });
    if (visible === false) showMessage(t('notifications.outOfSight'));
    else if (targetType === 'held_record') navigation.navigate('HeldRecords');
    else if (!['task', 'case'].includes(targetType)) showMessage(t('phones.unknownTarget'));
    else if (count > 1) openList(opened);
    else navigation.navigate(targetType === 'task' ? 'TaskDetail' : 'CaseDetail', { id: targetId });
  };
}
