/** @import { Stop } from '../../../domain/rounds/round.js' */
import {
  mdiArrowRight,
  mdiCalendarBlankOutline,
  mdiChevronDown,
  mdiMapMarkerPath,
  mdiNavigationVariantOutline,
  mdiPlus,
} from '@mdi/js';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { date } from '../../../domain/fields.js';
import { hasPosition, isDone, nextStop } from '../../../domain/rounds/round.js';
import { DatePicker } from '../../components/dialogs/DatePickers';
import { AfterFirstPaint } from '../../components/layout/AfterFirstPaint';
import { Screen } from '../../components/layout/Screen';
import { FilterBar, FilterChip } from '../../components/lists/Filters';
import { PagedList } from '../../components/lists/PagedList';
import { useIsWide } from '../../components/theme/useIsWide';
import { useRound } from '../../data/queries/round';
import { useTasks } from '../../data/queries/tasks';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { useOpenMap } from '../TaskDetail/useOpenMap';
import { TaskViews } from '../Tasks/TaskViews';
import { DoorSummary } from './DoorSummary';
import { AddTasksDialog, DoorTasksDialog, StartDialog } from './RoundDialogs';
import { RoundSummary } from './RoundSummary';

/** @param {{ day?: string }} props as the address gives it */
export function RoundView({ day: asked }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const openMap = useOpenMap();
  // Its rows enter the offline copy at once, from which the round is made.
  const list = useTasks({ scope: 'mine', due: 'open' });
  const round = useRound(date.safeParse(asked).data);
  const [dialog, setDialog] = useState(/** @type {'day' | 'start' | 'add' | Stop | null} */ (null));
  const close = () => setDialog(null);

  // A door that has just arrived is shown once it has its place.
  const stops = round.stops.filter(({ place }) => place < Infinity);
  const next = nextStop(stops);
  const starts = stops.filter((stop) => hasPosition(stop) && !isDone(stop));
  const add = { label: t('round.add'), onPress: () => setDialog('add') };
  /** @param {{ id: string }} task */
  const openTask = ({ id }) => navigation.navigate('TaskDetail', { id });

  return (
    <Screen
      wide
      scroll={false}
      title={t('tasks.title')}
      onRefresh={list.refetch}
      mainAction={
        next && {
          label: t('round.nextDoor'),
          icon: mdiArrowRight,
          onPress: () => openTask(next.left[0]),
        }
      }
      secondaryAction={
        next && {
          label: t('round.navigate'),
          icon: mdiNavigationVariantOutline,
          onPress: () => openMap(next.tasks[0].address.text, next.position),
        }
      }
    >
      <FilterBar
        search={
          <View style={isWide && styles.views}>
            <TaskViews value="round" />
          </View>
        }
      >
        <FilterChip
          active
          label={format.day(round.day)}
          accessibilityLabel={`${t('round.day')}, ${format.day(round.day)}`}
          icon={mdiCalendarBlankOutline}
          onPress={() => setDialog('day')}
        />
        <FilterChip {...add} icon={mdiPlus} />
        {starts.length > 1 && (
          <FilterChip
            label={t('round.start')}
            icon={mdiChevronDown}
            onPress={() => setDialog('start')}
          />
        )}
      </FilterBar>
      <AfterFirstPaint>
        <PagedList
          list={{
            items: stops,
            asked: round.day,
            isPending: round.isPending || list.isPending,
            error: list.error,
            refetch: list.refetch,
          }}
          header={stops.length > 0 ? <RoundSummary stops={stops} next={next} /> : undefined}
          renderItem={(stop) => (
            <DoorSummary
              stop={stop}
              number={stops.indexOf(stop) + 1}
              isNext={stop === next}
              day={round.day}
            />
          )}
          onOpen={(stop) => (stop.tasks.length === 1 ? openTask(stop.tasks[0]) : setDialog(stop))}
          empty={{
            icon: mdiMapMarkerPath,
            title: t('round.empty'),
            body: t('round.emptyHint'),
          }}
          rowTestID="round-door"
        />
      </AfterFirstPaint>
      {dialog === 'day' && (
        <DatePicker
          title={t('round.day')}
          day={round.day}
          min={round.today}
          onPick={(day) => navigation.dispatch(CommonActions.setParams({ day }))}
          onDismiss={close}
        />
      )}
      {dialog === 'start' && (
        <StartDialog stops={starts} onChoose={round.startAt} onDismiss={close} />
      )}
      {dialog === 'add' && (
        <AddTasksDialog
          tasks={round.optional}
          added={round.added}
          onSave={round.setAdded}
          onDismiss={close}
        />
      )}
      {dialog && typeof dialog === 'object' && (
        <DoorTasksDialog stop={dialog} onOpen={openTask} onDismiss={close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { width: 340 },
});
