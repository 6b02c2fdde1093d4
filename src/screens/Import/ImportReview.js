/** @import { ImportPreview } from '../../../domain/imports/import-schemas.js' */
/** @import { useImport } from '../../data/queries/imports' */
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/translate';
import { ColumnMatching } from './ColumnMatching';
import { EncodingGuess } from './EncodingGuess';
import { ForEveryRow, useDefaults } from './ForEveryRow';
import { ImportSummary } from './ImportSummary';
import { PreviewRows } from './PreviewRows';

/** @param {{ preview: ImportPreview, intake: ReturnType<typeof useImport>, onChoose: () => unknown }} props */
export function ImportReview({ preview, intake: { change, commit, download }, onChoose }) {
  const t = useT();
  const defaults = useDefaults(preview, change.mutate);
  const { counts, rows, sheet, otherSheets, alreadyImported, formattedIn } = preview;
  const isMatched = preview.missingFields.length === 0;
  const isReady = counts.good > 0 && preview.undecided.length === 0;
  const error = change.error ?? commit.error ?? download.error;

  const save = {
    label: isReady ? t('imports.commit', { count: counts.good }) : t('imports.import'),
    disabled: !isReady || change.isPending || !defaults.areApplied,
    loading: commit.isPending,
    onPress: () => commit.mutate(preview.id),
  };
  const retry = change.isError &&
    !defaults.areApplied && { label: t('imports.retry'), onPress: defaults.apply };

  return (
    <Screen
      wide
      title={t('imports.title')}
      subtitle={preview.fileName}
      footer={error && <ErrorCallout error={error} />}
      secondaryAction={{
        label: t('imports.another'),
        disabled: commit.isPending,
        onPress: onChoose,
      }}
      mainAction={retry || save}
    >
      <ImportSummary preview={preview} download={download} />
      {otherSheets.length > 0 && (
        <Callout tone="warning">
          {t('imports.otherSheets', { sheet, others: otherSheets.join(', ') })}
        </Callout>
      )}
      {formattedIn !== null && (
        <Callout tone="warning">{t('imports.formattedIn', { found: formattedIn })}</Callout>
      )}
      {preview.encodingGuessed && (
        <EncodingGuess preview={preview} onChoose={(encoding) => change.mutate({ encoding })} />
      )}
      <ForEveryRow defaults={defaults} />
      <ColumnMatching preview={preview} busy={change.isPending} onChange={change.mutate} />
      {isMatched && (
        <>
          <PreviewRows
            title={t('imports.faultyRows')}
            rows={rows.filter((row) => row.errors.length > 0 && !row.alreadyImported)}
            total={counts.faulty - alreadyImported}
          />
          <PreviewRows
            title={t('imports.goodRows')}
            rows={rows.filter((row) => row.errors.length === 0)}
            total={counts.good}
          />
          <PreviewRows
            title={t('imports.importedRows')}
            rows={rows.filter((row) => row.alreadyImported)}
            total={alreadyImported}
            firstRows={3}
          />
        </>
      )}
    </Screen>
  );
}
