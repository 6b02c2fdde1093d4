import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CouncilLogo } from '../../components/CouncilLogo';
import { Muted } from '../../components/Muted';
import { limitedGrowth, space, useAppTheme } from '../../components/theme/theme';
import { useMembership } from '../../data/actor';
import { serverUrl } from '../../data/server-address';

/** Who is signed in, under which title, and for which council. */
export function Letterhead() {
  const { colors } = useAppTheme();
  const { council, fullName, title } = useMembership();
  return (
    <View style={styles.row}>
      <CouncilLogo
        name={council.name}
        uri={council.logoUrl && serverUrl(council.logoUrl)}
        size={64}
        besideName
      />
      <View style={styles.names}>
        <Text variant="labelLarge" style={{ color: colors.tertiary }}>
          {title}
        </Text>
        <Text variant="headlineSmall" {...limitedGrowth}>
          {fullName}
        </Text>
        <Muted>{council.name}</Muted>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1 },
});
