/** @import { User, UserFilter } from '../../../domain/accounts/admin-schemas.js' */
import { mdiAccountPlusOutline, mdiAccountSearchOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { USER_STATUSES } from '../../../domain/accounts/admin-schemas.js';
import { Avatar } from '../../components/people/Avatar';
import { FilterBar, FilterMenu } from '../../components/lists/Filters';
import { Muted } from '../../components/text/Muted';
import { PagedList } from '../../components/lists/PagedList';
import { PersonStatusChip } from '../../components/people/PersonHeading';
import { Screen } from '../../components/layout/Screen';
import { SearchBox } from '../../components/lists/SearchBox';
import { space, useAppTheme } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useIsZoomed } from '../../components/theme/useIsZoomed';
import { useRoles } from '../../data/queries/roles';
import { useUsers } from '../../data/queries/users';
import { useT } from '../../i18n/translate';

/** @param {{ user: User }} props */
function UserLine({ user }) {
  const t = useT();
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const isZoomed = useIsZoomed();
  return (
    <View style={styles.line}>
      {!isZoomed && <Avatar name={user.fullName} />}
      <View style={styles.fill}>
        <Text variant="titleMedium">{user.fullName}</Text>
        <Muted>{user.title}</Muted>
        {user.active && ['delayed', 'failed'].includes(user.invitation ?? '') && (
          <Text variant="bodyMedium" style={{ color: colors.error }}>
            {t('users.invitation.notSent')}
          </Text>
        )}
      </View>
      {isWide && <Muted style={styles.fill}>{user.email}</Muted>}
      {isWide && <Muted style={styles.role}>{user.roleName}</Muted>}
      <View style={[styles.status, isWide && styles.statusColumn]}>
        <PersonStatusChip gender={user.gender} active={user.active} />
      </View>
    </View>
  );
}

export function UsersScreen() {
  const t = useT();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(/** @type {UserFilter} */ ({}));
  const list = useUsers(filter);
  const roles = useRoles().data ?? [];
  /** @param {UserFilter} change */
  const narrow = (change) => setFilter((current) => ({ ...current, ...change }));

  return (
    <Screen
      title={t('admin.users.title')}
      wide
      scroll={false}
      onRefresh={list.refetch}
      mainAction={{
        label: t('users.new'),
        icon: mdiAccountPlusOutline,
        onPress: () => navigation.navigate('NewUser'),
      }}
    >
      <FilterBar
        search={
          <SearchBox
            label={t('users.search')}
            value={filter.q ?? ''}
            onChange={(q) => narrow({ q })}
          />
        }
      >
        <FilterMenu
          label={t('admin.role')}
          options={roles.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.roleId}
          onChange={(roleId) => narrow({ roleId })}
        />
        <FilterMenu
          label={t('admin.status')}
          options={USER_STATUSES.map((value) => ({ value, label: t(`users.only.${value}`) }))}
          value={filter.status}
          onChange={(status) => narrow({ status })}
        />
      </FilterBar>
      <PagedList
        list={list}
        renderItem={(user) => <UserLine user={user} />}
        onOpen={({ id }) => navigation.navigate('User', { id })}
        rowTestID="user-row"
        empty={{
          icon: mdiAccountSearchOutline,
          title: t('users.nobody'),
          action: { label: t('common.clearFilters'), onPress: () => setFilter({}) },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 3 },
  role: { flex: 2 },
  status: { flexDirection: 'row', justifyContent: 'flex-end' },
  statusColumn: { width: 110 },
});
