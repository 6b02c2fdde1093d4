/** @import { HeldRecord } from '../../../domain/held/held-schemas.js' */
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { showMessage } from '../../components/layout/messages';
import { useSettleHeld } from '../../data/queries/held-records';
import { useT } from '../../i18n/translate';

/** @param {{ record: HeldRecord, onDismiss: () => void }} props */
export function DismissRecordDialog({ record, onDismiss }) {
  const t = useT();
  const dismissal = useSettleHeld(record, 'dismiss');
  return (
    <ReasonDialog
      title={t('held.dismissTitle')}
      message={t('held.dismissHint')}
      submitLabel={t('held.dismiss')}
      destructive
      onSubmit={async (reason) => {
        await dismissal.mutateAsync({ reason });
        showMessage(t('held.dismissed'));
      }}
      onDismiss={onDismiss}
    />
  );
}
