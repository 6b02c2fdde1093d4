/** @import { Entry } from '../../data/outbox/outbox-entry.js' */
import { mdiCloudCheckOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { useState } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/layout/States';
import { isHeld, isWaiting } from '../../data/outbox/outbox-entry.js';
import {
  useOutboxEntries,
  useSendNow,
  useSyncStatus,
  useWorkElsewhere,
} from '../../data/outbox/sync-status';
import { useUnfinishedWork } from '../../data/queries/unfinished-work';
import { useT } from '../../i18n/translate';
import { DraftRow } from './DraftRow';
import { EntrySummary } from './EntrySummary';
import { HeldEntries } from './HeldEntries';
import { LastFailure } from './LastFailure';
import { OtherCouncils } from './OtherCouncils';
import { RefusedEntry } from './RefusedEntry';
import { ReminderInvitation } from './ReminderInvitation';

const ROWS_AT_A_TIME = 50;

export function UnsentScreen() {
  const t = useT();
  const navigation = useNavigation();
  const [waiting, answered] = partition(useOutboxEntries(), isWaiting);
  const [held, refused] = partition(answered, isHeld);
  const elsewhere = useWorkElsewhere();
  const { online, sending, ...total } = useSyncStatus();
  const { data: drafts = [], isPending } = useUnfinishedWork();
  const sendNow = useSendNow();
  const [hasTried, setTried] = useState(false);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const more = Math.min(waiting.length - shown, ROWS_AT_A_TIME);

  /** @param {Entry} entry */
  const open = (entry) =>
    entry.task
      ? navigation.navigate('TaskDetail', { id: entry.task.id })
      : navigation.navigate('CaseDetail', { id: entry.body.caseId });

  function tryNow() {
    setTried(true);
    sendNow();
  }

  return (
    <Screen
      footer={hasTried && !online && !sending && <ErrorCallout error="offline" />}
      title={t('offline.title')}
      mainAction={
        total.waiting > 0 && { label: t('offline.sendNow'), onPress: tryNow, loading: sending }
      }
    >
      {!isPending && total.waiting + total.refused + drafts.length === 0 && (
        <EmptyState
          icon={mdiCloudCheckOutline}
          title={t('offline.allSent')}
          body={t('offline.allSentHint')}
        />
      )}
      {total.waiting > 0 && <LastFailure />}
      <ReminderInvitation />
      {refused.length > 0 && (
        <Section title={t('offline.notApplied')}>
          {refused.map((entry) => (
            <RefusedEntry key={entry.key} entry={entry} onOpen={() => open(entry)} />
          ))}
        </Section>
      )}
      {drafts.length > 0 && (
        <>
          <Section title={t('offline.drafts.title')}>
            {drafts.map((draft) => (
              <DraftRow key={draft.id} draft={draft} />
            ))}
          </Section>
          <Muted>{t('offline.drafts.hint')}</Muted>
        </>
      )}
      {waiting.length > 0 && (
        <>
          <Section title={t('offline.waiting')}>
            {waiting.slice(0, shown).map((entry) => (
              <Row key={entry.key} onPress={() => open(entry)}>
                <EntrySummary entry={entry} />
              </Row>
            ))}
            {more > 0 && (
              <ActionButton
                label={t('offline.showMore', { count: more })}
                onPress={() => setShown(shown + more)}
              />
            )}
          </Section>
          <Muted>{t('offline.waitingHint')}</Muted>
        </>
      )}
      <HeldEntries entries={held} />
      <OtherCouncils elsewhere={elsewhere} />
    </Screen>
  );
}
