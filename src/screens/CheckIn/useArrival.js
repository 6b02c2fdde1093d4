import { useEffect, useEffectEvent, useState } from 'react';
import { useDraft } from '../../data/drafts';
import { isLocationAllowed } from '../../device/location';

/**
 * After "I'm here", takes the check-in without another tap, provided that this person has read the
 * explanation on this device and that the system will not ask for permission.
 * @param {{ arrives: boolean, isReady: boolean, takeCheckIn: () => unknown }} screen
 */
export function useArrival({ arrives, isReady, takeCheckIn }) {
  /** @type {ReturnType<typeof useDraft<true>>} */
  const explained = useDraft('location-explained');
  const [isDecided, setDecided] = useState(!arrives);

  const decide = useEffectEvent((/** @type {boolean} */ isAllowed) => {
    setDecided(true);
    if (isAllowed && explained.draft) takeCheckIn();
  });
  const canDecide = !isDecided && isReady && explained.ready;
  useEffect(() => {
    let isCurrent = canDecide;
    if (canDecide) isLocationAllowed().then((isAllowed) => isCurrent && decide(isAllowed));
    return () => {
      isCurrent = false;
    };
  }, [canDecide]);

  return { isDecided, markExplained: () => explained.save(true) };
}
