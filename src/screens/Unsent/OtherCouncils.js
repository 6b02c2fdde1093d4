/** @import { Elsewhere } from '../../data/outbox/other-councils.js' */
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { countEntries } from '../../data/outbox/outbox-entry.js';
import { chooseCouncil } from '../../data/session/session';
import { useT } from '../../i18n/translate';

/**
 * What was recorded stays inside its council, so each row only counts, and opens that council.
 * @param {{ elsewhere: Elsewhere }} props
 */
export function OtherCouncils({ elsewhere }) {
  const t = useT();
  if (elsewhere.length === 0) return null;
  return (
    <Section title={t('held.otherCouncils')}>
      {elsewhere.map(({ council, entries }) => {
        const { waiting, refused } = countEntries(entries);
        const counts = [
          waiting > 0 && t('offline.banner.waiting', { count: waiting }),
          refused > 0 && t('offline.banner.refused', { count: refused }),
        ];
        return (
          <Row
            key={council.id}
            title={council.name}
            description={counts.filter(Boolean).join(' · ')}
            onPress={() => chooseCouncil(council.id)}
          />
        );
      })}
    </Section>
  );
}
