/** @import { TaskView } from '../../data/core/task-view.js' */
import { mdiCrosshairsGps, mdiMapMarkerOffOutline } from '@mdi/js';
import { useState } from 'react';
import { showMessage } from '../../components/messages';
import { ReasonDialog } from '../../components/ReasonDialog';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLiftLocation } from '../../data/task-management';
import { useT } from '../../i18n/translate';
import { PositionDialog } from './PositionDialog';

/**
 * A manager's two remedies for a check-in that cannot pass.
 * @param {{ task: TaskView }} props
 */
export function WaysOut({ task }) {
  const t = useT();
  const lift = useLiftLocation();
  const [open, setOpen] = useState(/** @type {'correct' | 'lift' | null} */ (null));
  const close = () => setOpen(null);

  /** @param {string} reason */
  async function liftRequirement(reason) {
    await lift.mutateAsync({ id: task.id, reason });
    showMessage(t('tasks.waysOut.lifted'));
  }

  return (
    <>
      <Section title={t('tasks.waysOut.title')}>
        <Row
          icon={mdiCrosshairsGps}
          title={t('tasks.waysOut.correct')}
          description={t('tasks.waysOut.correctHint')}
          onPress={() => setOpen('correct')}
        />
        <Row
          icon={mdiMapMarkerOffOutline}
          title={t('tasks.waysOut.lift')}
          description={t('tasks.waysOut.liftHint')}
          onPress={() => setOpen('lift')}
        />
      </Section>
      {open === 'correct' && <PositionDialog task={task} onDismiss={close} />}
      {open === 'lift' && (
        <ReasonDialog
          title={t('tasks.waysOut.lift')}
          message={t('tasks.waysOut.liftEffect')}
          submitLabel={t('tasks.waysOut.liftConfirm')}
          onSubmit={liftRequirement}
          onDismiss={close}
        />
      )}
    </>
  );
}
