import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What the person sees in their list of signed-in devices. A browser gives its own name. */
export function deviceName() {
  return (Constants.deviceName ?? Platform.OS).slice(0, 100);
}
