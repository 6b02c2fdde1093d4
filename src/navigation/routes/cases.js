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
    screen: () => RecordsScreen,
    tab: { label: 'cases.title', icon: mdiFolderOutline, activeIcon: mdiFolder },
  },
  { name: 'CaseDetail', path: 'cases/:id', screen: () => CaseDetailScreen },
  {
    name: 'CaseForm',
    path: 'case-form/:id?',
    screen: () => CaseFormScreen,
    needs: ['case.create'],
  },
  {
    name: 'VerifyAddresses',
    path: 'verify-addresses',
    screen: () => VerifyAddressesScreen,
    needs: ['case.create'],
  },
];
