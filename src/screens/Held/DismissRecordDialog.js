/** @import { HeldRecord } from '../../../domain/held/held-schemas.js' */
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { showMessage } from '../../components/layout/messages';
import { useSettleHeld } from '../../data/queries/held-records';
import { useT } from '../../i18n/translate';

/** @param {{ record: HeldRecord, onDismiss: () => void }} props */
export function DismissRecordDialog({ record, onDismiss }) {
  const t = useT();
  const dismissal = useSettleHeld(record, 'dismiss');
  const hasPayment = record.entries.some(({ payment }) => payment);
  return (
    <ReasonDialog
      title={t('held.dismissTitle')}
      message={[t('held.dismissHint'), ...(hasPayment ? [t('held.voidsPayment')] : [])].join(' ')}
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
