/** @import { AppRoute } from '../routeTable' */
import { mdiFolder, mdiFolderOutline } from '@mdi/js';
import { CaseDetailScreen } from '../../screens/CaseDetail/CaseDetailScreen';
import { CaseFormScreen } from '../../screens/CaseForm/CaseFormScreen';
import { VerifyAddressesScreen } from '../../screens/VerifyAddresses/VerifyAddressesScreen';
import { RecordsScreen } from '../../screens/Records/RecordsScreen';
import { leftOut } from './leftOut';

/** @type {AppRoute[]} */
export const casesRoutes = [
  {
    name: 'Records',
    path: 'records',
    screen: () => RecordsScreen,
    // A party's name has no place in a browser's history.
    stringify: { q: leftOut, creditor: leftOut },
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
    // None of these stands in an address: the search may be a party's name, the ids are so many that
    // the device keeps them, and a link or a reload must not spend the geocoder's credits.
    stringify: { q: leftOut, creditor: leftOut, caseIds: () => 'kept', all: leftOut },
    parse: { caseIds: () => [], all: () => false },
  },
];
