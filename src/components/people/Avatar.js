import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';

/** @param {string} name */
function initials(name) {
  const letters = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

/**
 * A person's initials. Screen readers skip it, so the name must stand beside it.
 * @param {{ name: string | null | undefined, size?: number }} props
 */
export function Avatar({ name, size = 40 }) {
  const { colors } = useAppTheme();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.secondaryContainer,
  };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Text variant="labelLarge" allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
        {initials(name ?? '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
