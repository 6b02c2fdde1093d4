/** @import { Point } from '../../../domain/tasks/check-in.js' */
import { isFarMove } from '../../../domain/cases/coordinates.js';
import { distanceM } from '../../../domain/tasks/check-in.js';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useCheckWords } from '../../components/timeline/useCheckWords';
import { useT } from '../../i18n/translate';

/** @param {{ from: Point, to: Point, loading: boolean, onConfirm: () => void, onDismiss: () => void }} props */
export function FarMoveDialog({ from, to, ...dialog }) {
  const t = useT();
  const { distance } = useCheckWords();
  const swapped = { lat: to.lon, lon: to.lat };
  return (
    <ConfirmDialog
      destructive
      title={t('tasks.plan.farMove.title', { distance: distance(distanceM(from, to)) })}
      message={
        isFarMove(from, swapped)
          ? t('tasks.plan.farMove.message')
          : t('tasks.plan.farMove.swapped', { distance: distance(distanceM(from, swapped)) })
      }
      confirmLabel={t('tasks.plan.farMove.confirm')}
      dismissLabel={t('tasks.plan.farMove.back')}
      {...dialog}
    />
  );
}
