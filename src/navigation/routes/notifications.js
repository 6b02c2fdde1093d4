/** @import { AppRoute } from '../routeTable' */
import { NotificationRulesScreen } from '../../screens/Notifications/NotificationRulesScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';

/** @type {AppRoute[]} */
export const notificationsRoutes = [
  { name: 'Notifications', path: 'notifications', screen: () => NotificationsScreen },
  {
    name: 'NotificationRules',
    path: 'admin/notification-rules',
    screen: () => NotificationRulesScreen,
    needs: ['admin.roles'],
  },
];
