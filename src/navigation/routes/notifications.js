/** @import { AppRoute } from '../routeTable' */
import { NotificationRulesScreen } from '../../screens/Notifications/NotificationRulesScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';

/** @type {AppRoute[]} */
export const notificationsRoutes = [
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  {
    name: 'NotificationRules',
    path: 'admin/notification-rules',
    component: NotificationRulesScreen,
    needs: ['admin.roles'],
  },
];
