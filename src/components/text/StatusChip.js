/** @import { Tone } from '../theme/theme' */
import mapValues from 'lodash/mapValues.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n/translate';
import { Box, Glyph } from './bare';
import { radius, space } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { Words } from './Words';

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

const useGrounds = themedStyles(({ tones }) =>
  mapValues(tones, ({ ground }) => ({ backgroundColor: ground })),
);
const useInks = themedStyles(({ tones }) => mapValues(tones, ({ text }) => ({ color: text })));

/** @param {{ tone: Tone, label: string, icon?: string }} props */
function PlainStatusChip({ tone, label, icon }) {
  const ground = useGrounds()[tone];
  const ink = useInks()[tone];
  return (
    <Box style={[styles.chip, ground]}>
      {icon && <Glyph path={icon} size={14} color={ink.color} />}
      <Words variant="labelMedium" style={[styles.label, ink]}>
        {label}
      </Words>
    </Box>
  );
}

export const StatusChip = memo(PlainStatusChip);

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
