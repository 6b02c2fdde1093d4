/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { hasAddressToVerify } from '../../../domain/cases/case-filter.js';
import { Callout } from '../../components/layout/Callout';
import { AddressChip } from '../../components/cases/AddressChip';
import { progressText } from '../../components/cases/progress';
import { Restricted } from '../../components/text/Restricted';
import { DetailRow, Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { CaseStatusChip } from '../../components/text/StatusChip';
import { limitedGrowth } from '../../components/theme/theme';
import { Muted } from '../../components/text/Muted';
import { withUnsentVisits } from '../../data/outbox/case-view.js';
import { useUnsentVisits } from '../../data/queries/cases';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { optionalFacts } from './OptionalFacts';

/** @param {{ theCase: Case, canEdit: boolean }} props */
export function CaseFacts({ theCase, canEdit }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, address, amountDue, balance, debtorName } = theCase;
  const { progress } = withUnsentVisits(theCase, useUnsentVisits());
  const verify = {
    label: t('cases.address.verify'),
    onPress: () => navigation.navigate('CaseForm', { id, at: 'address' }),
  };

  return (
    <>
      {hasAddressToVerify(theCase) && (
        <Callout tone="warning" title={t('cases.address.notVerified')} action={canEdit && verify}>
          {t('cases.address.consequence')}
        </Callout>
      )}
      <Section>
        <Row>
          <View style={styles.heading}>
            <Muted variant="bodySmall">{t('cases.field.debtorName')}</Muted>
            <CaseStatusChip status={theCase.status} />
          </View>
          {debtorName === null ? (
            <Restricted />
          ) : (
            <Text variant="headlineSmall" selectable {...limitedGrowth}>
              {debtorName}
            </Text>
          )}
        </Row>
        <DetailRow label={t('lists.progress')}>
          {progressText(progress, { t, format }) ?? t('lists.outcomeFilter.none')}
        </DetailRow>
        <DetailRow label={t('cases.field.address')}>
          <Text variant="bodyLarge" selectable>
            {address.text}
          </Text>
          <AddressChip address={address} />
          {address.unverifiedReason && <Muted>{address.unverifiedReason}</Muted>}
        </DetailRow>
        {optionalFacts(theCase)}
        <DetailRow label={t('cases.field.creditorName')}>
          {theCase.creditorName ?? <Restricted />}
        </DetailRow>
        <DetailRow label={t('cases.field.amountDue')}>
          {amountDue === null ? <Restricted /> : format.amount(amountDue)}
        </DetailRow>
        {balance && balance !== amountDue && (
          <DetailRow label={t('door.leftToPay')}>{format.amount(balance)}</DetailRow>
        )}
        <DetailRow label={t('cases.field.court')}>{theCase.court}</DetailRow>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
