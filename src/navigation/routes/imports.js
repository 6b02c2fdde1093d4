/** @import { AppRoute } from '../routeTable' */
import { ImportScreen } from '../../screens/Import/ImportScreen';

/** @type {AppRoute[]} */
export const importsRoutes = [
  { name: 'Import', path: 'import', component: ImportScreen, needs: ['case.create'] },
];
