/** @import { ExportInput } from '../../../domain/exports/export-schemas.js' */
import { mdiTrayArrowDown } from '@mdi/js';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { canExport, DIALECT_OF_LANGUAGE } from '../../../domain/exports/export-rules.js';
import {
  CSV_DIALECTS,
  EXPORT_SCOPES,
  exportInput,
} from '../../../domain/exports/export-schemas.js';
import { Callout, ErrorCallout } from '../../components/layout/Callout';
import { Screen } from '../../components/layout/Screen';
import { useActor } from '../../data/session/actor';
import { useDownloadExport, useExports, useRequestExport } from '../../data/queries/exports';
import { useOnline } from '../../data/http/reachability';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { usePeriod } from '../Finance/usePeriod';
import { ExportChoices } from './ExportChoices';
import { ExportProgress } from './ExportProgress';
import { RecentExports } from './RecentExports';

/**
 * The choices live in the address, so that a reload keeps them.
 * @param {{ route: { params?: Partial<ExportInput> } }} props
 */
export function ExportScreen({ route: { params } }) {
  const t = useT();
  const navigation = useNavigation();
  const actor = useActor();
  const language = useLanguage();
  const online = useOnline();
  const scopes = EXPORT_SCOPES.filter((scope) => canExport(actor, scope));
  const { period } = usePeriod(params);
  const choices = {
    scope: scopes.find((scope) => scope === params?.scope) ?? scopes[0],
    ...period,
    dialect:
      CSV_DIALECTS.find((dialect) => dialect === params?.dialect) ?? DIALECT_OF_LANGUAGE[language],
  };
  const problem = exportInput.safeParse(choices).error?.issues[0].message;

  const exports = useExports();
  const request = useRequestExport();
  const download = useDownloadExport();
  const asked = exports.data?.find(({ id }) => id === request.data?.id);
  const readyId = asked?.status === 'ready' ? asked.id : undefined;
  const { mutate: handOver } = download;
  useEffect(() => {
    if (readyId) handOver(readyId);
  }, [readyId, handOver]);

  function start() {
    download.reset();
    request.mutate({ ...choices, language });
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
        label: t('finance.export.submit'),
        icon: mdiTrayArrowDown,
        loading: request.isPending || building || download.isPending,
        disabled: !online || Boolean(problem),
        onPress: start,
      }}
    >
      <ExportChoices
        scopes={scopes}
        value={choices}
        periodProblem={problem}
        onChange={(change) => navigation.dispatch(CommonActions.setParams(change))}
      />
      <RecentExports jobs={exports.data ?? []} onDownload={handOver} />
    </Screen>
  );
}
