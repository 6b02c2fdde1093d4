import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { limitedGrowth, space, useAppTheme } from '../theme/theme';

/** @param {{version: string}} props the oldest version that the server wants */
export function UpdateStrip({ version }) {
  const t = useT();
  const { text: color, ground } = useAppTheme().tones.warning;
  return (
    <View aria-live="polite" style={[styles.strip, { backgroundColor: ground }]}>
      <Text variant="labelLarge" {...limitedGrowth} style={[styles.text, { color }]}>
        {t(Platform.OS === 'web' ? 'phones.update.page' : 'phones.update.app', { version })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  text: { textAlign: 'center' },
});
