/** @import { AppRoute } from '../routeTable' */
import { HeldRecordsScreen } from '../../screens/Held/HeldRecordsScreen';
import { UnsentScreen } from '../../screens/Unsent/UnsentScreen';

/** @type {AppRoute[]} */
export const offlineRoutes = [
  { name: 'Unsent', path: 'unsent', screen: () => UnsentScreen },
  {
    name: 'HeldRecords',
    path: 'held-records',
    screen: () => HeldRecordsScreen,
    needs: ['task.assign'],
  },
];
