/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { useFormat } from '../../i18n/format';
import { Restricted } from '../text/Restricted';
import { CaseStatusChip } from '../text/StatusChip';
import { space } from '../theme/theme';
import { Muted } from '../text/Muted';
import { AddressChip } from './AddressChip';

/**
 * What a row says about a case.
 * @param {{ theCase: Case, columns?: boolean }} props `columns` is for a wide screen.
 */
export function CaseSummary({ theCase, columns }) {
  const format = useFormat();
  const reference = (
    <Text variant="titleMedium" style={!columns && styles.fill}>
      {theCase.reference}
    </Text>
  );
  const debtor =
    theCase.debtorName === null ? (
      <Restricted />
    ) : (
      <Text variant="bodyMedium">{theCase.debtorName}</Text>
    );
  const address = (
    <>
      <Muted>{theCase.address.text}</Muted>
      {hasAddressToVerify(theCase) && <AddressChip address={theCase.address} />}
    </>
  );
  // A copy that 1.1.0 stored has no balance until it is fetched again.
  const leftToPay = theCase.balance ?? theCase.amountDue;
  const amount = leftToPay && <Text variant="bodyMedium">{format.amount(leftToPay)}</Text>;
  const status = <CaseStatusChip status={theCase.status} />;

  if (!columns) {
    return (
      <>
        <View style={styles.line}>
          {reference}
          {status}
        </View>
        <View style={styles.line}>
          <View style={styles.name}>{debtor}</View>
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
        <Muted>{format.date(theCase.createdAt)}</Muted>
      </View>
      <View style={styles.major}>
        {debtor}
        {theCase.creditorName && <Muted>{theCase.creditorName}</Muted>}
      </View>
      <View style={styles.major}>{address}</View>
      <Muted style={styles.minor}>{theCase.court}</Muted>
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
  // A name keeps its line, and the amount moves under it when both do not fit.
  name: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  major: { flex: 4, gap: 2 },
  minor: { flex: 3 },
  end: { flex: 2, alignItems: 'flex-end', gap: 2 },
});
