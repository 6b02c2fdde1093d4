/** @import { AppRoute } from '../routeTable' */
import { mdiHome, mdiHomeOutline } from '@mdi/js';
import { CouncilPickerScreen } from '../../screens/CouncilPickerScreen';
import { HomeScreen } from '../../screens/Home/HomeScreen';
import { NotFoundScreen } from '../../screens/NotFoundScreen';

/** @type {AppRoute[]} */
export const homeRoutes = [
  {
    name: 'Home',
    path: '',
    screen: () => HomeScreen,
    tab: { label: 'home.title', icon: mdiHomeOutline, activeIcon: mdiHome },
  },
  { name: 'CouncilPicker', path: 'councils', screen: () => CouncilPickerScreen },
  { name: 'NotFound', path: '*', screen: () => NotFoundScreen },
];
