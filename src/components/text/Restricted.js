import { mdiLockOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { Muted } from './Muted';
import { space, useAppTheme } from '../theme/theme';

/**
 * Stands where the server withheld a value.
 * @param {{ small?: boolean }} props
 */
export function Restricted({ small }) {
  const t = useT();
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Icon source={mdiLockOutline} size={small ? 14 : 16} color={colors.onSurfaceVariant} />
      <Muted variant={small ? 'bodySmall' : 'bodyMedium'}>{t('common.restricted')}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
