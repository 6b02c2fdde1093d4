/** @import { AppRoute } from '../routeTable' */
import { HandOverScreen } from '../../screens/Payments/HandOverScreen';
import { OwnPaymentsScreen } from '../../screens/Payments/OwnPaymentsScreen';
import { ReceiptScreen } from '../../screens/Payments/ReceiptScreen';

/**
 * Someone who may no longer take payments keeps her receipts, so these two need no flag.
 * @type {AppRoute[]}
 */
export const paymentsRoutes = [
  { name: 'OwnPayments', path: 'payments', screen: () => OwnPaymentsScreen },
  { name: 'Receipt', path: 'payments/:id', screen: () => ReceiptScreen },
  {
    name: 'CashHandOver',
    path: 'finance/cash/:id',
    screen: () => HandOverScreen,
    needs: ['finance.view'],
  },
];
