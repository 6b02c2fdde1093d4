import { useNavigation } from '@react-navigation/native';
import { Bell } from '../components/controls/Bell';
import { useNotifications } from '../data/queries/notifications';
import { useLanguage } from '../i18n/language';

/** Stands in the masthead of every tab. */
export function NotificationBell() {
  const navigation = useNavigation();
  const { unread } = useNotifications(useLanguage());
  return <Bell unread={unread} onPress={() => navigation.navigate('Notifications')} />;
}
