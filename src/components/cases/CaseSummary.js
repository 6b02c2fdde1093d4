/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Restricted } from '../text/Restricted';
import { CaseStatusChip, NotSentChip } from '../text/StatusChip';
import { space } from '../theme/theme';
import { Muted } from '../text/Muted';
import { AddressChip } from './AddressChip';
import { progressText } from './progress';
import { WaitingLine } from './WaitingLine';

/**
 * A copy that 1.1.0 stored has no balance until it is fetched again.
 * @param {Case} theCase
 */
export const leftToPay = ({ balance, amountDue }) => balance ?? amountDue;

/**
 * What a row says about a case.
 * @param {{ theCase: Case & { unsent?: boolean } }} props
 */
export function CaseSummary({ theCase }) {
  const t = useT();
  const format = useFormat();
  const amount = leftToPay(theCase);
  const progress = progressText(theCase.progress, { t, format });
  return (
    <>
      <View style={styles.line}>
        <Text variant="titleMedium" style={styles.fill}>
          {theCase.reference}
        </Text>
        <CaseStatusChip status={theCase.status} />
      </View>
      <View style={styles.line}>
        <View style={styles.name}>
          {theCase.debtorName === null ? (
            <Restricted />
          ) : (
            <Text variant="bodyMedium">{theCase.debtorName}</Text>
          )}
        </View>
        {amount && <Text variant="bodyMedium">{format.amount(amount)}</Text>}
      </View>
      <Muted>{theCase.address.text}</Muted>
      {hasAddressToVerify(theCase) && <AddressChip address={theCase.address} />}
      {progress && <Text variant="bodyMedium">{progress}</Text>}
      <WaitingLine record={theCase} />
      {theCase.unsent && <NotSentChip />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexBasis: 150 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // A name keeps its line, and the amount moves under it when both do not fit.
  name: { flexGrow: 1, flexShrink: 1 },
});
