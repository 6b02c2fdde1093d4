import { mdiAccountRemoveOutline, mdiShieldAccountOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { DeletionStatusChip } from '../../components/people/DeletionEffects';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useOwnDeletionRequest } from '../../data/queries/deletion-requests';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { usePrivacyPolicy } from './usePrivacyPolicy';

export function PersonalData() {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const request = useOwnDeletionRequest().data;
  const policy = usePrivacyPolicy();
  return (
    <Section title={t('profile.yourData')}>
      <Row description={t('profile.privacyNote')} />
      {policy && (
        <Row icon={mdiShieldAccountOutline} title={policy.label} onPress={policy.onPress} />
      )}
      {request && (
        <Row
          title={t('admin.deletions.one')}
          description={t('profile.deletion.askedOn', { date: format.date(request.at) })}
          trailing={<DeletionStatusChip status={request.status} />}
        >
          {request.reason && <Muted>{t('audit.reason', { note: request.reason })}</Muted>}
        </Row>
      )}
      {request?.status !== 'pending' && (
        <Row
          icon={mdiAccountRemoveOutline}
          title={t('profile.deletion.request')}
          onPress={() => navigation.navigate('RequestDeletion')}
        />
      )}
    </Section>
  );
}
