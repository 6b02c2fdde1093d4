import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../i18n/translate';
import { useAppTheme } from './theme/theme';

/**
 * A council's logo, kept on disk under its address. Without one, or when it fails to load, the
 * council's name stands instead, unless the screen already shows it (`besideName`).
 * @param {{ name: string, uri: string | null | undefined, size?: number, besideName?: boolean }} props
 */
export function CouncilLogo({ name, uri, size = 48, besideName }) {
  const t = useT();
  const { colors } = useAppTheme();
  const [failedUri, setFailedUri] = useState('');
  if (!uri || uri === failedUri) {
    return besideName ? null : <Text variant="titleLarge">{name}</Text>;
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors.logoGround, borderRadius: size / 4 }]}>
      <Image
        source={{ uri }}
        cachePolicy="memory-disk"
        contentFit="contain"
        accessibilityLabel={t('common.logoOf', { name })}
        onError={() => setFailedUri(uri)}
        style={{ width: size, height: size }}
        testID="council-logo"
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden' } });
