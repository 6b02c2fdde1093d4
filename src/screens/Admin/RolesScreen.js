/** @import { Role } from '../../../domain/accounts/admin-schemas.js' */
import { mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq.js';
import { Text } from 'react-native-paper';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { QueryState } from '../../components/layout/States';
import { useRoles } from '../../data/queries/roles';
import { useT } from '../../i18n/translate';

/** @param {Pick<Role, 'name' | 'titles'>} props */
function Titles({ name, titles }) {
  const both = uniq([titles.male ?? name, titles.female ?? name]).join(' / ');
  return both === name ? null : <Text variant="bodyMedium">{both}</Text>;
}

export function RolesScreen() {
  const t = useT();
  const navigation = useNavigation();
  const query = useRoles();
  return (
    <Screen
      title={t('admin.roles.title')}
      onRefresh={query.refetch}
      mainAction={{
        label: t('admin.roles.new'),
        icon: mdiPlus,
        onPress: () => navigation.navigate('NewRole'),
      }}
    >
      <QueryState query={query}>
        {(roles) => (
          <Section>
            {roles.map(({ id, name, titles, members, permissions }) => (
              <Row key={id} onPress={() => navigation.navigate('EditRole', { id })}>
                <Text variant="titleMedium">{name}</Text>
                <Titles name={name} titles={titles} />
                <Muted>
                  {t('admin.roles.members', { count: members })}
                  {' · '}
                  {t('admin.roles.permissions', { count: permissions.length })}
                </Muted>
              </Row>
            ))}
          </Section>
        )}
      </QueryState>
    </Screen>
  );
}
