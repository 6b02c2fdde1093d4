/** @import { Scope } from '../../components/lists/ScopeSwitch' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScopeSwitch } from '../../components/lists/ScopeSwitch';
import { Screen } from '../../components/layout/Screen';
import { Muted } from '../../components/text/Muted';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { dismissHandIn } from '../../data/session/session';
import { useHome } from '../../data/queries/home';
import { notificationsKey } from '../../data/queries/notifications';
import { invalidate } from '../../data/queries/queries';
import { useNow } from '../../i18n/clock';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { HandInNotice } from '../Held/HandInNotice';
import { HeldNotice } from '../Held/HeldNotice';
import { CashInHand } from '../Payments/CashInHand';
import { AgentTable } from './AgentTable';
import { LatestVisits } from './LatestVisits';
import { Letterhead } from './Letterhead';
import { MonthTotals } from './MonthTotals';
import { NextTasks } from './NextTasks';
import { RecentNotifications } from './RecentNotifications';
import { TaskCounts } from './TaskCounts';
import { Waiting } from './Waiting';
import { tasksKey } from '../../data/queries/tasks';

export function HomeScreen() {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const isWide = useIsWide();
  const seesOffice = useCan('task.view_all');
  const [chosen, setChosen] = useState(/** @type {Scope} */ ('office'));
  const scope = seesOffice ? chosen : 'mine';
  const { list, counts, overview, has, hasOverview } = useHome(scope);
  const failed = list.serverFailed;
  // Tasks lead the page only for those who hold some or follow the office's, or have nothing else.
  const tasksLead = seesOffice || Boolean(counts?.open) || !hasOverview;
  const countsCopy = has.agents || has.casesWithoutTask || has.addressesToVerify;
  const waitsAside = isWide && tasksLead;
  const waiting = <Waiting overview={overview} has={has} />;

  return (
    <Screen
      title={t('home.title')}
      subtitle={format.longDate(now)}
      onRefresh={() => invalidate([tasksKey, notificationsKey])}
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
      <HeldNotice count={overview.heldRecords} />
      <CashInHand />
      <TaskCounts scope={scope} counts={counts} slim={!tasksLead} />
      {failed && countsCopy && <Muted variant="bodySmall">{t('home.ofCopy')}</Muted>}
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={[styles.stack, isWide && styles.major]}>
          {has.agents && overview.agents && <AgentTable agents={overview.agents} />}
          {!waitsAside && waiting}
          {tasksLead && <NextTasks scope={scope} list={list} />}
          {has.month && <MonthTotals month={overview.month} failed={failed} />}
          {has.latestVisits && <LatestVisits cases={overview.latestVisits} failed={failed} />}
        </View>
        <View style={[styles.stack, isWide && styles.minor]}>
          {waitsAside && waiting}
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
