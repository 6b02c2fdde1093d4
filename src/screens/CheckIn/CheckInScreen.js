import { mdiCrosshairsGps, mdiMapMarkerOffOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import { positionOf } from '../../../domain/tasks/check-in.js';
import { ErrorCallout } from '../../components/layout/Callout';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, QueryState } from '../../components/layout/States';
import { useCheckIn } from '../../data/outbox/task-changes';
import { useErrorText, useT } from '../../i18n/translate';
import { useBackToTask } from '../TaskDetail/useBackToTask';
import { useTaskInHand } from '../TaskDetail/useTaskInHand';
import { Explanation, FailedCheck } from './CheckInViews';
import { LocationProblem, useLocator } from './useLocator';

/** @param {{ route: { params: { id: string } } }} props */
export function CheckInScreen({ route }) {
  const t = useT();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const query = useTaskInHand(route.params.id);
  const backToTask = useBackToTask(route.params.id);
  const locator = useLocator();
  const checkIn = useCheckIn();
  const task = query.data;
  const failure = checkIn.data?.failure;
  const back = { label: t('tasks.checkIn.back'), onPress: backToTask };

  async function takeCheckIn() {
    checkIn.reset();
    const fix = await locator.locate();
    // Leaving the screen while the phone looks for a position cancels the check-in.
    if (!fix || !task || !navigation.isFocused()) return;
    checkIn.mutate(
      { task, fix },
      {
        onSuccess({ passed }) {
          if (!passed) return;
          AccessibilityInfo.announceForAccessibility(t('tasks.check.passed'));
          backToTask();
        },
      },
    );
  }

  const hasPosition = task && positionOf(task.address) !== null;
  const hasTried = Boolean(failure || locator.problem);
  const locate = {
    label: t(hasTried ? 'common.retry' : 'tasks.checkIn.locate'),
    icon: mdiCrosshairsGps,
    loading: locator.isLocating || checkIn.isPending || checkIn.data?.passed,
    onPress: takeCheckIn,
  };

  return (
    <Screen
      title={t('tasks.checkIn.title')}
      subtitle={task?.caseReference}
      mainAction={task && (hasPosition ? locate : back)}
      secondaryAction={hasTried && back}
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
            return <Explanation address={address.text} isLocating={locator.isLocating} />;
          const { distanceM = null } = checkIn.data ?? {};
          const { accuracyM = null } = checkIn.variables?.fix ?? {};
          return <FailedCheck address={address.text} check={{ failure, distanceM, accuracyM }} />;
        }}
      </QueryState>
    </Screen>
  );
}
