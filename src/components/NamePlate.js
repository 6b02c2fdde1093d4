/** @import { ReactNode } from 'react' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { limitedGrowth, space, useAppTheme } from './theme/theme';

/**
 * A person's name under their title, beside a picture.
 * @param {{ picture: ReactNode, fullName: string, title: string, children: ReactNode }} props
 */
export function NamePlate({ picture, fullName, title, children }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.names}>
        <Text variant="labelLarge" style={{ color: colors.tertiary }}>
          {title}
        </Text>
        <Text variant="headlineSmall" {...limitedGrowth}>
          {fullName}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1, gap: 2 },
});
