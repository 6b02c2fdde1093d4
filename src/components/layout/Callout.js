/** @import { ReactNode } from 'react' */
/** @import { Action } from '../controls/ActionButton' */
/** @import { Tone } from '../theme/theme' */
import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { ActionButton } from '../controls/ActionButton';
import { radius, space, useAppTheme } from '../theme/theme';

const icons = {
  neutral: mdiInformationOutline,
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
};

/**
 * A message that stays on the page.
 * @param {{ tone?: Tone, icon?: string, title?: string, action?: Action | false, children?: ReactNode }} props
 */
export function Callout({ tone = 'info', icon = icons[tone], title, action, children }) {
  const { text: color, ground } = useAppTheme().tones[tone];
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.box, { backgroundColor: ground }]}>
      <Icon source={icon} size={20} color={color} />
      <View style={styles.body}>
        {title ? (
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="bodyMedium" style={{ color }}>
            {children}
          </Text>
        ) : null}
        {action && <ActionButton style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.sm },
});
