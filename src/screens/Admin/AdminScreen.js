import {
  mdiAccountGroupOutline,
  mdiAccountRemoveOutline,
  mdiBellCogOutline,
  mdiCellphoneLink,
  mdiHistory,
  mdiKeyOutline,
  mdiOfficeBuildingOutline,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StatusChip } from '../../components/text/StatusChip';
import { useCan, useCouncil } from '../../data/session/actor';
import { deletionRequestsKey, useDeletionRequests } from '../../data/queries/deletion-requests';
import { invalidate } from '../../data/queries/queries';
import { useT } from '../../i18n/translate';

export function AdminScreen() {
  const t = useT();
  const navigation = useNavigation();
  const council = useCouncil();
  const managesUsers = useCan('admin.users');
  const managesRoles = useCan('admin.roles');
  const waiting = useDeletionRequests({ status: 'pending', enabled: managesUsers }).items.length;

  /**
   * @param {string} route
   * @param {'users' | 'roles' | 'deletions' | 'council' | 'rules' | 'audit'} part
   */
  const link = (route, part) => ({
    title: t(`admin.${part}.title`),
    description: t(`admin.${part}.summary`),
    onPress: () => navigation.navigate(route),
  });
  const waitingChip = (
    <StatusChip tone="warning" label={t('admin.deletions.waiting', { count: waiting })} />
  );

  return (
    <Screen
      title={t('admin.tab')}
      subtitle={council.name}
      onRefresh={() => invalidate([deletionRequestsKey])}
    >
      <Section title={t('admin.people')}>
        {managesUsers && <Row icon={mdiAccountGroupOutline} {...link('Users', 'users')} />}
        {managesRoles && <Row icon={mdiKeyOutline} {...link('Roles', 'roles')} />}
        {managesUsers && (
          <Row
            icon={mdiCellphoneLink}
            title={t('phones.devices.title')}
            description={t('phones.devices.summary')}
            onPress={() => navigation.navigate('Devices')}
          />
        )}
        {managesUsers && (
          <Row icon={mdiAccountRemoveOutline} {...link('DeletionRequests', 'deletions')}>
            {waiting > 0 && waitingChip}
          </Row>
        )}
      </Section>
      {managesRoles && (
        <Section title={t('admin.councilLabel')}>
          <Row icon={mdiOfficeBuildingOutline} {...link('CouncilSettings', 'council')} />
          <Row icon={mdiBellCogOutline} {...link('NotificationRules', 'rules')} />
          <Row icon={mdiHistory} {...link('AuditLog', 'audit')} />
        </Section>
      )}
    </Screen>
  );
}
