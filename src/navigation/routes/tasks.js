/** @import { AppRoute } from '../routeTable' */
import { mdiClipboardCheck, mdiClipboardCheckOutline } from '@mdi/js';
import { CheckInScreen } from '../../screens/CheckIn/CheckInScreen';
import { RecordVisitScreen } from '../../screens/RecordVisit/RecordVisitScreen';
import { TaskDetailScreen } from '../../screens/TaskDetail/TaskDetailScreen';
import { TaskFormScreen } from '../../screens/TaskForm/TaskFormScreen';
import { TasksScreen } from '../../screens/Tasks/TasksScreen';

/** @type {AppRoute[]} */
export const tasksRoutes = [
  {
    name: 'Tasks',
    path: 'tasks',
    screen: () => TasksScreen,
    tab: { label: 'tasks.title', icon: mdiClipboardCheckOutline, activeIcon: mdiClipboardCheck },
  },
  {
    name: 'TaskForm',
    path: 'tasks/new',
    screen: () => TaskFormScreen,
    needs: ['task.assign'],
    parse: { caseIds: (text) => text.split(',') },
  },
  { name: 'TaskDetail', path: 'tasks/:id', screen: () => TaskDetailScreen },
  { name: 'CheckIn', path: 'tasks/:id/check-in', screen: () => CheckInScreen },
  { name: 'RecordVisit', path: 'tasks/:id/visit', screen: () => RecordVisitScreen },
];
