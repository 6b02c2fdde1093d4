/** @import { ReactNode } from 'react' */
/** @import { TaskEvent } from '../../../domain/tasks/task-schemas.js' */
import { mdiClockAlertOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Restricted } from '../text/Restricted';
import { NotSentChip, StatusChip } from '../text/StatusChip';
import { space, useAppTheme } from '../theme/theme';
import { Muted } from '../text/Muted';
import { useEventWords } from './useEventWords';

/**
 * One entry of a task's timeline: a status, note, check-in, visit or a manager's decision.
 * @param {object} props
 * @param {TaskEvent & { unsent?: boolean }} props.event
 * @param {boolean} [props.showsClockMark] For managers.
 * @param {boolean} [props.continues] Draws the line down to the next entry.
 * @param {ReactNode} [props.children] Such as a visit's photos.
 */
export function TaskEventView({ event, showsClockMark, continues, children }) {
  const t = useT();
  const format = useFormat();
  const { colors, tones } = useAppTheme();
  const { icon, tone, title, lines = [] } = useEventWords(event);
  const when = `${format.day(event.at)}, ${format.time(event.at)}`;

  return (
    <View style={styles.entry} testID="task-event">
      <View style={styles.rail}>
        <View style={[styles.disc, { backgroundColor: tones[tone].ground }]}>
          <Icon source={icon} size={18} color={tones[tone].text} />
        </View>
        {continues && <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />}
      </View>
      <View style={[styles.body, continues && styles.spaced]}>
        <Text variant="titleSmall">{title}</Text>
        <Muted variant="bodySmall">{`${format.person(event.user)} · ${when}`}</Muted>
        {lines.filter(Boolean).map((line) => (
          <Text key={String(line)} variant="bodyMedium">
            {line}
          </Text>
        ))}
        {event.note ? (
          <Text variant="bodyLarge" selectable>
            {event.note}
          </Text>
        ) : null}
        {event.restricted && <Restricted />}
        {children}
        {event.unsent && <NotSentChip />}
        {showsClockMark && event.timeUnconfirmed && (
          <>
            <StatusChip
              tone="warning"
              icon={mdiClockAlertOutline}
              label={t('tasks.event.timeUnconfirmed')}
            />
            <Muted variant="bodySmall">
              {t('tasks.event.received', { time: format.dateTime(event.receivedAt) })}
            </Muted>
          </>
        )}
      </View>
    </View>
  );
}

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
