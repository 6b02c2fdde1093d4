import { mdiFileSearchOutline } from '@mdi/js';
import { Screen } from '../components/layout/Screen';
import { EmptyState } from '../components/layout/States';
import { useT } from '../i18n/translate';
import { useOpenTab } from './useOpenTab';

export function NotFoundScreen() {
  const t = useT();
  const openTab = useOpenTab();
  const goHome = () => openTab('Home');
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
