/** @import { CaseHistoryEntry, FieldChange } from '../../../domain/cases/case-detail.js' */
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { isCaseActive } from '../../../domain/cases/case-rules.js';
import { Muted } from '../../components/text/Muted';
import { Restricted } from '../../components/text/Restricted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

const SHOWN_AT_FIRST = 5;

/** @param {CaseHistoryEntry} entry */
function happening({ kind, fromStatus, toStatus }) {
  if (kind === 'created') return 'created';
  if (kind === 'edited') return 'edited';
  // A newer server may record what this app has no words for.
  if (kind !== 'status' || !fromStatus || !toStatus) return null;
  if (toStatus === 'closed' || toStatus === 'archived') return toStatus;
  return isCaseActive(fromStatus) ? 'started' : 'reopened';
}

/** @param {{ history: CaseHistoryEntry[] }} props */
export function CaseHistory({ history }) {
  const t = useT();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? history : history.slice(0, SHOWN_AT_FIRST);
  const seeAll = { label: t('common.seeAll'), onPress: () => setShowsAll(true) };

  /** @param {CaseHistoryEntry} entry */
  function titleOf(entry) {
    const what = happening(entry);
    return t(what ? `cases.history.${what}` : 'phones.unknownEntry');
  }

  /** @param {FieldChange} change */
  function describe({ field, from, to, restricted }) {
    if (field === 'position' || field === 'verification') return t(`cases.history.${field}`);
    /** @param {string | null} value */
    const word = (value) =>
      value && field === 'amountDue' ? format.amount(value) : (value ?? t('cases.empty'));
    const values = { field: t(`cases.field.${field}`), from: word(from), to: word(to) };
    return t(restricted ? 'cases.history.restrictedChange' : 'cases.history.change', values);
  }

  return (
    <Section title={t('cases.history.title')} action={shown.length < history.length && seeAll}>
      {shown.map((entry) => (
        <Row key={entry.id}>
          <Text variant="titleSmall">{titleOf(entry)}</Text>
          <Muted variant="bodySmall">
            {`${format.person(entry.user)} · ${format.dateTime(entry.at)}`}
          </Muted>
          {entry.changes.map((change) => (
            <Text key={change.field} variant="bodyMedium" selectable>
              {describe(change)}
            </Text>
          ))}
          {entry.note && (
            <Text variant="bodyMedium" selectable>
              {entry.note}
            </Text>
          )}
          {entry.restricted && <Restricted />}
        </Row>
      ))}
    </Section>
  );
}
