import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './Row';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.description]
 * @param {boolean} props.value
 * @param {(value: boolean) => unknown} props.onChange
 * @param {boolean} [props.disabled]
 */
export function SwitchRow({ title, description, value, onChange, disabled }) {
  // The whole row is the control; `inert` keeps the browser's own input out of the tab order.
  const picture = Platform.OS === 'web' ? { inert: true } : {};
  return (
    <Row
      role="switch"
      accessibilityLabel={title}
      title={title}
      description={description}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.picture} {...picture}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
