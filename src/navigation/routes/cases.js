/** @import { AppRoute } from '../routeTable' */
import { mdiFolder, mdiFolderOutline } from '@mdi/js';
import { CaseDetailScreen } from '../../screens/CaseDetail/CaseDetailScreen';
import { CaseFormScreen } from '../../screens/CaseForm/CaseFormScreen';
import { VerifyAddressesScreen } from '../../screens/CaseForm/VerifyAddressesScreen';
import { RecordsScreen } from '../../screens/Records/RecordsScreen';

/** @type {AppRoute[]} */
export const casesRoutes = [
  {
    name: 'Records',
    path: 'records',
    component: RecordsScreen,
    tab: { label: 'cases.title', icon: mdiFolderOutline, activeIcon: mdiFolder },
  },
  { name: 'CaseDetail', path: 'cases/:id', component: CaseDetailScreen },
  { name: 'CaseForm', path: 'case-form/:id?', component: CaseFormScreen, needs: ['case.create'] },
  {
    name: 'VerifyAddresses',
    path: 'verify-addresses',
    component: VerifyAddressesScreen,
    needs: ['case.create'],
  },
];
