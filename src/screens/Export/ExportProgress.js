/** @import { ExportJob } from '../../../domain/exports/export-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Muted } from '../../components/text/Muted';
import { space } from '../../components/theme/theme';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ job: Pick<ExportJob, 'scope' | 'rowsWritten' | 'rowCount'> }} props */
export function ExportProgress({ job: { scope, rowsWritten, rowCount } }) {
  const t = useT();
  const format = useFormat();
  const text = rowCount
    ? t(scope === 'reports' ? 'documents.progress' : 'finance.export.progress', {
        done: format.number(rowsWritten),
        all: format.number(rowCount),
      })
    : t('finance.export.preparing');
  return (
    <View style={styles.block}>
      <Muted>{text}</Muted>
      <View style={styles.bar}>
        <ProgressBar aria-label={text} progress={rowCount ? rowsWritten / rowCount : 0} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.xs }, bar: { height: 4 } });
