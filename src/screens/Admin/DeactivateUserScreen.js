import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Callout, ErrorCallout } from '../../components/layout/Callout';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { PersonHeading } from '../../components/people/PersonHeading';
import { Screen } from '../../components/layout/Screen';
import { useActor } from '../../data/session/actor';
import { useChangeUser, useUser } from '../../data/queries/users';
import { useT } from '../../i18n/translate';
import { HandOver } from './HandOver';
import { WhenLoaded } from './WhenLoaded';

/** @param {{ route: { params: { id: string } } }} props */
export function DeactivateUserScreen({ route }) {
  const { id } = route.params;
  const t = useT();
  const navigation = useNavigation();
  const isSelf = useActor().id === id;
  const query = useUser(id);
  const change = useChangeUser(id);
  const [handOverTo, setHandOverTo] = useState(/** @type {string | undefined} */ (undefined));
  const title = t('users.deactivate.title');

  const deactivate = () =>
    change.mutate(
      { active: false, handOverTo },
      {
        onSuccess({ fullName: name, gender }) {
          showMessage(t(`users.deactivate.done.${gender}`, { name }));
          navigation.goBack();
        },
      },
    );

  return (
    <WhenLoaded title={title} query={query}>
      {(user) => (
        <Screen
          title={title}
          footer={change.error && <ErrorCallout error={change.error} />}
          mainAction={{
            label: t(handOverTo ? 'users.deactivate.withHandOver' : 'users.deactivate.confirm'),
            destructive: true,
            loading: change.isPending,
            onPress: deactivate,
          }}
        >
          <PersonHeading {...user} />
          <Muted variant="bodyLarge">{t('users.deactivate.effect')}</Muted>
          {isSelf && <Callout tone="warning">{t('users.deactivate.self')}</Callout>}
          <HandOver userId={id} value={handOverTo} onChange={setHandOverTo} />
        </Screen>
      )}
    </WhenLoaded>
  );
}
