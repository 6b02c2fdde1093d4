/** @import { ExportInput } from '../../../domain/exports/export-schemas.js' */
/** @import { ListFilter } from '../../data/queries/exports' */
import { mdiTrayArrowDown } from '@mdi/js';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  canExport,
  DIALECT_OF_LANGUAGE,
  exportsOwnOnly,
} from '../../../domain/exports/export-rules.js';
import {
  CSV_DIALECTS,
  EXPORT_FORMATS,
  EXPORT_SCOPES,
  exportPeriod,
  linesFilter,
} from '../../../domain/exports/export-schemas.js';
import { PeriodField } from '../../components/finance/PeriodField';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { DetailRow } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useActor } from '../../data/session/actor';
import { useAskedExport, useRequestExport } from '../../data/queries/exports';
import { isRefusal } from '../../data/http/failure';
import { useOnline } from '../../data/http/reachability';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { usePeriod } from '../Finance/usePeriod';
import { FormatChoice, ScopeChoice } from './ExportChoices';
import { ExportCoverage } from './ExportCoverage';
import { ExportedList } from './ExportedList';
import { ExportProgress } from './ExportProgress';
import { RecentExports } from './RecentExports';

/**
 * The choices live in the address, so that a reload keeps them. A list's filter does not, and is
 * then `lost`.
 * @param {{ route: { params?: Partial<ExportInput> & { list?: ListFilter | 'lost' } } }} props
 */
export function ExportScreen({ route: { params } }) {
  const t = useT();
  const navigation = useNavigation();
  const actor = useActor();
  const language = useLanguage();
  const online = useOnline();
  /** @param {Partial<ExportInput>} change */
  const choose = (change) => navigation.dispatch(CommonActions.setParams(change));

  const scopes = EXPORT_SCOPES.filter((scope) => canExport(actor, scope));
  const scope = scopes.find((it) => it === params?.scope) ?? scopes[0];
  const list = typeof params?.list === 'object' &&
    (scope === 'cases' || scope === 'tasks') && { scope, filter: params.list };
  const ofCreditor = scope === 'finance' && linesFilter.safeParse(params?.list).data;
  const [isCut, setIsCut] = useState(false);
  const { period } = usePeriod(params);
  const hasPeriod = !list || isCut;
  const problem = hasPeriod ? exportPeriod.safeParse(period).error?.issues[0].message : undefined;
  const kind = {
    format: EXPORT_FORMATS.find((it) => it === params?.format) ?? (list ? 'xlsx' : 'csv'),
    dialect: CSV_DIALECTS.find((it) => it === params?.dialect) ?? DIALECT_OF_LANGUAGE[language],
  };

  const request = useRequestExport();
  const { exports, download, job: asked } = useAskedExport(request.data?.id);

  function start() {
    download.reset();
    request.mutate(
      {
        scope,
        filter: ofCreditor || undefined,
        ...list,
        ...(hasPeriod && period),
        ...kind,
        language,
      },
      { onError: (error) => isRefusal(error) && error.code === 'list_too_long' && setIsCut(true) },
    );
  }

  const building = asked?.status === 'queued';
  const failure = request.error ?? download.error ?? asked?.failure;
  return (
    <Screen
      title={t('finance.export.title')}
      onRefresh={exports.refetch}
      footer={
        (!online && <Callout tone="warning">{t('common.connectionNeeded')}</Callout>) ||
        (building && <ExportProgress job={asked} />) ||
        (failure && <ErrorCallout error={failure} />)
      }
      mainAction={{
        label: t('finance.export.submit', { format: kind.format.toUpperCase() }),
        icon: mdiTrayArrowDown,
        loading: request.isPending || building || download.isPending,
        disabled: !online || Boolean(problem),
        onPress: start,
      }}
    >
      {params?.list === 'lost' && <Callout tone="warning">{t('finance.export.list.lost')}</Callout>}
      {list && <ExportedList {...list} isCut={isCut} onCut={setIsCut} />}
      {ofCreditor && (
        <Section>
          <DetailRow label={t('finance.export.linesOf')}>{ofCreditor.creditor}</DetailRow>
        </Section>
      )}
      {!list && !ofCreditor && (
        <ScopeChoice scopes={scopes} value={scope} onChange={(it) => choose({ scope: it })} />
      )}
      {hasPeriod && (
        <PeriodField
          value={period}
          onChange={choose}
          error={problem}
          hint={t(`finance.export.holds.${scope}`)}
        />
      )}
      {(!ofCreditor || exportsOwnOnly(actor, scope)) && (
        <ExportCoverage scope={scope} ofList={Boolean(list)} />
      )}
      <FormatChoice value={kind} onChange={choose} />
      <RecentExports jobs={exports.data ?? []} onDownload={download.mutate} />
    </Screen>
  );
}
