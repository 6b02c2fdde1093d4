/** @import { AppRoute } from '../routeTable' */
import { ImportScreen } from '../../screens/Import/ImportScreen';

/** @type {AppRoute[]} */
export const importsRoutes = [
  { name: 'Import', path: 'import', screen: () => ImportScreen, needs: ['case.create'] },
];
