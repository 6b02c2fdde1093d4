import { useState } from 'react';
import { View } from 'react-native';
import { CODE_LENGTH, signInAnswer } from '../../../domain/accounts/account-schemas.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { clearMessage, showMessage } from '../../components/layout/messages';
import { requestCode, verifyCode } from '../../data/session/session';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { HandInNotice } from '../Held/HandInNotice';
import { CodeInput } from './CodeInput';
import { SignInPage } from './SignInPage';

/**
 * A typed code is sent at its last digit. A link's code waits for a tap, because mail scanners open
 * links, and would spend it.
 * @param {{ email: string, linkCode: string, onBack: () => void }} props
 */
export function CodeStep({ email, linkCode, onBack }) {
  const t = useT();
  const language = useLanguage();
  const [code, setCode] = useState(linkCode);
  const [busy, setBusy] = useState(/** @type {'verifying' | 'resending' | null} */ (null));
  const [failure, setFailure] = useState(/** @type {unknown} */ (null));
  const fromLink = linkCode !== '' && code === linkCode;

  /** @type {(what: NonNullable<typeof busy>, call: () => Promise<unknown>) => Promise<void>} */
  async function attempt(what, call) {
    if (busy) return;
    setFailure(null);
    setBusy(what);
    await call().catch(setFailure);
    setBusy(null);
  }

  /** @param {string} entered */
  function verify(entered) {
    const answer = signInAnswer.safeParse({ email, code: entered });
    if (!answer.success)
      return setFailure(entered ? answer.error.issues[0].message : 'code_format');
    clearMessage();
    return attempt('verifying', () => verifyCode(answer.data));
  }

  const resend = () =>
    attempt('resending', async () => {
      await requestCode({ email, language });
      setCode('');
      showMessage(t('signIn.resent'));
    });

  /** @param {string} digits */
  function type(digits) {
    setCode(digits);
    setFailure(null);
    if (digits.length === CODE_LENGTH && digits !== code) verify(digits);
  }

  return (
    <SignInPage
      heading={t(fromLink ? 'signIn.linkTitle' : 'signIn.codeTitle')}
      intro={t(fromLink ? 'signIn.linkIntro' : 'signIn.codeIntro', { email })}
      onBack={onBack}
      action={{
        label: t('signIn.submit'),
        onPress: () => verify(code),
        loading: busy === 'verifying',
      }}
      below={
        <View>
          <ActionButton
            label={t('signIn.resend')}
            onPress={resend}
            loading={busy === 'resending'}
          />
          <ActionButton label={t('signIn.otherEmail')} onPress={onBack} />
        </View>
      }
    >
      <CodeInput code={code} onChange={type} onSubmit={() => verify(code)} autoFocus={!linkCode} />
      <ErrorCallout error={failure} />
      {failure !== null && <HandInNotice />}
    </SignInPage>
  );
}
