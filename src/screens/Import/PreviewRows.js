/** @import { ImportRow } from '../../../domain/imports/import-schemas.js' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { OPTIONAL_FIELDS } from '../../../domain/cases/case-fields.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { space, useAppTheme } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useFormat } from '../../i18n/format';
import { useErrorText, useT } from '../../i18n/translate';

/** @param {{ title: string, rows: ImportRow[], total: number, firstRows?: number }} props */
export function PreviewRows({ title, rows, total, firstRows = 20 }) {
  const t = useT();
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  if (total === 0) return null;
  const shown = expanded ? rows : rows.slice(0, firstRows);
  const folded = rows.length - shown.length;
  return (
    <Section title={`${title} · ${format.number(total)}`}>
      {shown.map((row) => (
        <PreviewRow key={row.line} row={row} />
      ))}
      {folded > 0 && (
        <ActionButton
          label={t('imports.showMore', { count: folded })}
          onPress={() => setExpanded(true)}
        />
      )}
      {folded === 0 && total > rows.length && (
        <Row description={t('imports.unlisted', { number: format.number(total - rows.length) })} />
      )}
    </Section>
  );
}

/** @param {{ row: ImportRow }} props */
function PreviewRow({ row: { line, case: values, ...row } }) {
  const errors = row.alreadyImported ? [] : row.errors;
  const t = useT();
  const errorText = useErrorText();
  const format = useFormat();
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const column = isWide && styles.column;
  const amount = errors.length > 0 ? values.amountDue : format.amount(values.amountDue);
  const amountText = (
    <Text variant="bodyMedium" style={[styles.amount, isWide && styles.amountColumn]}>
      {amount}
    </Text>
  );
  return (
    <Row testID="import-row">
      <View style={isWide && styles.across}>
        <View style={[styles.across, isWide ? styles.first : styles.wraps]}>
          <Muted style={styles.line}>{t('imports.line', { line })}</Muted>
          <Text variant="titleSmall" style={isWide ? styles.column : styles.reference}>
            {values.reference}
          </Text>
          {!isWide && amountText}
        </View>
        <View style={column}>
          <Text variant="bodyMedium">{values.debtorName}</Text>
          <Muted>{values.address.text}</Muted>
          {OPTIONAL_FIELDS.filter((name) => values[name]).map((name) => (
            <Muted key={name}>{values[name]}</Muted>
          ))}
        </View>
        <View style={column}>
          <Muted>
            {[values.creditorName, values.court].filter(Boolean).join(isWide ? '\n' : ' · ')}
          </Muted>
        </View>
        {isWide && amountText}
      </View>
      {errors.map((error) => (
        <Text
          variant="bodyMedium"
          key={`${error.field} ${error.code}`}
          style={{ color: colors.error }}
        >
          {error.field
            ? t('imports.fieldError', {
                field: t(`imports.fields.${error.field}`),
                problem: errorText(error, error.params),
              })
            : errorText(error, error.params)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', columnGap: space.md },
  wraps: { flexWrap: 'wrap' },
  reference: { maxWidth: '100%' },
  first: { width: 230 },
  line: { minWidth: 56 },
  column: { flex: 1 },
  amount: {
    marginLeft: 'auto',
    maxWidth: '100%',
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  amountColumn: { width: 130 },
});
