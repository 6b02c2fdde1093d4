import { zodResolver } from '@hookform/resolvers/zod';
import { mdiOpenInNew } from '@mdi/js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { signInRequest } from '../../../domain/accounts/account-schemas.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { showRefusal } from '../../components/form/showRefusal';
import { TextField } from '../../components/form/TextField';
import { LanguageSwitch } from '../../components/controls/LanguageSwitch';
import { Muted } from '../../components/text/Muted';
import { isFailure } from '../../data/http/failure.js';
import { requestCode } from '../../data/session/session';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { HandInNotice } from '../Held/HandInNotice';
import { usePrivacyPolicy } from '../Profile/usePrivacyPolicy';
import { EndedNotice } from './EndedNotice';
import { LeftWorkNotice } from './LeftWorkNotice';
import { SignInPage } from './SignInPage';

/** @param {{ email: string, onContinue: (email: string) => void }} props */
export function EmailStep({ email, onContinue }) {
  const t = useT();
  const language = useLanguage();
  const policy = usePrivacyPolicy();
  const form = useForm({ resolver: zodResolver(signInRequest), defaultValues: { email } });
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const [shutOut, setShutOut] = useState('');

  const send = form.handleSubmit(async (values) => {
    try {
      await requestCode({ email: values.email, language });
      onContinue(values.email);
    } catch (failure) {
      showRefusal(form, failure);
      setShutOut(isFailure(failure, 'forbidden', 'not_found') ? values.email : '');
    }
  });

  return (
    <SignInPage
      heading={t('signIn.title')}
      intro={t('signIn.intro')}
      action={{ label: t('signIn.sendCode'), onPress: send, loading: isSubmitting }}
      below={
        <>
          <ActionButton
            label={t('signIn.haveCode')}
            onPress={form.handleSubmit((values) => onContinue(values.email))}
          />
          <LanguageSwitch />
          <Muted style={styles.help}>{t('signIn.noSignUp')}</Muted>
          {policy && <ActionButton icon={mdiOpenInNew} {...policy} />}
        </>
      }
    >
      {!isSubmitted && <EndedNotice />}
      <HandInNotice />
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        // On a phone, the keyboard would cover the choice of language.
        autoFocus={Platform.OS === 'web'}
        onSubmitEditing={() => isSubmitting || send()}
      />
      <ErrorCallout error={errors.root} />
      {shutOut ? <LeftWorkNotice key={shutOut} email={shutOut} /> : null}
    </SignInPage>
  );
}

const styles = StyleSheet.create({ help: { textAlign: 'center' } });
