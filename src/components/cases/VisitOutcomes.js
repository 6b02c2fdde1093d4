/** @import { VisitOutcome } from '../../../domain/tasks/task-schemas.js' */
import orderBy from 'lodash/orderBy.js';
import { useState } from 'react';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

const SHOWN_AT_FIRST = 3;

/**
 * A case's visits by time and outcome, latest first. Shows nothing if there is none.
 * @param {{ visits: { id: string, at: string, outcome: VisitOutcome, returnOn?: string }[] }} props
 */
export function VisitOutcomes({ visits }) {
  const t = useT();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  if (visits.length === 0) return null;
  const shown = orderBy(visits, 'at', 'desc').slice(0, showsAll ? undefined : SHOWN_AT_FIRST);
  const count = visits.length - shown.length;
  return (
    <Section title={t('door.visits')}>
      {shown.map(({ id, at, outcome, returnOn }) => (
        <Row
          key={id}
          testID="case-visit"
          title={`${format.day(at)}, ${format.time(at)} · ${t(`tasks.outcome.${outcome}`)}`}
          description={returnOn && t('door.returnOn', { day: format.shortDate(returnOn) })}
        />
      ))}
      {count > 0 && (
        <Row description={t('door.moreVisits', { count })} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
