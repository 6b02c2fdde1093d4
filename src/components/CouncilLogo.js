import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n/translate';
import { useAppTheme } from './theme/theme';

/**
 * A council's logo, kept on disk under its address. Without one, or when it fails to load,
 * nothing is drawn, so the council's name must stand beside it.
 * @param {{ name: string, uri: string | null | undefined, size?: number }} props
 */
export function CouncilLogo({ name, uri, size = 48 }) {
  const t = useT();
  const { colors } = useAppTheme();
  const [failedUri, setFailedUri] = useState('');
  if (!uri || uri === failedUri) return null;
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
