/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { progressText } from '../../components/cases/progress';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { CaseStatusChip } from '../../components/text/StatusChip';
import { useSameAddress } from '../../data/queries/same-address';
import { useFormat } from '../../i18n/format';
import { isolate } from '../../i18n/isolate';
import { useT } from '../../i18n/translate';

const SHOWN_AT_FIRST = 3;

/**
 * Links to the other cases at this one's address. Shows nothing if there is none.
 * @param {{ theCase: Case }} props
 */
export function SameAddress({ theCase }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const others = useSameAddress(theCase);
  const [showsAll, setShowsAll] = useState(false);
  if (others.length === 0) return null;
  const shown = others.slice(0, showsAll ? undefined : SHOWN_AT_FIRST);
  const count = others.length - shown.length;
  return (
    <Section title={t('lists.sameAddress')}>
      {shown.map(({ id, reference, debtorName, status, progress }) => (
        <Row
          key={id}
          testID="same-address"
          title={debtorName ? `${reference} · ${isolate(debtorName)}` : reference}
          description={progressText(progress, { t, format })}
          trailing={
            <View>
              <CaseStatusChip status={status} />
            </View>
          }
          onPress={() => navigation.navigate('CaseDetail', { id })}
        />
      ))}
      {count > 0 && (
        <Row description={t('lists.moreCases', { count })} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
