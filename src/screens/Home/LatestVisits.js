/** @import { Overview } from '../../../domain/overview-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import { BY_LATEST_VISIT } from '../../../domain/overview.js';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Muted } from '../../components/text/Muted';
import { useFormat } from '../../i18n/format';
import { isolate } from '../../i18n/isolate';
import { useT } from '../../i18n/translate';
import { NotLoaded } from './NotLoaded';

/**
 * The cases that were visited last, for whoever answers the phone.
 * @param {{ cases: Overview['latestVisits'], failed: boolean }} props
 */
export function LatestVisits({ cases, failed }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const seeAll = {
    label: t('home.seeAllVisits'),
    onPress: () => navigation.navigate('Records', BY_LATEST_VISIT),
  };
  return (
    <Section title={t('home.latestVisits')} action={seeAll}>
      {!cases && <NotLoaded failed={failed} />}
      {cases?.length === 0 && <Row description={t('home.noVisits')} />}
      {cases?.map(({ id, reference, debtorName, progress: { lastOutcome, lastVisitAt } }) => (
        <Row
          key={id}
          testID="latest-visit"
          onPress={() => navigation.navigate('CaseDetail', { id })}
        >
          <Text variant="titleMedium">
            {debtorName ? `${isolate(reference)} · ${isolate(debtorName)}` : reference}
          </Text>
          {lastOutcome && lastVisitAt && (
            <Muted>
              {`${t(`tasks.outcome.${lastOutcome}`)} · ${format.day(lastVisitAt)}, ${format.time(lastVisitAt)}`}
            </Muted>
          )}
        </Row>
      ))}
    </Section>
  );
}
