/** @import { User } from '../../../domain/accounts/admin-schemas.js' */
import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiAccountRemoveOutline,
  mdiClipboardTextOutline,
  mdiEmailOutline,
  mdiHistory,
  mdiPencilOutline,
} from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { canChangeMember } from '../../../domain/accounts/admin-rules.js';
import { can } from '../../../domain/permissions.js';
import { Callout } from '../../components/layout/Callout';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { showMessage } from '../../components/layout/messages';
import { PersonHeading } from '../../components/people/PersonHeading';
import { DetailRow, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useActor } from '../../data/session/actor';
import { useRequestDeletion } from '../../data/queries/deletion-requests';
import { useChangeUser, useInviteAgain, useUser } from '../../data/queries/users';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { useOpenTab } from '../useOpenTab';
import { usePowersOver } from './usePowersOver';
import { WhenLoaded } from './WhenLoaded';

/** @typedef {'invite' | 'reactivate' | 'recordDeletion'} Question */

/** @param {{ user: User, question: Question, onDismiss: () => void }} props */
function Confirmation({ user, question, onDismiss }) {
  const t = useT();
  const navigation = useNavigation();
  const invite = useInviteAgain(user.id);
  const change = useChangeUser(user.id);
  const record = useRequestDeletion(user.id);
  const words = { name: user.fullName, email: user.email };
  const { isPending, error } = { invite, reactivate: change, recordDeletion: record }[question];

  /** @param {string} message */
  function finish(message) {
    showMessage(message);
    onDismiss();
  }
  const actions = {
    invite: () =>
      invite.mutate(undefined, {
        onSuccess: ({ invitation }) =>
          finish(t(`users.invitation.${invitation ?? 'sending'}`, words)),
      }),
    reactivate: () =>
      change.mutate(
        { active: true },
        { onSuccess: () => finish(t('users.user.reactivate.done', words)) },
      ),
    recordDeletion: () =>
      record.mutate(undefined, {
        onSuccess({ id }) {
          finish(t('users.user.recordDeletion.done'));
          // Once the data is deleted, this person's page would be gone from under Back.
          navigation.dispatch(StackActions.replace('DeletionRequest', { id }));
        },
      }),
  };

  return (
    <ConfirmDialog
      title={t(`users.user.${question}.title`)}
      message={t(`users.user.${question}.message`, words)}
      confirmLabel={t(`users.user.${question}.confirm`)}
      onConfirm={actions[question]}
      onDismiss={onDismiss}
      loading={isPending}
      error={error}
    />
  );
}

/** @param {{ user: User, onRefresh: () => unknown }} props */
function UserPage({ user, onRefresh }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const actor = useActor();
  const [question, setQuestion] = useState(/** @type {Question | null} */ (null));
  const { id, active, email, invitation } = user;
  const { mayUnseat, mayReactivate } = usePowersOver(user.roleId);
  const openTasks = { scope: 'office', due: 'open', assigneeId: id };
  const changeable = canChangeMember(actor, id);
  /** @param {Question} asked */
  const ask = (asked) => ({
    title: t(`users.user.${asked}.title`),
    onPress: () => setQuestion(asked),
  });

  return (
    <Screen
      title={t('users.user.title')}
      onRefresh={onRefresh}
      mainAction={
        changeable && {
          label: t('common.edit'),
          icon: mdiPencilOutline,
          onPress: () => navigation.navigate('EditUser', { id }),
        }
      }
    >
      <PersonHeading {...user} />
      {!changeable && <Callout>{t('admin.errors.own_membership')}</Callout>}
      {changeable && active && !mayUnseat && (
        <Callout>{t('admin.errors.member_above_own')}</Callout>
      )}
      {!active && !mayReactivate && <Callout>{t('users.user.reactivate.notYours')}</Callout>}
      {active && invitation && invitation !== 'sent' && (
        <Callout tone={invitation === 'failed' ? 'danger' : 'warning'}>
          {t(`users.invitation.${invitation}`, { email })}
        </Callout>
      )}
      <Section>
        <DetailRow label={t('admin.email')}>{user.email}</DetailRow>
        <DetailRow label={t('admin.role')}>{user.roleName}</DetailRow>
        <DetailRow label={t('users.user.since')}>{format.date(user.createdAt)}</DetailRow>
      </Section>
      {changeable && (
        <Section>
          {can(actor, 'task.view_all') && (
            <Row
              icon={mdiClipboardTextOutline}
              title={t('users.handOver.openTasks')}
              onPress={() => openTab('Tasks', openTasks)}
            />
          )}
          {can(actor, 'admin.roles') && (
            <Row
              icon={mdiHistory}
              title={t('admin.audit.title')}
              onPress={() => navigation.navigate('AuditLog', { userId: id })}
            />
          )}
          {active && <Row icon={mdiEmailOutline} {...ask('invite')} />}
          {active && mayUnseat && (
            <Row
              icon={mdiAccountOffOutline}
              title={t('users.deactivate.title')}
              onPress={() => navigation.navigate('DeactivateUser', { id })}
            />
          )}
          {!active && mayReactivate && <Row icon={mdiAccountCheckOutline} {...ask('reactivate')} />}
          {!active && can(actor, 'admin.roles') && (
            <Row icon={mdiAccountRemoveOutline} {...ask('recordDeletion')} />
          )}
        </Section>
      )}
      {question && (
        <Confirmation user={user} question={question} onDismiss={() => setQuestion(null)} />
      )}
    </Screen>
  );
}

/** @param {{ route: { params: { id: string } } }} props */
export function UserScreen({ route }) {
  const t = useT();
  const query = useUser(route.params.id);
  return (
    <WhenLoaded title={t('users.user.title')} query={query}>
      {(user) => <UserPage user={user} onRefresh={query.refetch} />}
    </WhenLoaded>
  );
}
