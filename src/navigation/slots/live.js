import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Bell } from '../../components/Bell';
import { useLiveUpdates } from '../../data/live';
import { useNotifications } from '../../data/notifications';
import { usePushRegistration } from '../../data/push';
import { nameChannels } from '../../device/push';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { useFollowPushTap } from '../pushTaps';

/** Stands in the masthead of every tab. */
export function NotificationBell() {
  const navigation = useNavigation();
  const { unread } = useNotifications(useLanguage());
  return <Bell unread={unread} onPress={() => navigation.navigate('Notifications')} />;
}

/** Mounted once while someone is signed in, after `navigationRef` is ready. */
export function LiveRoot() {
  const t = useT();
  useLiveUpdates();
  usePushRegistration(useLanguage());
  useFollowPushTap();
  useEffect(() => {
    // Without its channels, Android files a push under a general one.
    nameChannels({
      activity: t('notifications.push.activity'),
      reminders: t('notifications.push.reminders'),
    }).catch(() => {});
  }, [t]);
  return null;
}
