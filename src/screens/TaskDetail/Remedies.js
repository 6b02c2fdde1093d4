import { mdiCrosshairsGps, mdiMapMarkerOffOutline } from '@mdi/js';
import { showMessage } from '../../components/layout/messages';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useLiftLocation } from '../../data/queries/task-management';
import { useT } from '../../i18n/translate';

/**
 * A manager's two remedies for a check-in that cannot pass.
 * @param {{ onChoose: (remedy: 'correct' | 'lift') => void }} props
 */
export function Remedies({ onChoose }) {
  const t = useT();
  return (
    <Section title={t('tasks.remedies.title')}>
      <Row
        icon={mdiCrosshairsGps}
        title={t('tasks.remedies.correct')}
        description={t('tasks.remedies.correctHint')}
        onPress={() => onChoose('correct')}
      />
      <Row
        icon={mdiMapMarkerOffOutline}
        title={t('tasks.remedies.lift')}
        description={t('tasks.remedies.liftHint')}
        onPress={() => onChoose('lift')}
      />
    </Section>
  );
}

/** @param {{ taskId: string, onDismiss: () => void }} props */
export function LiftDialog({ taskId, onDismiss }) {
  const t = useT();
  const lift = useLiftLocation();
  return (
    <ReasonDialog
      title={t('tasks.remedies.lift')}
      message={t('tasks.remedies.liftEffect')}
      submitLabel={t('tasks.remedies.liftConfirm')}
      onSubmit={async (reason) => {
        await lift.mutateAsync({ id: taskId, reason });
        showMessage(t('tasks.remedies.lifted'));
      }}
      onDismiss={onDismiss}
    />
  );
}
