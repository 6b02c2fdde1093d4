import { mdiFileTableOutline } from '@mdi/js';
import { useState } from 'react';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Screen } from '../../components/layout/Screen';
import { useImport } from '../../data/queries/imports';
import { chooseSpreadsheet } from '../../device/pick-documents';
import { reportAs } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';
import { ImportDone } from './ImportDone';
import { ImportGuide } from './ImportGuide';
import { ImportReview } from './ImportReview';

export function ImportScreen() {
  const t = useT();
  const intake = useImport();
  const [pickFailed, setPickFailed] = useState(false);
  const { preview, read, commit } = intake;

  async function choose() {
    const file = await chooseSpreadsheet().catch(reportAs('import.pick', null));
    setPickFailed(file === null);
    if (file) intake.start(file);
  }

  if (commit.data) return <ImportDone result={commit.data} onChoose={choose} />;
  if (preview) return <ImportReview preview={preview} intake={intake} onChoose={choose} />;
  return (
    <Screen
      title={t('imports.title')}
      footer={
        (pickFailed || read.error) && <ErrorCallout error={read.error ?? 'import_unopened'} />
      }
      mainAction={{
        label: t(read.isPending ? 'imports.reading' : 'imports.choose'),
        icon: mdiFileTableOutline,
        loading: read.isPending,
        onPress: choose,
      }}
    >
      <ImportGuide />
    </Screen>
  );
}
