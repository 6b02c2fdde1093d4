/** @import { AppRoute } from '../routeTable' */
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { RequestDeletionScreen } from '../../screens/Profile/RequestDeletionScreen';

/** @type {AppRoute[]} */
export const profileRoutes = [
  { name: 'Profile', path: 'profile', screen: () => ProfileScreen },
  { name: 'RequestDeletion', path: 'profile/deletion', screen: () => RequestDeletionScreen },
];
