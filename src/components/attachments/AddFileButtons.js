import { mdiCameraOutline, mdiFileDocumentOutline, mdiImageOutline } from '@mdi/js';
import { Linking, StyleSheet, View } from 'react-native';
import { useErrorText, useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { Callout } from '../layout/Callout';
import { space } from '../theme/theme';

/** @typedef {'camera' | 'gallery' | 'pdf'} FileOrigin */

const ICONS = { camera: mdiCameraOutline, gallery: mdiImageOutline, pdf: mdiFileDocumentOutline };

/**
 * @param {object} props
 * @param {FileOrigin[]} props.origins
 * @param {(origin: FileOrigin) => unknown} props.onPick
 * @param {FileOrigin | null} props.busy
 * @param {string | null} props.problem The code of what went wrong with the last pick.
 * @param {boolean} [props.disabled]
 */
export function AddFileButtons({ origins, onPick, busy, problem, disabled }) {
  const t = useT();
  const errorText = useErrorText();
  const settings = { label: t('attachments.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <View style={styles.block}>
      <View style={styles.buttons}>
        {origins.map((origin) => (
          <ActionButton
            key={origin}
            mode="outlined"
            compact
            icon={ICONS[origin]}
            label={t(`attachments.${origin}`)}
            loading={busy === origin}
            disabled={disabled}
            onPress={() => onPick(origin)}
            style={styles.button}
          />
        ))}
      </View>
      {problem && (
        <Callout tone="warning" action={problem === 'camera_denied' && settings}>
          {errorText(problem)}
        </Callout>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
