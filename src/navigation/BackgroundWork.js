import { useEffect } from 'react';
import { useRestrictedDrafts } from '../data/case-drafts';
import { useLiveUpdates } from '../data/live/live';
import { usePushRegistration } from '../data/live/push';
import { keepAppFiles } from '../device/keep-app-files';
import { nameChannels } from '../device/push';
import { reportAs } from '../device/report-error.js';
import { useLanguage } from '../i18n/language';
import { useT } from '../i18n/translate';
import { useFollowPushTap } from './pushTaps';

/** Mounted once while someone is signed in, after `navigationRef` is ready. */
export function BackgroundWork() {
  const t = useT();
  useLiveUpdates();
  useRestrictedDrafts();
  usePushRegistration(useLanguage());
  useFollowPushTap();
  useEffect(() => {
    // Without its channels, Android files a push under a general one.
    nameChannels({
      activity: t('notifications.push.activity'),
      progress: t('notifications.push.progress'),
      reminders: t('notifications.push.reminders'),
    }).catch(reportAs('push.channels'));
  }, [t]);
  useEffect(() => {
    // Without it the app still works, and needs a network only to be opened.
    keepAppFiles().catch(reportAs('app.keepFiles'));
  }, []);
  return null;
}
