/** @import { EventType, Notification } from '../../domain/notification-schemas.js' */
/** @import { Tone } from './theme/theme' */
import {
  mdiAlertOctagonOutline,
  mdiBellOutline,
  mdiCalendarArrowRight,
  mdiCashMultiple,
  mdiClipboardAccountOutline,
  mdiClipboardTextOutline,
  mdiClockAlertOutline,
  mdiClockOutline,
  mdiDoor,
  mdiFolderPlusOutline,
  mdiInboxOutline,
  mdiMapMarkerCheckOutline,
  mdiMapMarkerMinusOutline,
  mdiMapMarkerOffOutline,
  mdiNoteTextOutline,
  mdiProgressCheck,
  mdiSyncAlert,
} from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { TROUBLE } from '../../domain/notification-schemas.js';
import { useFormat } from '../i18n/format';
import { useT } from '../i18n/translate';
import { Muted } from './text/Muted';
import { StatusChip } from './text/StatusChip';
import { radius, space, useAppTheme } from './theme/theme';

/** @type {Record<EventType, [icon: string, tone: Tone]>} */
const marks = {
  task_assigned: [mdiClipboardAccountOutline, 'info'],
  status_changed: [mdiProgressCheck, 'neutral'],
  task_blocked: [mdiAlertOctagonOutline, 'warning'],
  note_added: [mdiNoteTextOutline, 'neutral'],
  visit_recorded: [mdiDoor, 'neutral'],
  payment_taken: [mdiCashMultiple, 'success'],
  position_corrected: [mdiMapMarkerCheckOutline, 'info'],
  location_lifted: [mdiMapMarkerMinusOutline, 'info'],
  instructions_changed: [mdiClipboardTextOutline, 'info'],
  plan_changed: [mdiCalendarArrowRight, 'info'],
  check_in_failed: [mdiMapMarkerOffOutline, 'danger'],
  change_not_applied: [mdiSyncAlert, 'danger'],
  record_held: [mdiInboxOutline, 'warning'],
  due_soon: [mdiClockOutline, 'warning'],
  overdue: [mdiClockAlertOutline, 'danger'],
  case_created: [mdiFolderPlusOutline, 'neutral'],
};

/**
 * The content of a notification's row.
 * @param {{ notification: Notification }} props
 */
export function NotificationSummary({ notification }) {
  const { eventType, title, body, needsAction, read, at } = notification;
  const t = useT();
  const format = useFormat();
  const { colors, tones } = useAppTheme();
  // A newer server may know events that this app does not.
  const [icon, usualTone] = marks[eventType] ?? [mdiBellOutline, 'neutral'];
  const tone = TROUBLE.includes(eventType) && !needsAction ? 'neutral' : usualTone;
  return (
    <View style={styles.row}>
      <View style={[styles.mark, { backgroundColor: tones[tone].ground }]}>
        <Icon source={icon} size={20} color={tones[tone].text} />
      </View>
      <View style={styles.text}>
        <Text variant={read ? 'bodyLarge' : 'titleMedium'}>{title}</Text>
        <Muted>{body}</Muted>
        <View style={styles.foot}>
          {needsAction && <StatusChip tone={tone} label={t('notifications.needsAction')} />}
          <Muted variant="bodySmall">{`${format.day(at)}, ${format.time(at)}`}</Muted>
        </View>
      </View>
      {!read && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={[styles.dot, { backgroundColor: colors.primary }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  mark: { padding: space.sm, borderRadius: radius.control, marginTop: 2 },
  text: { flex: 1, gap: 2 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  dot: { width: 10, height: 10, borderRadius: 5, marginTop: space.sm },
});
