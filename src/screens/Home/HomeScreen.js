/** @import { Scope } from '../../components/lists/ScopeSwitch' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScopeSwitch } from '../../components/lists/ScopeSwitch';
import { Screen } from '../../components/layout/Screen';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { dismissHandIn } from '../../data/session/session';
import { heldKey } from '../../data/queries/held-records';
import { notificationsKey } from '../../data/queries/notifications';
import { invalidate } from '../../data/queries/queries';
import { useNow } from '../../i18n/clock';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { HandInNotice } from '../Held/HandInNotice';
import { HeldNotice } from '../Held/HeldNotice';
import { Letterhead } from './Letterhead';
import { NextTasks } from './NextTasks';
import { RecentNotifications } from './RecentNotifications';
import { TaskCounts } from './TaskCounts';
import { tasksKey } from '../../data/queries/tasks';

export function HomeScreen() {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const isWide = useIsWide();
  const seesOffice = useCan('task.view_all');
  const [chosen, setChosen] = useState(/** @type {Scope} */ ('office'));
  const scope = seesOffice ? chosen : 'mine';

  return (
    <Screen
      title={t('home.title')}
      subtitle={format.longDate(now)}
      onRefresh={() => invalidate([tasksKey, notificationsKey, heldKey])}
      wide
    >
      <View style={[styles.stack, isWide && styles.head]}>
        <View style={isWide && styles.major}>
          <Letterhead />
        </View>
        {seesOffice && (
          <View style={isWide && styles.minor}>
            <ScopeSwitch value={scope} onChange={setChosen} />
          </View>
        )}
      </View>
      <HandInNotice action={{ label: t('offline.dismiss'), onPress: dismissHandIn }} />
      <HeldNotice />
      <TaskCounts scope={scope} />
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={isWide && styles.major}>
          <NextTasks scope={scope} />
        </View>
        <View style={isWide && styles.minor}>
          <RecentNotifications />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xxl, paddingVertical: space.sm },
  columns: { flexDirection: 'row', gap: space.xxl },
  major: { flex: 3 },
  minor: { flex: 2 },
});
