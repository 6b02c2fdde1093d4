/** @import { DeletionRequest } from '../../../domain/accounts/privacy-schemas.js' */
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { canChangeMember } from '../../../domain/accounts/admin-rules.js';
import { Callout } from '../../components/layout/Callout';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DeletionEffects, DeletionStatusChip } from '../../components/people/DeletionEffects';
import { showMessage } from '../../components/layout/messages';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { DetailRow } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { limitedGrowth, space } from '../../components/theme/theme';
import { useActor } from '../../data/session/actor';
import { useAnswerDeletion, useDeletionRequest } from '../../data/queries/deletion-requests';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { LeftoverTasks, SuccessorField, useLeftoverTasks } from './HandOver';
import { WhenLoaded } from './WhenLoaded';

/** @param {{ request: DeletionRequest, onRefresh: () => unknown }} props */
function RequestPage({ request, onRefresh }) {
  const t = useT();
  const format = useFormat();
  const answer = useAnswerDeletion(request.id);
  const [dialog, setDialog] = useState(/** @type {'complete' | 'reject' | null} */ (null));
  const [handOverTo, setHandOverTo] = useState(/** @type {string | undefined} */ (undefined));
  const { status, answeredAt, reason, userId } = request;
  const name = format.person(request.user);
  const answerable = canChangeMember(useActor(), userId) && status === 'pending';
  const leftovers = useLeftoverTasks(userId);
  const strandsTasks = leftovers.hasAny && !handOverTo;

  function close() {
    setDialog(null);
    answer.reset();
  }
  function onSuccess() {
    showMessage(t('admin.deletions.completed'));
    setDialog(null);
  }
  /** @param {string} typed */
  async function reject(typed) {
    await answer.mutateAsync({ status: 'rejected', reason: typed });
    showMessage(t('admin.deletions.rejected'));
  }

  return (
    <Screen
      title={t('admin.deletions.one')}
      onRefresh={onRefresh}
      footer={
        answerable &&
        leftovers.hasAny && (
          <SuccessorField leftovers={leftovers} value={handOverTo} onChange={setHandOverTo} />
        )
      }
      secondaryAction={
        answerable && { label: t('admin.deletions.reject'), onPress: () => setDialog('reject') }
      }
      mainAction={
        answerable && {
          label: t('admin.deletions.complete'),
          destructive: true,
          disabled: leftovers.query.isLoading,
          onPress: () => setDialog('complete'),
        }
      }
    >
      <View style={{ gap: space.xs }}>
        <Text variant="headlineSmall" {...limitedGrowth}>
          {name}
        </Text>
        <DeletionStatusChip status={status} />
      </View>
      <Section>
        <DetailRow label={t('admin.deletions.asked')}>{format.dateTime(request.at)}</DetailRow>
        {answeredAt && (
          <DetailRow label={t('admin.deletions.answered')}>{format.dateTime(answeredAt)}</DetailRow>
        )}
        {reason && <DetailRow label={t('common.reason')}>{reason}</DetailRow>}
      </Section>
      {status === 'pending' && !answerable && <Callout>{t('admin.errors.own_membership')}</Callout>}
      {status === 'pending' && <DeletionEffects />}
      {answerable && <LeftoverTasks leftovers={leftovers} />}
      <ConfirmDialog
        visible={dialog === 'complete'}
        title={t('admin.deletions.confirmTitle')}
        message={t(`admin.deletions.${strandsTasks ? 'confirmWithTasks' : 'confirmMessage'}`, {
          name,
        })}
        confirmLabel={t('admin.deletions.confirm')}
        destructive
        loading={answer.isPending}
        error={answer.error}
        onConfirm={() => answer.mutate({ status: 'done', handOverTo }, { onSuccess })}
        onDismiss={close}
      />
      {dialog === 'reject' && (
        <ReasonDialog
          title={t('admin.deletions.rejectTitle')}
          message={t('admin.deletions.rejectMessage', { name })}
          submitLabel={t('admin.deletions.reject')}
          onSubmit={reject}
          onDismiss={close}
        />
      )}
    </Screen>
  );
}

/** @param {{ route: { params: { id: string } } }} props */
export function DeletionRequestScreen({ route }) {
  const t = useT();
  const query = useDeletionRequest(route.params.id);
  return (
    <WhenLoaded title={t('admin.deletions.one')} query={query}>
      {(request) => <RequestPage request={request} onRefresh={query.refetch} />}
    </WhenLoaded>
  );
}
