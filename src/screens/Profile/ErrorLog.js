import { mdiFileDocumentAlertOutline } from '@mdi/js';
import { showMessage } from '../../components/layout/messages';
import { Row } from '../../components/layout/Row';
import { readErrorLog } from '../../data/error-log';
import { handOverBytes } from '../../device/downloads';
import { reportError } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';

export function ErrorLog() {
  const t = useT();
  async function share() {
    try {
      const bytes = new TextEncoder().encode(await readErrorLog());
      await handOverBytes(bytes, { name: 'error-log.txt', mimeType: 'text/plain' });
    } catch (error) {
      reportError('log.share', error);
      showMessage(t('phones.log.failed'));
    }
  }
  return (
    <Row
      icon={mdiFileDocumentAlertOutline}
      title={t('phones.log.share')}
      description={t('phones.log.hint')}
      onPress={share}
    />
  );
}
