/** @import { Unfinished } from '../../data/draft-contents.js' */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/controls/ActionButton';
import { DiscardDialog } from '../../components/dialogs/ConfirmDialog';
import { Row } from '../../components/layout/Row';
import { Muted } from '../../components/text/Muted';
import { space } from '../../components/theme/theme';
import { useDiscardDraft } from '../../data/queries/unfinished-work';
import { useCan, useCouncil } from '../../data/session/actor';
import { useSession } from '../../data/session/session';
import { useT } from '../../i18n/translate';

/** @param {Unfinished} draft */
function useDraftTitle(draft) {
  const t = useT();
  if (draft.kind === 'note') return t(`offline.drafts.kind.${draft.purpose}`);
  if (draft.kind === 'case') return t(`offline.drafts.kind.${draft.caseId ? 'case' : 'newCase'}`);
  if (!draft.outcome) return t('offline.drafts.kind.visit');
  return t('offline.kind.visit', { outcome: t(`tasks.outcome.${draft.outcome}`) });
}

/** @param {{ draft: Unfinished }} props */
export function DraftRow({ draft }) {
  const t = useT();
  const navigation = useNavigation();
  const title = useDraftTitle(draft);
  const discard = useDiscardDraft();
  const [isDiscarding, setDiscarding] = useState(false);
  const editsCases = useCan('case.create');
  const isHere = useCouncil().id === draft.councilId;
  const membership = useSession().user?.memberships.find(
    ({ council }) => council.id === draft.councilId,
  );

  const about = [
    ...(draft.kind === 'case'
      ? [draft.reference]
      : [t(`common.taskType.${draft.task.type}`), draft.task.caseReference]),
    draft.files.length > 0 && t('offline.drafts.files', { count: draft.files.length }),
    !isHere && membership?.council.name,
  ].filter(Boolean);

  function open() {
    if (!isHere) navigation.navigate('CouncilPicker');
    else if (draft.kind === 'case') navigation.navigate('CaseForm', { id: draft.caseId });
    else if (draft.kind === 'visit') navigation.navigate('RecordVisit', { id: draft.task.id });
    else navigation.navigate('TaskDetail', { id: draft.task.id });
  }

  return (
    <Row testID="draft">
      <Text variant="titleMedium">{title}</Text>
      {about.length > 0 && <Muted>{about.join(' · ')}</Muted>}
      {draft.text ? (
        <Text variant="bodyLarge" numberOfLines={3}>
          {draft.text}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {(!isHere || draft.kind !== 'case' || editsCases) && (
          <ActionButton
            label={t(isHere ? 'tasks.visit.continueDraft' : 'profile.switchCouncil')}
            onPress={open}
          />
        )}
        <ActionButton
          destructive
          label={t('tasks.visit.discard')}
          onPress={() => setDiscarding(true)}
        />
      </View>
      <DiscardDialog
        visible={isDiscarding}
        onKeep={() => setDiscarding(false)}
        onDiscard={() => discard.mutate(draft)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -space.md,
    marginBottom: -space.sm,
  },
});
