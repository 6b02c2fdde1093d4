import { mdiAlertCircleOutline } from '@mdi/js';
import { Screen } from '../components/layout/Screen';
import { EmptyState } from '../components/layout/States';
import { useT } from '../i18n/translate';

/** @param {{ onRetry: () => void }} props */
export function CrashScreen({ onRetry }) {
  const t = useT();
  return (
    <Screen
      title={t('common.productName')}
      mainAction={{ label: t('common.retry'), onPress: onRetry }}
    >
      <EmptyState
        icon={mdiAlertCircleOutline}
        title={t('common.crashed')}
        body={t('common.crashedHint')}
      />
    </Screen>
  );
}
