/** @import { ImportPreview } from '../../../domain/imports/import-schemas.js' */
/** @import { useImport } from '../../data/queries/imports' */
import { Callout, ErrorCallout } from '../../components/layout/Callout';
import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/translate';
import { ColumnMatching } from './ColumnMatching';
import { PreviewRows } from './PreviewRows';

/** @param {{ preview: ImportPreview, intake: ReturnType<typeof useImport>, onChoose: () => unknown }} props */
export function ImportReview({ preview, intake: { match, commit }, onChoose }) {
  const t = useT();
  const { counts, rows, sheet, otherSheets } = preview;
  const isMatched = preview.missingFields.length === 0;
  const error = match.error ?? commit.error;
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
      mainAction={{
        label: counts.good > 0 ? t('imports.commit', { count: counts.good }) : t('imports.import'),
        disabled: counts.good === 0 || match.isPending,
        loading: commit.isPending,
        onPress: () => commit.mutate(preview.id),
      }}
    >
      <Summary preview={preview} />
      {otherSheets.length > 0 && (
        <Callout tone="warning">
          {t('imports.otherSheets', { sheet, others: otherSheets.join(', ') })}
        </Callout>
      )}
      <ColumnMatching preview={preview} busy={match.isPending} onChange={match.mutate} />
      {isMatched && (
        <>
          <PreviewRows
            title={t('imports.faultyRows')}
            rows={rows.filter((row) => row.errors.length > 0)}
            total={counts.faulty}
          />
          <PreviewRows
            title={t('imports.goodRows')}
            rows={rows.filter((row) => row.errors.length === 0)}
            total={counts.good}
          />
        </>
      )}
    </Screen>
  );
}

/** @param {{ preview: ImportPreview }} props */
function Summary({ preview: { counts, missingFields } }) {
  const t = useT();
  if (missingFields.length > 0) {
    return (
      <Callout tone="warning" title={t('imports.summary.unmatched')}>
        {t('imports.summary.missing', {
          fields: missingFields.map((field) => t(`imports.fields.${field}`)).join(', '),
        })}
      </Callout>
    );
  }
  const title =
    counts.good > 0
      ? t('imports.summary.ready', { count: counts.good })
      : t('imports.summary.none');
  return counts.faulty > 0 ? (
    <Callout tone={counts.good > 0 ? 'warning' : 'danger'} title={title}>
      {t('imports.summary.faulty', { count: counts.faulty })}
    </Callout>
  ) : (
    <Callout tone="success" title={title}>
      {t('imports.summary.unsaved')}
    </Callout>
  );
}
