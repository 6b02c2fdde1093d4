/** @import { Case } from '../../../domain/case-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { hasAddressToVerify } from '../../../domain/case-filter.js';
import { useFormat } from '../../i18n/format';
import { Muted } from '../Muted';
import { Restricted } from '../Restricted';
import { CaseStatusChip } from '../StatusChip';
import { space } from '../theme/theme';
import { AddressChip } from './AddressChip';

/**
 * What a row says about a case.
 * @param {{ record: Case, columns?: boolean }} props `columns` is for a wide screen.
 */
export function CaseSummary({ record, columns }) {
  const format = useFormat();
  const reference = (
    <Text variant="titleMedium" style={!columns && styles.fill}>
      {record.reference}
    </Text>
  );
  const debtor =
    record.debtorName === null ? (
      <Restricted />
    ) : (
      <Text variant="bodyMedium" style={styles.name}>
        {record.debtorName}
      </Text>
    );
  const address = (
    <>
      <Muted>{record.address.text}</Muted>
      {hasAddressToVerify(record) && <AddressChip address={record.address} />}
    </>
  );
  const amount = record.amountDue && (
    <Text variant="bodyMedium">{format.amount(record.amountDue)}</Text>
  );
  const status = <CaseStatusChip status={record.status} />;

  if (!columns) {
    return (
      <>
        <View style={styles.line}>
          {reference}
          {status}
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>{debtor}</View>
          {amount}
        </View>
        {address}
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.minor}>
        {reference}
        <Muted>{format.date(record.createdAt)}</Muted>
      </View>
      <View style={styles.major}>
        {debtor}
        {record.creditorName && <Muted style={styles.name}>{record.creditorName}</Muted>}
      </View>
      <View style={styles.major}>{address}</View>
      <Muted style={styles.minor}>{record.court}</Muted>
      <View style={styles.end}>
        <View>{status}</View>
        {amount}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexBasis: 150 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // An Arabic name would otherwise cross to the far side of its column.
  name: { textAlign: 'left' },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  major: { flex: 4, gap: 2 },
  minor: { flex: 3 },
  end: { flex: 2, alignItems: 'flex-end', gap: 2 },
});
