/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
import { reason as requiredReason, text } from '../../../domain/fields.js';
import { LIMITS } from '../../../domain/limits.js';
import { isOpen } from '../../../domain/tasks/task-filter.js';
import { showMessage } from '../../components/layout/messages';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { useSaveCase } from '../../data/queries/cases';
import { useT } from '../../i18n/translate';

const STATUS_AFTER = /** @type {const} */ ({
  close: 'closed',
  archive: 'archived',
  reopen: 'open',
});

/** @typedef {keyof typeof STATUS_AFTER} Step */

/** @param {{ theCase: CaseDetail, step: Step, onDismiss: () => void }} props */
export function StatusDialog({ theCase: { id, version, tasks }, step, onDismiss }) {
  const t = useT();
  const save = useSaveCase();
  const count = tasks.filter(isOpen).length;

  /** @param {string} reason */
  async function submit(reason) {
    await save.mutateAsync({ id, version, status: STATUS_AFTER[step], reason });
    showMessage(t(`cases.history.${step === 'reopen' ? 'reopened' : STATUS_AFTER[step]}`));
  }

  const stranded = count > 0 ? `${t('cases.status.unfinished', { count })} ` : '';
  return (
    <ReasonDialog
      title={t(`cases.status.${step}`)}
      message={stranded + t(`cases.status.${step}Effect`)}
      label={t(count > 0 ? 'common.reason' : 'cases.status.optionalReason')}
      schema={count > 0 ? requiredReason : text(LIMITS.note, 0)}
      submitLabel={t(`cases.status.${step}`)}
      onSubmit={submit}
      onDismiss={onDismiss}
    />
  );
}
