/** @import { Gender } from '../../domain/fields.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../i18n/translate';
import { Avatar } from './Avatar';
import { StatusChip } from './StatusChip';
import { limitedGrowth, space, useAppTheme } from './theme/theme';

/**
 * The word agrees with the person's gender.
 * @param {{ gender: Gender, active: boolean }} props
 */
export function PersonStatusChip({ gender, active }) {
  const t = useT();
  const label = t(`users.status.${active ? 'active' : 'deactivated'}.${gender}`);
  return <StatusChip tone={active ? 'success' : 'neutral'} label={label} />;
}

/** @param {{ fullName: string, title: string, gender: Gender, active: boolean }} props */
export function PersonHeading({ fullName, title, gender, active }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Avatar name={fullName} size={64} />
      <View style={styles.names}>
        <Text variant="labelLarge" style={{ color: colors.tertiary }}>
          {title}
        </Text>
        <Text variant="headlineSmall" {...limitedGrowth}>
          {fullName}
        </Text>
        <PersonStatusChip gender={gender} active={active} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1, gap: 2 },
});
