import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { pictureOnly } from '../pictureOnly';
import { Row } from '../layout/Row';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.description]
 * @param {boolean} props.value
 * @param {(value: boolean) => unknown} props.onChange
 * @param {boolean} [props.disabled]
 */
export function SwitchRow({ title, description, value, onChange, disabled }) {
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
        <View {...pictureOnly} style={styles.picture}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
