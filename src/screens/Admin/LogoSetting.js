/** @import { LocalFile } from '../../device/local-file' */
import { mdiImageOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOGO_MEGABYTES } from '../../../domain/accounts/admin-schemas.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { CouncilLogo } from '../../components/CouncilLogo';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { Section } from '../../components/layout/Section';
import { space } from '../../components/theme/theme';
import { useCouncil } from '../../data/session/actor';
import { useSetLogo } from '../../data/queries/council';
import { serverUrl } from '../../data/http/server-address';
import { chooseLogo } from '../../device/pick-logo';
import { reportError } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';

/** A new logo is saved at once, apart from the form around it. */
export function LogoSetting() {
  const t = useT();
  const { name, logoUrl } = useCouncil();
  const setLogo = useSetLogo();
  const [removing, setRemoving] = useState(false);
  const [failure, setFailure] = useState(/** @type {unknown} */ (null));

  /** @param {LocalFile | null | undefined} file Undefined when the picker was closed. */
  async function save(file) {
    if (file === undefined) return;
    setFailure(null);
    setRemoving(false);
    await setLogo.mutateAsync(file);
    showMessage(t(file ? 'admin.logo.saved' : 'admin.logo.removed'));
  }

  return (
    <Section padded>
      <View style={styles.row}>
        <CouncilLogo name={name} uri={logoUrl && serverUrl(logoUrl)} size={72} />
        <Muted style={styles.hint}>{t('admin.logo.hint', { size: LOGO_MEGABYTES })}</Muted>
      </View>
      <View style={styles.buttons}>
        <ActionButton
          mode="contained-tonal"
          icon={mdiImageOutline}
          label={t(logoUrl ? 'admin.logo.replace' : 'admin.logo.add')}
          loading={setLogo.isPending}
          onPress={() =>
            chooseLogo()
              .then(save, (error) => {
                reportError('logo.pick', error);
                setFailure('not_a_picture');
              })
              .catch(setFailure)
          }
        />
        {logoUrl && <ActionButton label={t('common.remove')} onPress={() => setRemoving(true)} />}
      </View>
      <ErrorCallout error={failure} />
      <ConfirmDialog
        visible={removing}
        title={t('admin.logo.remove')}
        message={t('admin.logo.removeMessage')}
        confirmLabel={t('common.remove')}
        destructive
        onConfirm={() => save(null).catch(setFailure)}
        onDismiss={() => setRemoving(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  hint: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
