import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Callout } from '../../components/layout/Callout';
import { restoreSession, useSession } from '../../data/session/session';
import { useT } from '../../i18n/translate';

/** Why someone who was signed in stands at Sign in. */
export function EndedNotice() {
  const t = useT();
  const { endedBecause } = useSession();
  const isUnreadable = endedBecause === 'unreadable';

  // The system may have started the app behind a locked screen.
  useEffect(() => {
    if (!isUnreadable) return undefined;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') restoreSession();
    });
    return () => watch.remove();
  }, [isUnreadable]);

  if (!endedBecause) return null;
  const retry = isUnreadable ? { label: t('common.retry'), onPress: restoreSession } : undefined;
  return (
    <Callout tone="warning" action={retry}>
      {t(`signIn.ended.${endedBecause}`)}
    </Callout>
  );
}
