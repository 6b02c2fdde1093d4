import { useNavigation } from '@react-navigation/native';

/** Opens a tab, and closes the screens that lie over the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  /** @param {'Home' | 'Tasks' | 'Records'} screen @param {object} [params] */
  return (screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true });
}
