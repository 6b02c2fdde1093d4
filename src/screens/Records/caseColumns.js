/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Column } from '../../components/table/columns' */
import { mdiMapMarkerAlertOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { leftToPay } from '../../components/cases/CaseSummary';
import { lastVisitText } from '../../components/cases/progress';
import { progressCell } from '../../components/cases/progressCell';
import { CellText } from '../../components/table/CellText';
import { Restricted } from '../../components/text/Restricted';
import { CaseStatusChip } from '../../components/text/StatusChip';
import { space, useAppTheme } from '../../components/theme/theme';
import { useT } from '../../i18n/translate';

/** @param {Case} theCase */
export const nameOfCase = ({ reference }) => reference;

/** @param {{ theCase: Case, small?: boolean }} props */
function Address({ theCase, small }) {
  const t = useT();
  const { tones } = useAppTheme();
  const toVerify = hasAddressToVerify(theCase);
  return (
    <View style={styles.address}>
      {toVerify && (
        <View role="img" aria-label={t('cases.address.unverified')}>
          <Icon source={mdiMapMarkerAlertOutline} size={15} color={tones.warning.text} />
        </View>
      )}
      <CellText small={small} tone={toVerify ? 'warning' : 'muted'}>
        {theCase.address.text}
      </CellText>
    </View>
  );
}

/** @type {Column<Case & { unsent?: boolean }>[]} */
export const caseColumns = [
  {
    title: 'lists.reference',
    width: 108,
    fits: nameOfCase,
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
    title: 'tasks.address',
    width: 160,
    grow: 5,
    from: 1240,
    tucks: true,
    cell: (theCase, _, small) => <Address theCase={theCase} small={small} />,
  },
  {
    title: 'tasks.creditor',
    width: 120,
    grow: 2,
    from: 1060,
    cell: ({ creditorName }) => creditorName ?? <Restricted small />,
  },
  { title: 'cases.field.court', width: 130, grow: 2, from: 1700, cell: ({ court }) => court },
  {
    title: 'cases.filter.status',
    width: 104,
    cell: ({ status }) => <CaseStatusChip status={status} />,
  },
  {
    title: 'lists.progress',
    width: 190,
    grow: 3,
    cell: (theCase, words) =>
      progressCell(theCase, words, theCase.unsent ? words.t('common.notSent') : undefined),
  },
  {
    title: 'lists.lastVisit',
    width: 108,
    sorting: { sort: 'lastVisit', order: 'desc' },
    cell: ({ progress }, words) => lastVisitText(progress, words),
  },
  {
    title: 'lists.opened',
    width: 100,
    sorting: { sort: 'opened', order: 'desc' },
    cell: ({ createdAt }, { format }) => format.shortDate(createdAt),
  },
  {
    title: 'door.leftToPay',
    width: 108,
    from: 940,
    isFigure: true,
    cell(theCase, { format }) {
      const amount = leftToPay(theCase);
      return amount === null ? <Restricted small /> : format.amount(amount);
    },
  },
];

const styles = StyleSheet.create({
  address: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
