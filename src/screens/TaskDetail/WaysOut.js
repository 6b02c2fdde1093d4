import { mdiCrosshairsGps, mdiMapMarkerOffOutline } from '@mdi/js';
import { showMessage } from '../../components/messages';
import { ReasonDialog } from '../../components/ReasonDialog';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLiftLocation } from '../../data/task-management';
import { useT } from '../../i18n/translate';

/**
 * A manager's two remedies for a check-in that cannot pass.
 * @param {{ onChoose: (remedy: 'correct' | 'lift') => void }} props
 */
export function WaysOut({ onChoose }) {
  const t = useT();
  return (
    <Section title={t('tasks.waysOut.title')}>
      <Row
        icon={mdiCrosshairsGps}
        title={t('tasks.waysOut.correct')}
        description={t('tasks.waysOut.correctHint')}
        onPress={() => onChoose('correct')}
      />
      <Row
        icon={mdiMapMarkerOffOutline}
        title={t('tasks.waysOut.lift')}
        description={t('tasks.waysOut.liftHint')}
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
      title={t('tasks.waysOut.lift')}
      message={t('tasks.waysOut.liftEffect')}
      submitLabel={t('tasks.waysOut.liftConfirm')}
      onSubmit={async (reason) => {
        await lift.mutateAsync({ id: taskId, reason });
        showMessage(t('tasks.waysOut.lifted'));
      }}
      onDismiss={onDismiss}
    />
  );
}
