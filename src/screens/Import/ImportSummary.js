/** @import { ImportPreview } from '../../../domain/imports/import-schemas.js' */
/** @import { useImport } from '../../data/queries/imports' */
import { mdiDownload } from '@mdi/js';
import { needsColumns } from '../../../domain/imports/match-columns.js';
import { Callout } from '../../components/layout/Callout';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';

/**
 * What is still to be said about the file or, once nothing is, what importing it will do.
 * @param {{ preview: ImportPreview, download: ReturnType<typeof useImport>['download'] }} props
 */
export function ImportSummary({ preview, download }) {
  const t = useT();
  const language = useLanguage();
  const { counts, alreadyImported, missingFields, undecided, columns } = preview;
  const fields = missingFields.map((field) => t(`imports.fields.${field}`)).join(', ');
  /** @param {(string | false)[]} sentences */
  const paragraph = (sentences) => sentences.filter(Boolean).join(' ');

  if (needsColumns(preview)) {
    const unclear = undecided.map((at) => columns[at].heading).join(', ');
    return (
      <Callout tone="warning" title={t('imports.summary.unmatched')}>
        {paragraph([
          fields && t('imports.summary.missing', { fields }),
          unclear && t('imports.summary.unclear', { columns: unclear }),
        ])}
      </Callout>
    );
  }
  if (fields) {
    return (
      <Callout title={t('imports.summary.unnamed', { fields })}>
        {t('imports.summary.typeOnce')}
      </Callout>
    );
  }

  const problems = counts.faulty - alreadyImported;
  const hasGood = counts.good > 0;
  const alarm = hasGood ? 'warning' : 'danger';
  const nothingNew = problems > 0 ? 'none' : 'nothingNew';
  return (
    <Callout
      tone={problems > 0 ? alarm : 'success'}
      title={t(`imports.summary.${hasGood ? 'ready' : nothingNew}`, { count: counts.good })}
      action={
        problems > 0 && {
          label: t('imports.download'),
          icon: mdiDownload,
          loading: download.isPending,
          onPress: () => download.mutate({ name: t('imports.downloadName'), language }),
        }
      }
    >
      {paragraph([
        problems > 0 && t('imports.summary.faulty', { count: problems }),
        alreadyImported > 0 && t('imports.summary.imported', { count: alreadyImported }),
        problems === 0 && hasGood && t('imports.summary.unsaved'),
      ])}
    </Callout>
  );
}
