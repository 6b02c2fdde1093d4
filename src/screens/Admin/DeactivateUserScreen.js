import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { PersonHeading } from '../../components/people/PersonHeading';
import { Screen } from '../../components/layout/Screen';
import { useActor } from '../../data/session/actor';
import { useChangeUser, useUser } from '../../data/queries/users';
import { useT } from '../../i18n/translate';
import { LeftoverTasks, SuccessorField, useLeftoverTasks } from './HandOver';
import { usePowersOver } from './usePowersOver';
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
  const leftovers = useLeftoverTasks(id);
  const { mayReactivate } = usePowersOver(query.data?.roleId);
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
          footer={
            (leftovers.hasAny || change.error) && (
              <>
                {leftovers.hasAny && (
                  <SuccessorField
                    leftovers={leftovers}
                    value={handOverTo}
                    onChange={setHandOverTo}
                  />
                )}
                <ErrorCallout error={change.error} />
              </>
            )
          }
          mainAction={{
            label: t(handOverTo ? 'users.deactivate.withHandOver' : 'users.deactivate.confirm'),
            destructive: true,
            disabled: leftovers.query.isLoading,
            loading: change.isPending,
            onPress: deactivate,
          }}
        >
          <PersonHeading {...user} />
          <Muted variant="bodyLarge">{t('users.deactivate.effect')}</Muted>
          {isSelf && <Callout tone="warning">{t('users.deactivate.self')}</Callout>}
          {!mayReactivate && <Callout tone="warning">{t('users.deactivate.cannotUndo')}</Callout>}
          <LeftoverTasks leftovers={leftovers} />
        </Screen>
      )}
    </WhenLoaded>
  );
}
