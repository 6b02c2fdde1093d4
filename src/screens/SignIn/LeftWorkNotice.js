import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Callout } from '../../components/layout/Callout';
import { showMessage } from '../../components/layout/messages';
import { eraseWorkOf, holdsWorkOf } from '../../data/session/session';
import { reportAs } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';

/**
 * For an address that can neither sign in nor hand in. Its work is never deleted unasked: after a
 * restore, the account may be about to come back.
 * @param {{ email: string }} props
 */
export function LeftWorkNotice({ email }) {
  const t = useT();
  const [isHere, setHere] = useState(false);
  const [isConfirming, setConfirming] = useState(false);
  const [failure, setFailure] = useState(/** @type {unknown} */ (null));
  useEffect(() => void holdsWorkOf(email).then(setHere, reportAs('session.readAuthors')), [email]);
  if (!isHere) return null;

  async function erase() {
    await eraseWorkOf(email);
    setHere(false);
    showMessage(t('held.leftWork.deleted'));
  }

  return (
    <>
      <Callout action={{ label: t('held.leftWork.delete'), onPress: () => setConfirming(true) }}>
        {t('held.leftWork.stays')}
      </Callout>
      <ConfirmDialog
        visible={isConfirming}
        title={t('held.leftWork.confirmTitle')}
        message={t('held.leftWork.confirmHint')}
        confirmLabel={t('offline.delete')}
        destructive
        error={failure}
        onConfirm={() => erase().catch(setFailure)}
        onDismiss={() => setConfirming(false)}
      />
    </>
  );
}
