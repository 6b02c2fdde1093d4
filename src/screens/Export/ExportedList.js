/** @import { ListFilter } from '../../data/queries/exports' */
import { mdiFilterOutline } from '@mdi/js';
import { LIMITS } from '../../../domain/limits.js';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useListLength } from '../../data/queries/exports';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * The list that the person came from, and whether only a period of it is wanted.
 * @param {{ scope: 'cases' | 'tasks', filter: ListFilter, isCut: boolean, onCut: (isCut: boolean) => void }} props
 */
export function ExportedList({ scope, filter, isCut, onCut }) {
  const t = useT();
  const format = useFormat();
  const count = useListLength(scope, filter);
  const title =
    count === undefined || count >= LIMITS.counted
      ? t(`finance.scope.${scope}`)
      : t(`finance.export.list.${scope}`, { count, rows: format.number(count) });
  return (
    <Section>
      <Row icon={mdiFilterOutline} title={title} description={t('finance.export.list.asShown')} />
      <SwitchRow title={t('finance.export.list.cut')} value={isCut} onChange={onCut} />
    </Section>
  );
}
