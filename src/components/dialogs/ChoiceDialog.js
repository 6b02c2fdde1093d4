import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppDialog } from './AppDialog';
import { Row } from '../layout/Row';
import { useAppTheme } from '../theme/theme';

/**
 * @template Value
 * @typedef {{ value: Value, label: string, description?: string }} Option
 */

/**
 * One choice among several, as radio rows.
 * @template Value
 * @param {{ label: string, options: Option<Value>[], value: unknown, onChoose: (value: Value) => void }} props
 */
export function ChoiceList({ label, options, value, onChoose }) {
  const { colors } = useAppTheme();
  const marked = <Icon source={mdiRadioboxMarked} size={24} color={colors.primary} />;
  const blank = <Icon source={mdiRadioboxBlank} size={24} color={colors.onSurfaceVariant} />;
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          checked={option.value === value}
          leading={option.value === value ? marked : blank}
          title={option.label}
          description={option.description}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </View>
  );
}

/**
 * Closes as soon as a choice is made.
 * @template Value
 * @param {object} props
 * @param {boolean} [props.visible]
 * @param {string} props.title
 * @param {Option<Value>[]} props.options
 * @param {unknown} props.value
 * @param {(value: Value) => void} props.onChoose
 * @param {() => void} props.onDismiss
 */
export function ChoiceDialog({ options, value, onChoose, ...dialog }) {
  return (
    <AppDialog rows {...dialog}>
      <ChoiceList
        label={dialog.title}
        options={options}
        value={value}
        onChoose={(chosen) => {
          dialog.onDismiss();
          onChoose(chosen);
        }}
      />
    </AppDialog>
  );
}
