/** @import { ReactNode } from 'react' */
/** @import { TaskEvent } from '../../../domain/tasks/task-schemas.js' */
import { mdiClockAlertOutline, mdiCloudUploadOutline } from '@mdi/js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Box } from '../text/bare';
import { Restricted } from '../text/Restricted';
import { StatusChip } from '../text/StatusChip';
import { space, useAppTheme } from '../theme/theme';
import { Words } from '../text/Words';
import { useEventWords } from './useEventWords';

/**
 * One entry of a task's timeline: a status, note, check-in, visit or a manager's decision.
 * @param {object} props
 * @param {TaskEvent & { unsent?: boolean }} props.event
 * @param {boolean} [props.showsClockMark] For managers.
 * @param {boolean} [props.continues] Draws the line down to the next entry.
 * @param {ReactNode} [props.children] Such as a visit's photos.
 */
function PlainTaskEventView({ event, showsClockMark, continues, children }) {
  const t = useT();
  const format = useFormat();
  const { colors, tones } = useAppTheme();
  const { icon, tone, title, lines = [] } = useEventWords(event);
  const when = `${format.day(event.at)}, ${format.time(event.at)}`;

  return (
    <Box style={styles.entry} testID="task-event">
      <Box style={styles.rail}>
        <Box style={[styles.disc, { backgroundColor: tones[tone].ground }]}>
          <Icon source={icon} size={18} color={tones[tone].text} />
        </Box>
        {continues && <Box style={[styles.line, { backgroundColor: colors.outlineVariant }]} />}
      </Box>
      <Box style={[styles.body, continues && styles.spaced]}>
        <Words variant="titleSmall">{title}</Words>
        <Words muted variant="bodySmall">{`${format.person(event.user)} · ${when}`}</Words>
        {lines.filter(Boolean).map((line) => (
          <Words key={String(line)} variant="bodyMedium">
            {line}
          </Words>
        ))}
        {event.note ? (
          <Words variant="bodyLarge" selectable>
            {event.note}
          </Words>
        ) : null}
        {event.restricted && <Restricted />}
        {children}
        {event.unsent && (
          <StatusChip tone="warning" icon={mdiCloudUploadOutline} label={t('common.notSent')} />
        )}
        {showsClockMark && event.timeUnconfirmed && (
          <>
            <StatusChip
              tone="warning"
              icon={mdiClockAlertOutline}
              label={t('tasks.event.timeUnconfirmed')}
            />
            <Words muted variant="bodySmall">
              {t('tasks.event.received', { time: format.dateTime(event.receivedAt) })}
            </Words>
          </>
        )}
      </Box>
    </Box>
  );
}

export const TaskEventView = memo(PlainTaskEventView);

const DISC = 32;

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2 },
  body: { flex: 1, gap: space.xs },
  spaced: { paddingBottom: space.xl },
});
