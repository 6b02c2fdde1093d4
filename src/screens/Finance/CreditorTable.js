/** @import { CreditorTotals } from '../../../domain/finance/creditor-schemas.js' */
/** @import { Totals } from '../../../domain/finance/finance-schemas.js' */
/** @import { Period } from '../../../domain/finance/periods.js' */
/** @import { TableRow } from '../../components/finance/TotalsTable' */
import { useNavigation } from '@react-navigation/native';
import { TotalsTable } from '../../components/finance/TotalsTable';

/**
 * Each row opens its creditor's page.
 * @param {{ creditors: CreditorTotals[], period: Period, lastRow?: TableRow | false, sum?: Totals }} props
 */
export function CreditorTable({ creditors, period: { from, to }, lastRow, sum }) {
  const navigation = useNavigation();
  const rows = creditors.map(({ id, creditorName: creditor, ...totals }) => ({
    key: `creditor ${id}`,
    name: creditor,
    totals,
    onPress: () => navigation.navigate('Creditor', { creditor, from, to }),
  }));
  return <TotalsTable rows={lastRow ? [...rows, lastRow] : rows} sum={sum} />;
}
