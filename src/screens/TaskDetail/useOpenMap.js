/** @import { Point } from '../../../domain/tasks/check-in.js' */
import { showMessage } from '../../components/layout/messages';
import { openMap } from '../../device/maps';
import { reportError } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';

/** @returns {(label: string, position: Point | null) => Promise<unknown>} */
export function useOpenMap() {
  const t = useT();
  return (label, position) =>
    openMap(label, position).catch((error) => {
      reportError('maps.open', error);
      showMessage(t('tasks.detail.noMapsApp'));
    });
}
