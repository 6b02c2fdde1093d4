/** @import { LocationProblem as Problem } from '../../device/location' */
import { useState } from 'react';
import { Callout } from '../../components/layout/Callout';
import { openLocationSettings, takeFix } from '../../device/location';
import { useErrorText, useT } from '../../i18n/translate';

const FIX_TIMEOUT_MS = 20_000;

/** @type {Problem[]} */
const MENDED_IN_SETTINGS = ['location_denied', 'location_approximate'];

/** Takes one fix at a time. `locate` resolves to null when it sets `problem`. */
export function useLocator() {
  const [isLocating, setLocating] = useState(false);
  const [problem, setProblem] = useState(/** @type {Problem | null} */ (null));

  async function locate() {
    setProblem(null);
    setLocating(true);
    const reading = await takeFix(FIX_TIMEOUT_MS);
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
  return (
    <Callout tone="warning" action={action}>
      {errorText(problem)}
    </Callout>
  );
}
