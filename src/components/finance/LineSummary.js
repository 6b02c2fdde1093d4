/** @import { FinanceLine } from '../../../domain/finance/finance-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Muted } from '../text/Muted';
import { Restricted } from '../text/Restricted';
import { StatusChip } from '../text/StatusChip';
import { space } from '../theme/theme';

/**
 * What a row says of one finance line.
 * @param {{ line: FinanceLine, showCase?: boolean }} props
 */
export function LineSummary({ line, showCase }) {
  const t = useT();
  const format = useFormat();
  const isToCome = line.date > useToday();
  const kind = t(`finance.${line.reversesId ? 'reversalOf' : 'kind'}.${line.kind}`);
  const facts = [
    showCase && kind,
    format.date(line.date),
    line.method && t(`finance.method.${line.method}`),
    line.agent && format.person(line.agent),
  ];
  return (
    <>
      <View style={styles.top}>
        <Text variant="titleMedium" style={styles.title}>
          {showCase ? line.caseReference : kind}
        </Text>
        <Text variant="titleMedium" style={styles.amount}>
          {format.amount(line.amount)}
        </Text>
      </View>
      <Muted>{facts.filter(Boolean).join(' · ')}</Muted>
      {line.label ? <Text>{line.label}</Text> : null}
      {line.reversesId && (line.reason === null ? <Restricted /> : <Text>{line.reason}</Text>)}
      {isToCome && <StatusChip tone="warning" label={t('finance.line.toCome')} />}
      {line.reversedById && <StatusChip tone="neutral" label={t('finance.line.reversed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { maxWidth: '100%' },
  amount: { marginLeft: 'auto', maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
