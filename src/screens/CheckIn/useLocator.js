/** @import { LocationProblem as Problem } from '../../device/location' */
import { useState } from 'react';
import { Platform } from 'react-native';
import { MAX_ACCURACY_M } from '../../../domain/tasks/check-in.js';
import { Callout } from '../../components/layout/Callout';
import { openLocationSettings, takeFix } from '../../device/location';
import { useErrorText, useT } from '../../i18n/translate';

const SAMPLING = { timeoutMs: 20_000, enoughM: MAX_ACCURACY_M };

/** @type {Problem[]} */
const MENDED_IN_SETTINGS = ['location_denied', 'location_approximate'];

/** Takes one fix at a time. `locate` resolves to null when it sets `problem`. */
export function useLocator() {
  const [isLocating, setLocating] = useState(false);
  const [problem, setProblem] = useState(/** @type {Problem | null} */ (null));

  async function locate() {
    setProblem(null);
    setLocating(true);
    const reading = await takeFix(SAMPLING);
    setLocating(false);
    if ('fix' in reading) return reading.fix;
    setProblem(reading.problem);
    return null;
  }

  return { locate, isLocating, problem };
}

/** @param {{ problem: Problem | null }} props */
export function LocationProblem({ problem }) {
  const t = useT();
  const errorText = useErrorText();
  if (!problem) return null;
  const onPress = MENDED_IN_SETTINGS.includes(problem) && openLocationSettings;
  const action = onPress ? { label: t('tasks.checkIn.openSettings'), onPress } : undefined;
  // Without Google Play services the library reports no error, and no position ever comes.
  const mayLackServices = Platform.OS === 'android' && problem === 'location_timeout';
  return (
    <Callout tone="warning" action={action}>
      {errorText(problem) + (mayLackServices ? ` ${t('tasks.checkIn.needsPlayServices')}` : '')}
    </Callout>
  );
}
