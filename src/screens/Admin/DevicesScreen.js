/** @import { CouncilDevice } from '../../../domain/accounts/privacy-schemas.js' */
import { mdiCellphoneLink } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { Muted } from '../../components/text/Muted';
import { StatusChip } from '../../components/text/StatusChip';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCouncilDevices } from '../../data/queries/devices';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ device: CouncilDevice }} props */
function DeviceLine({ device: { fullName, name, appVersion, needsUpdate, lastSeenAt } }) {
  const t = useT();
  const format = useFormat();
  const version = appVersion
    ? t('phones.devices.version', { version: appVersion })
    : t('phones.devices.noVersion');
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="titleMedium" style={styles.name}>
          {fullName}
        </Text>
        {needsUpdate && <StatusChip tone="warning" label={t('phones.devices.needsUpdate')} />}
      </View>
      <Text variant="bodyMedium">{`${name ?? t('profile.devices.unnamed')} · ${version}`}</Text>
      <Muted>{t('phones.devices.lastContact', { when: format.dateTime(lastSeenAt) })}</Muted>
    </View>
  );
}

export function DevicesScreen() {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const list = useCouncilDevices();
  return (
    <Screen title={t('phones.devices.title')} scroll={false} onRefresh={list.refetch}>
      <PagedList
        list={list}
        header={isWide ? <View style={styles.gap} /> : undefined}
        renderItem={(device) => <DeviceLine device={device} />}
        onOpen={({ userId }) => navigation.navigate('User', { id: userId })}
        rowTestID="device-row"
        empty={{ icon: mdiCellphoneLink, title: t('phones.devices.none') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
  gap: { height: space.lg },
});
