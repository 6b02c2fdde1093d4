import { mdiFileDocumentAlertOutline } from '@mdi/js';
import { showMessage } from '../../components/layout/messages';
import { Row } from '../../components/layout/Row';
import { readErrorLog } from '../../data/error-log';
import { reportError } from '../../device/report-error.js';
import { shareTextFile } from '../../device/share-text';
import { useT } from '../../i18n/translate';

export function ErrorLog() {
  const t = useT();
  async function share() {
    try {
      await shareTextFile('error-log.txt', await readErrorLog());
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
