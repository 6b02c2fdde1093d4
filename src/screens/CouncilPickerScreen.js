import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { ErrorCallout } from '../components/layout/ErrorCallout';
import { CouncilLogo } from '../components/CouncilLogo';
import { Muted } from '../components/text/Muted';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { StatusChip } from '../components/text/StatusChip';
import { serverUrl } from '../data/http/server-address';
import { chooseCouncil, signOut, useSession } from '../data/session/session';
import { useT } from '../i18n/translate';

/** Follows sign-in for someone in several councils, and later lets them switch. */
export function CouncilPickerScreen() {
  const t = useT();
  const navigation = useNavigation();
  const { user, membership: current } = useSession();
  const [failure, setFailure] = useState(/** @type {unknown} */ (null));

  /** @param {string} id */
  const choose = (id) =>
    id === current?.council.id ? navigation.goBack() : chooseCouncil(id).catch(setFailure);

  return (
    <Screen
      title={t('signIn.councils.title')}
      subtitle={user?.email}
      secondaryAction={!current && { label: t('signIn.councils.signOut'), onPress: signOut }}
    >
      <Muted variant="bodyLarge">{t('signIn.councils.intro')}</Muted>
      <ErrorCallout error={failure} />
      <Section>
        {user?.memberships.map(({ council, title }) => (
          <Row
            key={council.id}
            onPress={() => choose(council.id)}
            leading={
              <CouncilLogo
                name={council.name}
                uri={council.logoUrl && serverUrl(council.logoUrl)}
              />
            }
            trailing={
              council.id === current?.council.id ? (
                <StatusChip tone="info" label={t('signIn.councils.current')} />
              ) : undefined
            }
          >
            <Text variant="titleMedium">{council.name}</Text>
            <Muted>{title}</Muted>
          </Row>
        ))}
      </Section>
    </Screen>
  );
}
