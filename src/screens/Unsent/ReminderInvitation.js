import { mdiBellRingOutline } from '@mdi/js';
import { Callout } from '../../components/layout/Callout';
import { useSyncStatus } from '../../data/outbox/sync-status';
import { useReminderPermission } from '../../data/queries/reminder';
import { useT } from '../../i18n/translate';

function Invitation() {
  const t = useT();
  const { permission, ask } = useReminderPermission();
  if (permission !== 'can_ask') return null;
  return (
    <Callout
      icon={mdiBellRingOutline}
      action={{ label: t('phones.reminder.turnOn'), onPress: ask }}
    >
      {t('phones.reminder.why')}
    </Callout>
  );
}

/** Offered while work is stuck on the phone, which is when the reason is plain. */
export function ReminderInvitation() {
  const { waiting, online } = useSyncStatus();
  return waiting > 0 && !online ? <Invitation /> : null;
}
