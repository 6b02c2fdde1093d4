import { mdiCameraOutline, mdiFileDocumentOutline, mdiImageOutline } from '@mdi/js';
import groupBy from 'lodash/groupBy.js';
import { Linking, StyleSheet, View } from 'react-native';
import { useErrorText, useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { Callout } from '../layout/Callout';
import { space } from '../theme/theme';

/** @typedef {'camera' | 'gallery' | 'pdf'} FileOrigin */
/** @typedef {{ name: string, code: string }} LeftOut */

const ICONS = { camera: mdiCameraOutline, gallery: mdiImageOutline, pdf: mdiFileDocumentOutline };

/**
 * @param {object} props
 * @param {FileOrigin[]} props.origins
 * @param {(origin: FileOrigin) => unknown} props.onPick
 * @param {FileOrigin | null} props.busy
 * @param {string | null} props.problem The code of what went wrong with the last pick.
 * @param {LeftOut[]} props.leftOut The files of the last pick that were not taken.
 * @param {boolean} [props.disabled]
 */
export function AddFileButtons({ origins, onPick, busy, problem, leftOut, disabled }) {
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
      {Object.entries(groupBy(leftOut, 'code')).map(([code, files]) => (
        <Callout
          key={code}
          tone="warning"
          title={t('attachments.leftOut', {
            count: files.length,
            name: files.map(({ name }) => name).join(', '),
          })}
        >
          {errorText(code)}
        </Callout>
      ))}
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
