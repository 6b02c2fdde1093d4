import { useNavigation } from '@react-navigation/native';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { DeletionEffects } from '../../components/people/DeletionEffects';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { Screen } from '../../components/layout/Screen';
import { useCouncil } from '../../data/session/actor';
import { useRequestDeletion } from '../../data/queries/deletion-requests';
import { useT } from '../../i18n/translate';

export function RequestDeletionScreen() {
  const t = useT();
  const navigation = useNavigation();
  const council = useCouncil();
  const request = useRequestDeletion();

  function onSuccess() {
    showMessage(t('profile.deletion.sent'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={request.error && <ErrorCallout error={request.error} />}
      mainAction={{
        label: t('profile.deletion.send'),
        destructive: true,
        loading: request.isPending,
        onPress: () => request.mutate(undefined, { onSuccess }),
      }}
    >
      <Muted variant="bodyLarge">{t('profile.deletion.intro', { council: council.name })}</Muted>
      <DeletionEffects />
    </Screen>
  );
}
