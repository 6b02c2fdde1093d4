/** @import { Entry } from '../../data/outbox/outbox-entry.js' */
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useDiscardEntries } from '../../data/outbox/sync-status';
import { useT } from '../../i18n/translate';
import { EntrySummary } from './EntrySummary';

/**
 * The server has these, so they need nothing of their author.
 * @param {{ entries: Entry[] }} props
 */
export function HeldEntries({ entries }) {
  const t = useT();
  const discard = useDiscardEntries();
  if (entries.length === 0) return null;
  return (
    <Section
      title={t('held.withManager')}
      action={{ label: t('offline.dismiss'), onPress: () => discard.mutate(entries) }}
    >
      <Row description={t('held.withManagerHint')} />
      {entries.map((entry) => (
        <Row key={entry.key}>
          <EntrySummary entry={entry} />
        </Row>
      ))}
    </Section>
  );
}
