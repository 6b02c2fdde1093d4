/** @import { AuditEntry } from '../../../domain/accounts/audit-schemas.js' */
/** @import { Flag } from '../../../domain/permissions.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AUDIT_ACTIONS } from '../../../domain/accounts/audit-schemas.js';
import { Muted } from '../../components/text/Muted';
import { Restricted } from '../../components/text/Restricted';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

const WORDED_ACTIONS = Object.values(AUDIT_ACTIONS).flat();

/**
 * What an entry says beyond its action, a line for each matter.
 * @param {AuditEntry} entry
 */
function useParticulars({ user, subject, details }) {
  const t = useT();
  const format = useFormat();
  const { role, previousRole, tasks, created, skipped, scope, from, to, rows } = details;
  /** @param {'added' | 'removed'} change @param {Flag[]} [flags] */
  const listed = (change, flags = []) =>
    flags.length > 0 &&
    t(`audit.${change}`, { list: flags.map((flag) => t(`permissions.${flag}.name`)).join(', ') });

  const facts = [
    subject && (!subject.id || subject.id !== user?.id) && format.person(subject),
    details.reference,
    previousRole ? `${previousRole} → ${role}` : role,
    tasks && t('audit.handedOver', { count: tasks }),
    created !== undefined && t('audit.created', { count: created }),
    skipped && t('audit.skipped', { count: skipped }),
    scope && t(`finance.scope.${scope}`),
    from && to && format.range({ from, to }),
    details.through && t('audit.through', { day: format.date(details.through) }),
    details.cases && t('audit.cases', { count: details.cases }),
    rows !== undefined && t('audit.rows', { count: rows }),
    details.payments && t('audit.payments', { count: details.payments }),
    details.kind && t(`finance.kind.${details.kind}`),
    details.fields?.map((name) => t(`admin.council.${name}.label`)).join(', '),
    details.eventType && t(`notifications.events.${details.eventType}.name`),
    details.enabled !== undefined && t(details.enabled ? 'audit.on' : 'audit.off'),
  ];
  return [
    facts.filter(Boolean).join(' · '),
    listed('added', details.added),
    listed('removed', details.removed),
  ]
    .filter(Boolean)
    .join('\n');
}

/** @param {{ entry: AuditEntry }} props */
export function AuditLine({ entry }) {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const particulars = useParticulars(entry);
  // A newer server may record actions that this app has no words for.
  const action = WORDED_ACTIONS.find((known) => known === entry.action);
  const author = entry.user ? format.person(entry.user) : t('audit.operator');
  const when = format.dateTime(entry.at);
  // A statement's note is its client's name.
  const note =
    action === 'document.statement' ? entry.note : t('audit.reason', { note: entry.note ?? '' });

  const what = (
    <View style={isWide && styles.what}>
      <Text variant="titleMedium">{action ? t(`audit.actions.${action}`) : entry.action}</Text>
      {particulars ? <Text variant="bodyMedium">{particulars}</Text> : null}
      {entry.note ? <Muted>{note}</Muted> : null}
      {entry.restricted && <Restricted />}
    </View>
  );
  if (!isWide) {
    return (
      <>
        {what}
        <Muted variant="bodySmall">{`${author} · ${when}`}</Muted>
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <Muted style={styles.when}>{when}</Muted>
      {what}
      <Muted style={styles.author}>{author}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: space.lg },
  when: { width: 160 },
  what: { flex: 3 },
  author: { flex: 1 },
});
