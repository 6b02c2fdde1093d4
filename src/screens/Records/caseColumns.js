/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Column } from '../../components/table/columns' */
import { StyleSheet, View } from 'react-native';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { AddressChip } from '../../components/cases/AddressChip';
import { leftToPay } from '../../components/cases/CaseSummary';
import { attemptsText, lastVisitText } from '../../components/cases/progress';
import { CellText } from '../../components/table/CellText';
import { Restricted } from '../../components/text/Restricted';
import { CaseStatusChip } from '../../components/text/StatusChip';
import { space } from '../../components/theme/theme';

/** @param {Case} theCase */
export const nameOfCase = ({ reference }) => reference;

/** @type {Column<Case>[]} */
export const caseColumns = [
  {
    title: 'lists.reference',
    width: 124,
    sorting: { sort: 'reference', order: 'asc' },
    cell: ({ reference }) => <CellText strong>{reference}</CellText>,
  },
  {
    title: 'tasks.debtor',
    width: 120,
    grow: 2,
    cell: ({ debtorName }) => debtorName ?? <Restricted small />,
  },
  {
    title: 'tasks.creditor',
    width: 120,
    grow: 2,
    from: 1000,
    cell: ({ creditorName }) => creditorName ?? <Restricted small />,
  },
  {
    title: 'tasks.address',
    width: 170,
    grow: 6,
    from: 1200,
    cell: (theCase) => (
      <View style={styles.address}>
        <CellText tone="muted">{theCase.address.text}</CellText>
        {hasAddressToVerify(theCase) && (
          <View>
            <AddressChip address={theCase.address} />
          </View>
        )}
      </View>
    ),
  },
  { title: 'cases.field.court', width: 130, grow: 2, from: 1700, cell: ({ court }) => court },
  {
    title: 'cases.filter.status',
    width: 104,
    cell: ({ status }) => <CaseStatusChip status={status} />,
  },
  {
    title: 'lists.progress',
    width: 170,
    grow: 3,
    cell: ({ progress }, words) => attemptsText(progress, words),
  },
  {
    title: 'lists.lastVisit',
    width: 104,
    sorting: { sort: 'lastVisit', order: 'desc' },
    cell: ({ progress }, words) => lastVisitText(progress, words),
  },
  {
    title: 'lists.opened',
    width: 104,
    sorting: { sort: 'opened', order: 'desc' },
    cell: ({ createdAt }, { format }) => format.shortDate(createdAt),
  },
  {
    title: 'door.leftToPay',
    width: 108,
    isFigure: true,
    cell(theCase, { format }) {
      const amount = leftToPay(theCase);
      return amount === null ? <Restricted small /> : format.amount(amount);
    },
  },
];

const styles = StyleSheet.create({
  address: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
