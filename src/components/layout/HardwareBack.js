import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Makes Android's Back button do what the masthead's arrow does, instead of leaving the screen.
 * @param {{ onPress: () => void }} props
 */
export function HardwareBack({ onPress }) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => listener.remove();
    }, [onPress]),
  );
  return null;
}
