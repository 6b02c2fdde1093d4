/** @import { AppRoute } from '../routeTable' */
import { mdiChartBox, mdiChartBoxOutline } from '@mdi/js';
import { ExportScreen } from '../../screens/Export/ExportScreen';
import { CreditorScreen } from '../../screens/Finance/CreditorScreen';
import { CreditorsScreen } from '../../screens/Finance/CreditorsScreen';
import { FinanceLinesScreen } from '../../screens/Finance/FinanceLinesScreen';
import { FinanceScreen } from '../../screens/Finance/FinanceScreen';
import { leftOut } from './leftOut';

/** @type {AppRoute[]} */
export const financeRoutes = [
  {
    name: 'Finance',
    path: 'finance',
    screen: () => FinanceScreen,
    needs: ['finance.view'],
    tab: { label: 'finance.title', icon: mdiChartBoxOutline, activeIcon: mdiChartBox },
  },
  {
    name: 'FinanceLines',
    path: 'finance/lines',
    screen: () => FinanceLinesScreen,
    needs: ['finance.view'],
  },
  {
    name: 'Creditors',
    path: 'finance/creditors',
    screen: () => CreditorsScreen,
    needsAll: ['finance.view', 'case.view_parties'],
  },
  {
    name: 'Creditor',
    path: 'finance/creditor',
    screen: () => CreditorScreen,
    needsAll: ['finance.view', 'case.view_parties'],
    // A party's name has no place in a browser's history.
    stringify: { creditor: leftOut },
  },
  {
    name: 'Export',
    path: 'export',
    screen: () => ExportScreen,
    needs: ['data.export'],
    // A list's search may be a party's name, which has no place in a browser's history.
    stringify: { list: () => 'lost' },
  },
];
