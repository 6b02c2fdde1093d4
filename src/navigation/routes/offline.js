/** @import { AppRoute } from '../routeTable' */
import { UnsentScreen } from '../../screens/Unsent/UnsentScreen';

/** @type {AppRoute[]} */
export const offlineRoutes = [{ name: 'Unsent', path: 'unsent', screen: () => UnsentScreen }];
