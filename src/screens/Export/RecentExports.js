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
  return <Muted>{t('finance.export.ready', { count, rows: format.number(count), until })}</Muted>;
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
        const whose = job.ownOnly
          ? t(`finance.export.ownOnly.${job.scope}`)
          : t('finance.export.wholeOffice');
        const covers = job.ofList ? t('finance.export.list.made') : whose;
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
            <Muted>{`${covers} · ${t(`finance.export.${nameOfKind(job)}`)}`}</Muted>
            <ExportState job={job} />
          </Row>
        );
      })}
    </Section>
  );
}
