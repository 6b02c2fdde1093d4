/** @import { StaticScreenProps } from '@react-navigation/native' */
/** @import { Step } from './StatusDialog' */
import { mdiPencilOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { archivedRefusal, isCaseActive } from '../../../domain/cases/case-rules.js';
import { IconAction } from '../../components/controls/ActionButton';
import { AfterFirstPaint } from '../../components/layout/AfterFirstPaint';
import { Callout } from '../../components/layout/Callout';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/layout/States';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { attachmentsKey } from '../../data/queries/attachments';
import { casesKey, useCase } from '../../data/queries/cases';
import { financeKey } from '../../data/queries/finance';
import { useKeptData } from '../../data/queries/kept-data';
import { invalidate } from '../../data/queries/queries';
import { useT } from '../../i18n/translate';
import { CaseAttachments } from '../attachments/CaseAttachments';
import { CaseFinance } from '../Finance/CaseFinance';
import { useLineEntry } from '../Finance/useLineEntry';
import { CaseFacts } from './CaseFacts';
import { CaseHistory } from './CaseHistory';
import { CaseTasks } from './CaseTasks';
import { SameAddress } from './SameAddress';
import { StatusDialog } from './StatusDialog';

const refresh = () => invalidate([casesKey, attachmentsKey, financeKey]);

/** @param {StaticScreenProps<{ id: string }>} props */
export function CaseDetailScreen({ route: { params } }) {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  // Moving the ledger to the other column as the phone turns would close its dialog.
  const [openedWide] = useState(isWide);
  const query = useCase(params.id);
  const status = query.data?.status;
  const canEdit = useCan('case.create') && status !== undefined && !archivedRefusal(status);
  const canManage = useCan('task.assign');
  const forDialogs = useKeptData(query);
  const entry = useLineEntry(forDialogs);
  // For someone who can only add finance lines, that is the main action.
  const isAboutMoney = Boolean(entry.action) && !canEdit && !canManage;
  const [step, setStep] = useState(/** @type {Step | null} */ (null));

  /** @param {Step} chosen */
  const asking = (chosen) => ({
    label: t(`cases.status.${chosen}`),
    onPress: () => setStep(chosen),
  });
  const edit = {
    label: t('cases.edit'),
    icon: mdiPencilOutline,
    onPress: () => navigation.navigate('CaseForm', { id: params.id }),
  };
  const newTask = {
    label: t('cases.newTask'),
    icon: mdiPlus,
    onPress: () => navigation.navigate('TaskForm', { caseId: params.id }),
  };

  function buttons() {
    if (isAboutMoney) return { mainAction: entry.action };
    if (!status || !canManage) return { mainAction: canEdit && edit };
    if (isCaseActive(status)) return { mainAction: newTask, secondaryAction: asking('close') };
    return {
      mainAction: asking('reopen'),
      secondaryAction: status === 'closed' && asking('archive'),
    };
  }

  const finance = (
    <CaseFinance
      caseId={params.id}
      onReverse={entry.reverse}
      action={!isAboutMoney && entry.action}
    />
  );
  const showsMoneyFirst = isAboutMoney && !openedWide;
  const column = [styles.stack, isWide && styles.half];
  return (
    <Screen
      wide={isWide}
      title={query.data?.reference ?? t('cases.one')}
      actions={canEdit && canManage && <IconAction {...edit} />}
      onRefresh={refresh}
      {...buttons()}
    >
      <QueryState query={query}>
        {(theCase) => (
          <View style={[styles.stack, isWide && styles.sideBySide]}>
            <View style={column}>
              {theCase.status === 'closed' && <Callout>{t('cases.status.closeEffect')}</Callout>}
              {theCase.status === 'archived' && (
                <Callout>{t('cases.status.archiveEffect')}</Callout>
              )}
              {theCase.shortened && <Callout>{t('cases.shortened')}</Callout>}
              <CaseFacts theCase={theCase} canEdit={canEdit} />
              {showsMoneyFirst && finance}
              <CaseTasks theCase={theCase} />
              <AfterFirstPaint>
                <SameAddress theCase={theCase} />
              </AfterFirstPaint>
            </View>
            <View style={column}>
              <AfterFirstPaint>
                <CaseAttachments
                  caseId={theCase.id}
                  reference={theCase.reference}
                  canAdd={canEdit}
                />
                {!showsMoneyFirst && finance}
                <CaseHistory history={theCase.history} />
              </AfterFirstPaint>
            </View>
          </View>
        )}
      </QueryState>
      {entry.dialog}
      {step && forDialogs && (
        <StatusDialog theCase={forDialogs} step={step} onDismiss={() => setStep(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  half: { flex: 1 },
});
