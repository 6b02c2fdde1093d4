/** @import { DeletionStatus } from '../../../domain/accounts/privacy-schemas.js' */
import { mdiAccountRemoveOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DELETION_STATUSES } from '../../../domain/accounts/privacy-schemas.js';
import { DeletionStatusChip } from '../../components/people/DeletionEffects';
import { FilterBar, FilterMenu } from '../../components/lists/Filters';
import { Muted } from '../../components/text/Muted';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { space } from '../../components/theme/theme';
import { useDeletionRequests } from '../../data/queries/deletion-requests';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

export function DeletionRequestsScreen() {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [status, setStatus] = useState(/** @type {DeletionStatus | undefined} */ (undefined));
  const list = useDeletionRequests({ status });

  return (
    <Screen title={t('admin.deletions.title')} scroll={false} onRefresh={list.refetch}>
      <FilterBar>
        <FilterMenu
          label={t('admin.status')}
          options={DELETION_STATUSES.map((value) => ({
            value,
            label: t(`profile.deletion.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </FilterBar>
      <PagedList
        list={list}
        onOpen={({ id }) => navigation.navigate('DeletionRequest', { id })}
        renderItem={(request) => (
          <View style={styles.line}>
            <View style={styles.fill}>
              <Text variant="titleMedium">{format.person(request.user)}</Text>
              <Muted>{t('profile.deletion.askedOn', { date: format.date(request.at) })}</Muted>
            </View>
            <DeletionStatusChip status={request.status} />
          </View>
        )}
        empty={{
          icon: mdiAccountRemoveOutline,
          title: t('admin.deletions.none'),
          body: t('admin.deletions.noneHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
});
