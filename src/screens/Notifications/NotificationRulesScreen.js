/** @import { EventType, NotificationRule } from '../../../domain/notification-schemas.js' */
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { QueryState } from '../../components/layout/States';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { isUnanswered } from '../../data/http/failure';
import { useNotificationRules, useSetNotificationRule } from '../../data/queries/notifications';
import { useErrorText, useT } from '../../i18n/translate';

/** @type {['work' | 'changes' | 'trouble' | 'deadlines', EventType[]][]} */
const groups = [
  [
    'work',
    [
      'case_created',
      'task_assigned',
      'status_changed',
      'note_added',
      'visit_recorded',
      'payment_taken',
    ],
  ],
  ['changes', ['plan_changed', 'position_corrected', 'location_lifted', 'instructions_changed']],
  ['trouble', ['task_blocked', 'check_in_failed', 'change_not_applied', 'record_held']],
  ['deadlines', ['due_soon', 'overdue']],
];

/** @param {{ rule: NotificationRule }} props */
function RuleSwitch({ rule: { eventType, enabled } }) {
  const t = useT();
  const save = useSetNotificationRule();
  const errorText = useErrorText();
  /** @param {Error} error After a lost answer, the banner says what became of the save. */
  const onError = (error) =>
    isUnanswered(error) ||
    showMessage(t('notifications.rules.notSaved', { reason: errorText(error) }));
  return (
    <SwitchRow
      title={t(`notifications.events.${eventType}.name`)}
      description={t(`notifications.events.${eventType}.who`)}
      value={save.isPending ? save.variables.enabled : enabled}
      onChange={(next) => save.isPending || save.mutate({ eventType, enabled: next }, { onError })}
    />
  );
}

export function NotificationRulesScreen() {
  const t = useT();
  const rules = useNotificationRules();
  return (
    <Screen title={t('notifications.rules.title')} onRefresh={rules.refetch}>
      <QueryState query={rules}>
        {({ items }) => (
          <>
            <Muted>{t('notifications.rules.intro')}</Muted>
            {groups.map(([group, types]) => (
              <Section key={group} title={t(`notifications.rules.${group}`)}>
                {items
                  .filter(({ eventType }) => types.includes(eventType))
                  .map((rule) => (
                    <RuleSwitch key={rule.eventType} rule={rule} />
                  ))}
              </Section>
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
