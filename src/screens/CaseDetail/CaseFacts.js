/** @import { Case } from '../../../domain/case-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { hasAddressToVerify } from '../../../domain/case-filter.js';
import { Box } from '../../components/bare';
import { Callout } from '../../components/Callout';
import { AddressChip } from '../../components/cases/AddressChip';
import { Restricted } from '../../components/Restricted';
import { DetailRow, Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { CaseStatusChip } from '../../components/StatusChip';
import { limitedGrowth } from '../../components/theme/theme';
import { Words } from '../../components/Words';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ record: Case, canEdit: boolean }} props */
export function CaseFacts({ record, canEdit }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, address, amountDue, debtorName } = record;
  const verify = {
    label: t('cases.address.verify'),
    onPress: () => navigation.navigate('CaseForm', { id, at: 'address' }),
  };

  return (
    <>
      {hasAddressToVerify(record) && (
        <Callout tone="warning" title={t('cases.address.notVerified')} action={canEdit && verify}>
          {t('cases.address.consequence')}
        </Callout>
      )}
      <Section>
        <Row>
          <Box style={styles.heading}>
            <Words muted variant="bodySmall">
              {t('cases.field.debtorName')}
            </Words>
            <CaseStatusChip status={record.status} />
          </Box>
          {debtorName === null ? (
            <Restricted />
          ) : (
            <Words variant="headlineSmall" selectable {...limitedGrowth}>
              {debtorName}
            </Words>
          )}
        </Row>
        <DetailRow label={t('cases.field.address')}>
          <Words variant="bodyLarge" selectable>
            {address.text}
          </Words>
          <AddressChip address={address} />
          {address.unverifiedReason && <Words muted>{address.unverifiedReason}</Words>}
        </DetailRow>
        <DetailRow label={t('cases.field.creditorName')}>
          {record.creditorName ?? <Restricted />}
        </DetailRow>
        <DetailRow label={t('cases.field.amountDue')}>
          {amountDue === null ? <Restricted /> : format.amount(amountDue)}
        </DetailRow>
        <DetailRow label={t('cases.field.court')}>{record.court}</DetailRow>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
