import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js';
import { Linking } from 'react-native';
import { Callout } from '../../components/layout/Callout';
import { usePushPermission } from '../../data/live/push';
import { useT } from '../../i18n/translate';
import { ReminderInvitation } from '../Unsent/ReminderInvitation';

/**
 * Explains push before the system asks, since the system asks only once or twice.
 * @param {{ untilAsked?: boolean }} props `untilAsked` takes a refusal as final
 */
export function PushInvitation({ untilAsked }) {
  const t = useT();
  const { permission, wasAsked, ask } = usePushPermission();
  if (permission === 'unavailable') return <ReminderInvitation />;
  if (permission === 'can_ask' && !(untilAsked && wasAsked)) {
    const action = { label: t('notifications.push.turnOn'), onPress: ask };
    return (
      <Callout icon={mdiBellRingOutline} action={action}>
        {t('notifications.push.why')}
      </Callout>
    );
  }
  if (permission !== 'blocked' || untilAsked) return null;
  const action = {
    label: t('notifications.push.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  return (
    <Callout tone="neutral" icon={mdiBellOffOutline} action={action}>
      {t('notifications.push.off')}
    </Callout>
  );
}
