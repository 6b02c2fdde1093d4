import { mdiBellOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { NotificationSummary } from '../../components/NotificationSummary';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { EmptyState, WithoutRows } from '../../components/layout/States';
import { space } from '../../components/theme/theme';
import { useNotifications } from '../../data/queries/notifications';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { PushInvitation } from '../Notifications/PushInvitation';
import { useOpenNotification } from '../Notifications/useOpenNotification';

const SHOWN = 5;

export function RecentNotifications() {
  const t = useT();
  const navigation = useNavigation();
  const list = useNotifications(useLanguage());
  const open = useOpenNotification();
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Notifications'),
  };

  return (
    <View style={styles.stack}>
      <Section title={t('notifications.recent')} action={seeAll}>
        {list.items.slice(0, SHOWN).map((notification) => (
          <Row
            key={notification.id}
            onPress={() => open(notification)}
            trailing={null}
            testID="recent-notification"
          >
            <NotificationSummary notification={notification} />
          </Row>
        ))}
        {list.items.length === 0 && (
          <WithoutRows list={list}>
            <EmptyState
              icon={mdiBellOutline}
              title={t('notifications.empty')}
              body={t('notifications.emptyHint')}
            />
          </WithoutRows>
        )}
      </Section>
      <PushInvitation untilAsked />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.lg } });
