/** @import { AppRoute } from '../routeTable' */
import { mdiClipboardCheck, mdiClipboardCheckOutline } from '@mdi/js';
import { CheckInScreen } from '../../screens/CheckIn/CheckInScreen';
import { RecordVisitScreen } from '../../screens/RecordVisit/RecordVisitScreen';
import { TaskDetailScreen } from '../../screens/TaskDetail/TaskDetailScreen';
import { TaskFormScreen } from '../../screens/TaskForm/TaskFormScreen';
import { TasksScreen } from '../../screens/Tasks/TasksScreen';
import { leftOut } from './leftOut';

/** @type {AppRoute[]} */
export const tasksRoutes = [
  {
    name: 'Tasks',
    path: 'tasks',
    screen: () => TasksScreen,
    // The search may be a party's name, which has no place in a browser's history.
    stringify: { q: leftOut },
    tab: { label: 'tasks.title', icon: mdiClipboardCheckOutline, activeIcon: mdiClipboardCheck },
  },
  {
    name: 'TaskForm',
    path: 'tasks/new',
    screen: () => TaskFormScreen,
    needs: ['task.assign'],
    // Hundreds of ids are more than an address can carry, so the screen keeps them on the device.
    stringify: { caseIds: () => 'kept' },
    parse: { caseIds: (text) => (text === 'kept' ? [] : text.split(',')) },
  },
  { name: 'TaskDetail', path: 'tasks/:id', screen: () => TaskDetailScreen },
  {
    name: 'CheckIn',
    path: 'tasks/:id/check-in',
    screen: () => CheckInScreen,
    // Only a tap may read the position, never a link or a reload.
    stringify: { arrives: leftOut },
    parse: { arrives: () => false },
  },
  { name: 'RecordVisit', path: 'tasks/:id/visit', screen: () => RecordVisitScreen },
];
