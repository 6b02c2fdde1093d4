import { mdiCrosshairsGps, mdiMapMarkerOffOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import { positionOf } from '../../../domain/tasks/check-in.js';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, QueryState } from '../../components/layout/States';
import { useCheckIn } from '../../data/outbox/task-changes';
import { useErrorText, useT } from '../../i18n/translate';
import { useBackToTask } from '../TaskDetail/useBackToTask';
import { useTaskInHand } from '../TaskDetail/useTaskInHand';
import { Explanation, FailedCheck } from './CheckInViews';
import { useArrival } from './useArrival';
import { LocationProblem, useLocator } from './useLocator';

/**
 * With `arrives`, it is the first step of "I'm here": it also starts the task, and leads to the visit.
 * @param {{ route: { params: { id: string, arrives?: boolean } } }} props
 */
export function CheckInScreen({ route }) {
  const { id, arrives = false } = route.params;
  const t = useT();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const query = useTaskInHand(id);
  const backToTask = useBackToTask(id);
  const locator = useLocator();
  const checkIn = useCheckIn();
  const task = query.data;
  const failure = checkIn.data?.failure;
  const back = { label: t('tasks.checkIn.back'), onPress: backToTask };
  const visit = {
    label: t('tasks.step.visit'),
    onPress: () => navigation.dispatch(StackActions.replace('RecordVisit', { id })),
  };
  const onward = arrives ? visit : back;
  const arrival = useArrival({ arrives, isReady: Boolean(task), takeCheckIn });

  async function takeCheckIn() {
    checkIn.reset();
    const fix = await locator.locate();
    // Leaving the screen while the phone looks for a position cancels the check-in.
    if (!fix || !task || !navigation.isFocused()) return;
    checkIn.mutate(
      { task, fix, starts: arrives },
      {
        onSuccess({ passed }) {
          if (!passed) return;
          AccessibilityInfo.announceForAccessibility(t('tasks.check.passed'));
          onward.onPress();
        },
      },
    );
  }

  const hasPosition = task && positionOf(task.address) !== null;
  const hasTried = Boolean(failure || locator.problem);
  const isLocating = locator.isLocating || !arrival.isDecided;
  const isSaving = checkIn.isPending || checkIn.data?.passed;
  const locate = {
    label: t(hasTried ? 'common.retry' : 'tasks.checkIn.locate'),
    icon: mdiCrosshairsGps,
    loading: isLocating || isSaving,
    onPress() {
      arrival.markExplained();
      return takeCheckIn();
    },
  };

  return (
    <Screen
      title={t('tasks.checkIn.title')}
      subtitle={task?.caseReference}
      mainAction={task && (hasPosition ? locate : back)}
      secondaryAction={hasTried && onward}
      footer={
        (locator.problem && <LocationProblem problem={locator.problem} />) ??
        (checkIn.error && <ErrorCallout error={checkIn.error} />)
      }
    >
      <QueryState query={query}>
        {({ address }) => {
          if (!hasPosition) {
            return (
              <EmptyState
                icon={mdiMapMarkerOffOutline}
                title={errorText('address_not_verified')}
                body={t('tasks.check.noPosition')}
              />
            );
          }
          if (!failure)
            return (
              <Explanation address={address.text} isLocating={isLocating || Boolean(isSaving)} />
            );
          const { distanceM = null } = checkIn.data ?? {};
          const { accuracyM = null } = checkIn.variables?.fix ?? {};
          return <FailedCheck address={address.text} check={{ failure, distanceM, accuracyM }} />;
        }}
      </QueryState>
    </Screen>
  );
}
