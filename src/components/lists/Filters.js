/** @import { ReactNode } from 'react' */
/** @import { Option } from '../dialogs/ChoiceDialog' */
/** @import { DayLimits, DayRange } from '../dialogs/DatePickers' */
import { mdiCalendarBlankOutline, mdiChevronDown, mdiClose } from '@mdi/js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { ChoiceDialog } from '../dialogs/ChoiceDialog';
import { DateRangePicker } from '../dialogs/DatePickers';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';

/**
 * Chips wrap, so that none lies off the edge of a phone.
 * @param {{ children: ReactNode }} props
 */
export const ChipRow = ({ children }) => <View style={styles.chips}>{children}</View>;

/**
 * What stands above a list: a search box, then chips.
 * @param {{ search?: ReactNode, children?: ReactNode }} props
 */
export function FilterBar({ search, children }) {
  return (
    <View style={styles.bar}>
      {search && <View style={styles.search}>{search}</View>}
      {children && <ChipRow>{children}</ChipRow>}
    </View>
  );
}

/**
 * A chip that looks slim but is as tall as a thumb needs.
 * @param {{ label: string, onPress: () => void, active?: boolean, icon?: string, accessibilityLabel?: string }} props
 */
export function FilterChip({ label, onPress, active, icon, accessibilityLabel }) {
  const { colors } = useAppTheme();
  const look = active
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, look]}>
        <Text variant="labelLarge" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon source={icon} size={18} color={colors.onSurfaceVariant} />}
      </View>
    </Pressable>
  );
}

/**
 * A filter that is on. A tap takes it off.
 * @param {{ label: string, onRemove: () => void }} props
 */
export function RemovableChip({ label, onRemove }) {
  const t = useT();
  return (
    <FilterChip
      active
      label={label}
      accessibilityLabel={t('common.removeFilter', { name: label })}
      icon={mdiClose}
      onPress={onRemove}
    />
  );
}

/**
 * One value or, as `undefined`, any.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.label
 * @param {Option<Value>[]} props.options
 * @param {Value | undefined} props.value
 * @param {(value: Value | undefined) => void} props.onChange
 */
export function FilterMenu({ label, options, value, onChange }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <FilterChip
        label={chosen?.label ?? label}
        accessibilityLabel={chosen && `${label}, ${chosen.label}`}
        active={Boolean(chosen)}
        icon={mdiChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={label}
          options={[{ value: undefined, label: t('common.all') }, ...options]}
          value={value}
          onChoose={onChange}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** @param {{ label: string, value?: DayRange, onChange: (range: DayRange | undefined) => void } & DayLimits} props */
export function DateRangeFilter({ label, value, onChange, ...limits }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  if (value) {
    return <RemovableChip label={format.range(value)} onRemove={() => onChange(undefined)} />;
  }
  const close = () => setOpen(false);
  return (
    <>
      <FilterChip label={label} icon={mdiCalendarBlankOutline} onPress={() => setOpen(true)} />
      {open && <DateRangePicker title={label} onPick={onChange} onDismiss={close} {...limits} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.md, paddingBottom: space.xs, gap: space.xs },
  search: { paddingHorizontal: space.lg, gap: space.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.lg,
    columnGap: space.sm,
  },
  target: {
    maxWidth: '100%',
    minHeight: touchTarget,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, paddingVertical: space.xs },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
