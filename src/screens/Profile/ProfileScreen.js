import { mdiLogout } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { FieldFrame } from '../../components/form/FieldFrame';
import { LanguageSwitch } from '../../components/controls/LanguageSwitch';
import { PersonHeading } from '../../components/people/PersonHeading';
import { DetailRow, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { APP_VERSION } from '../../data/http/app-version';
import { useCan, useMembership } from '../../data/session/actor';
import { deletionRequestsKey } from '../../data/queries/deletion-requests';
import { devicesKey } from '../../data/queries/devices';
import { invalidate } from '../../data/queries/queries';
import { useDraftCount } from '../../data/queries/unfinished-work';
import { countUnsentWork, saveLanguage, signOut, useSession } from '../../data/session/session';
import { reportError } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';
import { Devices } from './Devices';
import { ErrorLog } from './ErrorLog';
import { PersonalData } from './PersonalData';

const NOTHING_LEFT = { changes: 0, drafts: 0 };

function Language() {
  const t = useT();
  const [saved, setSaved] = useState(true);
  return (
    <Section padded>
      <FieldFrame
        label={t('common.language')}
        hint={t(saved ? 'profile.languageHint' : 'profile.languageNotSaved')}
      >
        <LanguageSwitch
          onChange={(language) =>
            saveLanguage(language).then(
              () => setSaved(true),
              (error) => {
                reportError('language.save', error);
                setSaved(false);
              },
            )
          }
        />
      </FieldFrame>
    </Section>
  );
}

export function ProfileScreen() {
  const t = useT();
  const navigation = useNavigation();
  const { user } = useSession();
  const membership = useMembership();
  const { council } = membership;
  const collects = useCan('finance.collect');
  const draftCount = useDraftCount();
  const [left, setLeft] = useState(NOTHING_LEFT);

  async function leave() {
    const changes = await countUnsentWork();
    const drafts = (await draftCount.refetch()).data ?? 0;
    if (changes + drafts > 0) setLeft({ changes, drafts });
    else await signOut();
  }

  const warnings = [
    left.changes > 0 && t('profile.unsent.title', { count: left.changes }),
    left.drafts > 0 && t('profile.unsent.drafts', { count: left.drafts }),
  ].filter(Boolean);

  const switchCouncil = (user?.memberships.length ?? 0) > 1 && (
    <ActionButton
      label={t('profile.switch')}
      accessibilityLabel={t('profile.switchCouncil')}
      onPress={() => navigation.navigate('CouncilPicker')}
    />
  );

  return (
    <Screen
      title={t('common.profile')}
      onRefresh={() => invalidate([devicesKey, deletionRequestsKey])}
      mainAction={{ label: t('profile.signOut'), icon: mdiLogout, onPress: leave }}
    >
      <PersonHeading {...membership} active />
      <Section>
        <DetailRow label={t('admin.email')}>{user?.email}</DetailRow>
        <DetailRow label={t('admin.role')}>{membership.roleName}</DetailRow>
        <DetailRow label={t('admin.councilLabel')} trailing={switchCouncil}>
          {council.name}
        </DetailRow>
        {collects && (
          <Row title={t('payments.own.title')} onPress={() => navigation.navigate('OwnPayments')} />
        )}
      </Section>
      <Language />
      <Section title={t('profile.help')}>
        <Row description={t('profile.supportNote')} />
        {council.supportContact && (
          <DetailRow label={t('admin.council.supportContact.label')}>
            {council.supportContact}
          </DetailRow>
        )}
        <DetailRow label={t('phones.version')}>{APP_VERSION}</DetailRow>
        <ErrorLog />
      </Section>
      <Devices />
      <PersonalData />
      <ConfirmDialog
        visible={warnings.length > 0}
        title={warnings.join(', ')}
        message={t('profile.unsent.message')}
        confirmLabel={t('profile.unsent.confirm')}
        dismissLabel={t('profile.unsent.stay')}
        destructive
        onConfirm={signOut}
        onDismiss={() => setLeft(NOTHING_LEFT)}
      />
    </Screen>
  );
}
