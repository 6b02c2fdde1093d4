import { useEffect, useRef } from 'react';
import { saveLanguage, useSession } from '../data/session/session';
import { reportAs } from '../device/report-error.js';
import { forgetChoice, setLanguage, unsavedChoice } from '../i18n/language';

/**
 * The account's language follows the person to every device, unless they have just chosen another
 * on this one: at sign-in, or without a connection. That choice is then saved.
 * @param {boolean} isRestored Whether what the device had stored has been read.
 */
export function useAccountLanguage(isRestored) {
  const { user } = useSession();
  const wasSignedIn = useRef(false);
  useEffect(() => {
    if (!isRestored) return;
    // The next person on this device did not make the choice.
    if (!user && wasSignedIn.current) forgetChoice();
    wasSignedIn.current = Boolean(user);
    if (!user) return;

    const choice = unsavedChoice();
    // A failure is tried again when the account is next fetched.
    if (choice && choice !== user.language) saveLanguage(choice).catch(reportAs('language.save'));
    else if (user.language) setLanguage(user.language);
  }, [isRestored, user]);
}
