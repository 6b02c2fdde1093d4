/** @import { Device } from '../../../domain/accounts/privacy-schemas.js' */
import { mdiCellphoneLink, mdiLogout } from '@mdi/js';
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { IconAction } from '../../components/controls/ActionButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { showMessage } from '../../components/layout/messages';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { QueryState } from '../../components/layout/States';
import { useDevices, useSignOutDevice } from '../../data/queries/devices';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ device: Device }} props */
function DeviceRow({ device }) {
  const t = useT();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const signOut = useSignOutDevice(device.id);
  const name = device.name ?? t('profile.devices.unnamed');
  if (device.current) {
    return <Row icon={mdiCellphoneLink} title={name} description={t('profile.devices.current')} />;
  }

  function onSuccess() {
    setAsking(false);
    showMessage(t('profile.devices.done', { name }));
  }
  return (
    <>
      <Row
        icon={mdiCellphoneLink}
        title={name}
        description={t('profile.devices.lastUsed', { when: format.ago(device.lastSeenAt) })}
        trailing={
          <IconAction
            icon={mdiLogout}
            label={`${t('profile.devices.signOut')}, ${name}`}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmDialog
        visible={asking}
        title={t('profile.devices.confirmTitle')}
        message={t('profile.devices.confirmMessage', { name })}
        confirmLabel={t('profile.devices.confirm')}
        destructive
        loading={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate(undefined, { onSuccess })}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

export function Devices() {
  const t = useT();
  const query = useDevices();
  const devices = sortBy(query.data, ({ current }) => !current);
  return (
    <Section title={t('profile.devices.title')}>
      {query.data ? (
        devices.map((device) => <DeviceRow key={device.id} device={device} />)
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Section>
  );
}
