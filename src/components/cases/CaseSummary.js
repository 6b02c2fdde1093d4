/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { StyleSheet } from 'react-native';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { useFormat } from '../../i18n/format';
import { Box } from '../text/bare';
import { Restricted } from '../text/Restricted';
import { CaseStatusChip } from '../text/StatusChip';
import { space } from '../theme/theme';
import { Words } from '../text/Words';
import { AddressChip } from './AddressChip';

/**
 * What a row says about a case.
 * @param {{ record: Case, columns?: boolean }} props `columns` is for a wide screen.
 */
export function CaseSummary({ record, columns }) {
  const format = useFormat();
  const reference = (
    <Words variant="titleMedium" style={!columns && styles.fill}>
      {record.reference}
    </Words>
  );
  const debtor = record.debtorName === null ? <Restricted /> : <Words>{record.debtorName}</Words>;
  const address = (
    <>
      <Words muted>{record.address.text}</Words>
      {hasAddressToVerify(record) && <AddressChip address={record.address} />}
    </>
  );
  const amount = record.amountDue && <Words>{format.amount(record.amountDue)}</Words>;
  const status = <CaseStatusChip status={record.status} />;

  if (!columns) {
    return (
      <>
        <Box style={styles.line}>
          {reference}
          {status}
        </Box>
        <Box style={styles.line}>
          <Box style={styles.name}>{debtor}</Box>
          {amount}
        </Box>
        {address}
      </>
    );
  }
  return (
    <Box style={styles.columns}>
      <Box style={styles.minor}>
        {reference}
        <Words muted>{format.date(record.createdAt)}</Words>
      </Box>
      <Box style={styles.major}>
        {debtor}
        {record.creditorName && <Words muted>{record.creditorName}</Words>}
      </Box>
      <Box style={styles.major}>{address}</Box>
      <Words muted style={styles.minor}>
        {record.court}
      </Words>
      <Box style={styles.end}>
        <Box>{status}</Box>
        {amount}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexBasis: 150 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // A name keeps its line, and the amount moves under it when both do not fit.
  name: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  major: { flex: 4, gap: 2 },
  minor: { flex: 3 },
  end: { flex: 2, alignItems: 'flex-end', gap: 2 },
});
