/** @import { ReactNode } from 'react' */
/** @import { Role } from 'react-native' */
import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiChevronRight } from '@mdi/js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { Box } from '../text/bare';
import { pressOnSpace } from '../keyboard/pressOnSpace';
import { space, touchTarget, useAppTheme } from '../theme/theme';
import { Words } from '../text/Words';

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
    <Box style={styles.row} testID={onPress ? undefined : props.testID}>
      {icon && <Icon source={icon} size={22} color={colors.onSurfaceVariant} />}
      {leading}
      <Box style={styles.body}>
        {title ? <Words variant="bodyLarge">{title}</Words> : null}
        {description ? <Words muted>{description}</Words> : null}
        {children}
      </Box>
      {opens ? <Icon source={mdiChevronRight} size={20} color={colors.outline} /> : trailing}
    </Box>
  );
  if (!onPress) return <Box style={ground}>{content}</Box>;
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
function PlainDetailRow({ label, children, ...props }) {
  return (
    <Row {...props}>
      <Words muted variant="bodySmall">
        {label}
      </Words>
      {typeof children === 'string' ? (
        <Words variant="bodyLarge" selectable={!props.onPress}>
          {children}
        </Words>
      ) : (
        children
      )}
    </Row>
  );
}

export const DetailRow = memo(PlainDetailRow);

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
