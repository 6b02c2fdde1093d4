import { Linking } from 'react-native';
import { showMessage } from '../../components/layout/messages';
import { useAbout } from '../../data/queries/about';
import { reportError } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';

/** The action that opens the office's privacy policy in the browser, if the office has one. */
export function usePrivacyPolicy() {
  const t = useT();
  const { privacyPolicyUrl: url } = useAbout();
  if (!url) return null;
  const onPress = () =>
    Linking.openURL(url).catch((error) => {
      reportError('policy.open', error);
      showMessage(t('profile.policy.readAt', { url }));
    });
  return { label: t('profile.policy.title'), onPress };
}
