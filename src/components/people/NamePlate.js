/** @import { ReactNode } from 'react' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { limitedGrowth, space, useAppTheme } from '../theme/theme';
import { useRoomForWords } from '../theme/useRoomForWords';

const SURNAME_WIDTH = 176;

/**
 * A person's name under their title, beside a picture or, for want of room, below it.
 * @param {{ picture: ReactNode, fullName: string, title: string, children: ReactNode }} props
 */
export function NamePlate({ picture, fullName, title, children }) {
  const { colors } = useAppTheme();
  const room = useRoomForWords(SURNAME_WIDTH);
  return (
    <View style={styles.row}>
      {picture}
      <View style={[styles.names, room]}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  names: { flexShrink: 1, gap: 2 },
});
