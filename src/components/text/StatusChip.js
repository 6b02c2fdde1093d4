/** @import { Tone } from '../theme/theme' */
import { mdiCloudUploadOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { radius, space, useAppTheme } from '../theme/theme';

export const taskTones = /** @type {const} */ ({
  assigned: 'neutral',
  in_progress: 'info',
  blocked: 'warning',
  done: 'success',
  cancelled: 'neutral',
});

const caseTones = /** @type {const} */ ({
  open: 'neutral',
  in_progress: 'info',
  closed: 'success',
  archived: 'neutral',
});

/** @param {{ tone: Tone, label: string, icon?: string }} props */
export function StatusChip({ tone, label, icon }) {
  const { ground, text: color } = useAppTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: ground }]}>
      {icon && <Icon source={icon} size={14} color={color} />}
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

/** @param {{ status: keyof typeof taskTones }} props */
export function TaskStatusChip({ status }) {
  const t = useT();
  return <StatusChip tone={taskTones[status]} label={t(`common.taskStatus.${status}`)} />;
}

/** @param {{ status: keyof typeof caseTones }} props */
export function CaseStatusChip({ status }) {
  const t = useT();
  return <StatusChip tone={caseTones[status]} label={t(`common.caseStatus.${status}`)} />;
}

export function NotSentChip() {
  const t = useT();
  return <StatusChip tone="warning" icon={mdiCloudUploadOutline} label={t('common.notSent')} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
