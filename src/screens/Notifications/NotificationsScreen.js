import { mdiBellOutline, mdiCheckAll } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_UNREAD_COUNT } from '../../../domain/notification-schemas.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { Segments } from '../../components/controls/Segments';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Muted } from '../../components/text/Muted';
import { NotificationSummary } from '../../components/NotificationSummary';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { space, touchTarget } from '../../components/theme/theme';
import {
  useForgetLaterPages,
  useMarkRead,
  useNotifications,
  useNotificationsToActOn,
} from '../../data/queries/notifications';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { PushInvitation } from './PushInvitation';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const t = useT();
  const language = useLanguage();
  const [shown, setShown] = useState(/** @type {'all' | 'needsAction'} */ ('all'));
  const all = useNotifications(language);
  const toActOn = useNotificationsToActOn(language, shown === 'needsAction');
  const list = shown === 'all' ? all : toActOn;
  const open = useOpenNotification();
  const markRead = useMarkRead();
  useForgetLaterPages();
  const { items, unread } = all;

  function standing() {
    if (unread === 0) return t('notifications.allRead');
    if (unread < MAX_UNREAD_COUNT) return t('notifications.unreadCount', { count: unread });
    return t('notifications.manyUnread');
  }

  const empty = {
    all: {
      icon: mdiBellOutline,
      title: t('notifications.empty'),
      body: t('notifications.emptyHint'),
    },
    needsAction: {
      icon: mdiCheckAll,
      title: t('notifications.nothingToDo'),
      body: t('notifications.nothingToDoHint'),
    },
  };

  const header = (
    <View style={styles.header}>
      <PushInvitation />
      <ErrorCallout error={markRead.error} />
      {items.length > 0 && (
        <Segments
          label={t('notifications.show')}
          options={[
            { value: 'all', label: t('notifications.all') },
            { value: 'needsAction', label: t('notifications.needsAction') },
          ]}
          value={shown}
          onChange={setShown}
        />
      )}
      {items.length > 0 && shown === 'all' && (
        <View style={styles.standing}>
          <Muted>{standing()}</Muted>
          {unread > 0 && (
            <ActionButton
              compact
              icon={mdiCheckAll}
              label={t('notifications.markAllRead')}
              onPress={() => markRead.mutate({ upTo: items[0].id })}
            />
          )}
        </View>
      )}
    </View>
  );

  return (
    <Screen title={t('notifications.title')} scroll={false} onRefresh={list.refetch}>
      <PagedList
        list={list}
        header={header}
        renderItem={(notification) => <NotificationSummary notification={notification} />}
        onOpen={open}
        rowTestID="notification"
        empty={empty[shown]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: touchTarget,
  },
});
