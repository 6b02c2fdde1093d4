/** @import { PushData } from '../../domain/notification-schemas.js' */
import { useEffect } from 'react';
import { create } from 'zustand';
import { pushData } from '../../domain/notification-schemas.js';
import { showMessage } from '../components/layout/messages';
import { isFirstReport } from '../data/live/tapped-pushes';
import { useCouncil } from '../data/session/actor';
import { chooseCouncil, useSession } from '../data/session/session';
import { onPushTap } from '../device/push';
import { useT } from '../i18n/translate';
import { useOpenNotification } from '../screens/Notifications/useOpenNotification';

/** A tap waits here until someone is signed in, in its council, and the navigator is ready. */
const useHeld = create(() => ({ tap: /** @type {PushData | null} */ (null) }));

function takeTap() {
  const { tap } = useHeld.getState();
  useHeld.setState({ tap: null });
  return tap;
}

/** @param {unknown} data */
async function holdTap(data) {
  const tap = pushData.safeParse(data).data;
  if (tap && (await isFirstReport(tap))) useHeld.setState({ tap });
}

/** For the root of the app: hears taps whoever is signed in, and moves to their council. */
export function usePushTaps() {
  const t = useT();
  const { tap } = useHeld();
  const { user, membership } = useSession();
  useEffect(() => onPushTap(holdTap), []);

  const wanted = user && tap?.councilId;
  const isMember = Boolean(wanted && user?.councilIds.includes(wanted));
  const current = membership?.council.id;
  useEffect(() => {
    if (!wanted || wanted === current) return;
    if (isMember) return void chooseCouncil(wanted).catch(takeTap);
    takeTap();
    showMessage(t('notifications.outOfSight'));
  }, [wanted, current, isMember, t]);
}

/** For the signed-in navigator: opens the tap that waits for this council. */
export function useFollowPushTap() {
  const { tap } = useHeld();
  const council = useCouncil();
  const open = useOpenNotification();
  useEffect(() => {
    const taken = tap?.councilId === council.id && takeTap();
    if (taken) open({ ...taken, id: taken.notificationId });
  });
}
