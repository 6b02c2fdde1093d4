import { mdiFileSearchOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { Screen } from '../components/layout/Screen';
import { EmptyState } from '../components/layout/States';
import { useT } from '../i18n/translate';

export function NotFoundScreen() {
  const t = useT();
  const navigation = useNavigation();
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <Screen
      title={t('common.notFound')}
      mainAction={{ label: t('common.goHome'), onPress: goHome }}
    >
      <EmptyState
        icon={mdiFileSearchOutline}
        title={t('common.noSuchPage')}
        body={t('common.notFoundHint')}
      />
    </Screen>
  );
}
