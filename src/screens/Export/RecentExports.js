/** @import { ExportJob } from '../../../domain/exports/export-schemas.js' */
import { mdiTrayArrowDown } from '@mdi/js';
import { IconAction } from '../../components/controls/ActionButton';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { StatusChip } from '../../components/text/StatusChip';
import { useOnline } from '../../data/http/reachability';
import { useFormat } from '../../i18n/format';
import { useErrorText, useT } from '../../i18n/translate';
import { nameOfKind } from './ExportChoices';
import { ExportProgress } from './ExportProgress';

/** @param {{ job: ExportJob }} props */
function SheetKind({ job: { scope, format, dialect, ownOnly, ofList } }) {
  const t = useT();
  if (scope === 'reports' || format === 'pdf') return null;
  const whose = ownOnly ? t(`finance.export.ownOnly.${scope}`) : t('finance.export.wholeOffice');
  const covers = ofList ? t('finance.export.list.made') : whose;
  return <Muted>{`${covers} · ${t(`finance.export.${nameOfKind({ format, dialect })}`)}`}</Muted>;
}

/** @param {{ job: ExportJob }} props */
function ExportState({ job }) {
  const t = useT();
  const format = useFormat();
  const errorText = useErrorText();
  if (job.status === 'queued') return <ExportProgress job={job} />;
  if (!job.expiresAt) {
    return (
      <>
        <StatusChip tone="danger" label={t('finance.export.failed')} />
        <Muted>{errorText(job.failure)}</Muted>
      </>
    );
  }
  const count = job.rowsWritten;
  const until = format.time(job.expiresAt);
  const ready = job.scope === 'reports' ? 'documents.readyUntil' : 'finance.export.ready';
  return <Muted>{t(ready, { count, rows: format.number(count), until })}</Muted>;
}

/** @param {{ jobs: ExportJob[], onDownload: (id: string) => void }} props */
export function RecentExports({ jobs, onDownload }) {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  if (jobs.length === 0) return null;
  return (
    <Section title={t('finance.export.recent')}>
      {jobs.map((job) => {
        const name = `${t(`finance.scope.${job.scope}`)}, ${format.range(job)}`;
        const download = job.fileUrl && (
          <IconAction
            icon={mdiTrayArrowDown}
            label={t('finance.export.download', { name })}
            disabled={!online}
            onPress={() => onDownload(job.id)}
          />
        );
        return (
          <Row key={job.id} title={name} trailing={download} testID="export-row">
            <SheetKind job={job} />
            <ExportState job={job} />
          </Row>
        );
      })}
    </Section>
  );
}
