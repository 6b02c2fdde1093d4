/** @import { ReactNode } from 'react' */
/** @import { Role } from 'react-native' */
import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiChevronRight } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { pressOnSpace } from '../keyboard/pressOnSpace';
import { space, touchTarget, useAppTheme } from '../theme/theme';
import { Muted } from '../text/Muted';

/**
 * @typedef {object} RowProps
 * @property {string} [icon]
 * @property {ReactNode} [leading]
 * @property {string} [title]
 * @property {string | null} [description]
 * @property {ReactNode} [children] Under the title and description, or instead of them.
 * @property {ReactNode} [trailing] A row that opens something has a chevron unless this is given.
 * @property {() => unknown} [onPress]
 * @property {() => unknown} [onLongPress]
 * @property {boolean} [disabled]
 * @property {Role} [role]
 * @property {boolean} [checked] For the checkbox, radio and switch roles.
 * @property {boolean} [highlighted]
 * @property {string} [accessibilityLabel]
 * @property {string} [testID]
 */

/**
 * One line of a list or a section.
 * @param {RowProps} props
 */
export function Row({ icon, leading, title, description, children, trailing, ...props }) {
  const { onPress, role = 'button', checked, highlighted, ...touchable } = props;
  const { colors } = useAppTheme();
  const ground = highlighted && { backgroundColor: colors.secondaryContainer };
  const opens = onPress && role === 'button' && trailing === undefined;
  const content = (
    <View style={styles.row} testID={onPress ? undefined : props.testID}>
      {icon && <Icon source={icon} size={22} color={colors.onSurfaceVariant} />}
      {leading}
      <View style={styles.body}>
        {title ? <Text variant="bodyLarge">{title}</Text> : null}
        {description ? <Muted>{description}</Muted> : null}
        {children}
      </View>
      {opens ? <Icon source={mdiChevronRight} size={20} color={colors.outline} /> : trailing}
    </View>
  );
  if (!onPress) return <View style={ground}>{content}</View>;
  return (
    <TouchableRipple
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[ground, props.disabled && styles.disabled]}
      {...(role !== 'button' && !props.disabled && pressOnSpace(onPress))}
      {...touchable}
    >
      {content}
    </TouchableRipple>
  );
}

/** @param {Omit<RowProps, 'onPress'> & { checked: boolean, onChange: (checked: boolean) => unknown }} props */
export function CheckboxRow({ checked, onChange, ...props }) {
  const { colors } = useAppTheme();
  const box = checked
    ? { source: mdiCheckboxMarked, color: colors.primary }
    : { source: mdiCheckboxBlankOutline, color: colors.onSurfaceVariant };
  return (
    <Row
      role="checkbox"
      checked={checked}
      onPress={() => onChange(!checked)}
      leading={<Icon size={24} {...box} />}
      {...props}
    />
  );
}

/**
 * A label over its value. Text is styled here; anything else, such as Restricted, is shown as is.
 * @param {Omit<RowProps, 'title' | 'description'> & { label: string }} props
 */
export function DetailRow({ label, children, ...props }) {
  return (
    <Row {...props}>
      <Muted variant="bodySmall">{label}</Muted>
      {typeof children === 'string' ? (
        <Text variant="bodyLarge" selectable={!props.onPress}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  body: { flex: 1, gap: 2 },
  disabled: { opacity: 0.6 },
});
