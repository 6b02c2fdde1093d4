/** @import { StaticScreenProps } from '@react-navigation/native' */
/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { mdiCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { caseFilter } from '../../../domain/cases/case-schemas.js';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/layout/States';
import { useCasesToVerify } from '../../data/queries/verify-addresses';
import { useT } from '../../i18n/translate';
import { useHandOut } from '../Import/useHandOut';
import { useKeptCaseIds } from '../TaskForm/useKeptCaseIds';
import { useOpenTab } from '../useOpenTab';
import { JustSaved } from './JustSaved';
import { OneAddress } from './OneAddress';
import { VerifyAll } from './VerifyAll';

/**
 * Goes through the unverified addresses of an import (`caseIds`) or of a list (its filter). With
 * `all`, the geocoder's search goes first, and leaves only the doubtful ones.
 * @param {StaticScreenProps<{ caseIds?: string[], all?: boolean } | undefined>} props
 */
export function VerifyAddressesScreen({ route }) {
  const t = useT();
  const { caseIds: given, all = false } = route.params ?? {};
  const kept = useKeptCaseIds('imported-cases', given);
  const caseIds = kept?.length ? kept : undefined;
  const filter = caseFilter.safeParse(route.params).data ?? {};
  const { data, error, refetch } = useCasesToVerify(kept && { caseIds, filter });
  if (data) return <Stages cases={data} caseIds={caseIds} all={all} />;
  return <LoadingScreen title={t('cases.verify.title')} error={error} onRetry={refetch} />;
}

/** @typedef {Map<string, 'verified' | 'doubtful' | 'skipped'>} Outcomes */

/** @param {{ cases: Case[], caseIds?: string[], all: boolean }} props */
function Stages({ cases, caseIds, all }) {
  const t = useT();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const handOut = useHandOut(caseIds);
  const [isSearching, setSearching] = useState(all);
  const [outcomes, setOutcomes] = useState(/** @type {Outcomes} */ (new Map()));
  const [lastSaved, setLastSaved] = useState(/** @type {string | null} */ (null));

  /** @type {(id: string, outcome: 'verified' | 'doubtful' | 'skipped') => void} */
  const note = (id, outcome) => setOutcomes((known) => new Map(known).set(id, outcome));
  const verified = [...outcomes.values()].filter((outcome) => outcome === 'verified').length;
  const unseen = cases.filter(({ id }) => !outcomes.has(id));

  if (isSearching && unseen.length > 0) {
    return (
      <VerifyAll
        cases={unseen}
        verified={verified}
        doubtful={outcomes.size - verified}
        onLookedAt={(id, isVerified) => note(id, isVerified ? 'verified' : 'doubtful')}
        onOneByOne={() => setSearching(false)}
      />
    );
  }

  const justSaved = lastSaved && <JustSaved id={lastSaved} />;
  const waiting = cases.filter(({ id }) => (outcomes.get(id) ?? 'doubtful') === 'doubtful');
  if (waiting.length > 0) {
    const [{ id }] = waiting;
    const left = t('cases.verify.left', { count: waiting.length });
    return (
      <OneAddress
        key={id}
        listed={waiting[0]}
        subtitle={verified > 0 ? `${left} · ${t('cases.verify.done', { count: verified })}` : left}
        onSaved={() => setLastSaved(id)}
        onNext={(isVerified) => note(id, isVerified ? 'verified' : 'skipped')}
      >
        {justSaved}
      </OneAddress>
    );
  }

  const skipped = cases.length - verified;
  const toVerify = skipped > 0 ? { addressToVerify: true } : {};
  const back = {
    label: t('cases.verify.back'),
    onPress: () => (caseIds ? openTab('Records', toVerify) : navigation.goBack()),
  };
  return (
    <Screen
      title={t('cases.verify.title')}
      mainAction={handOut ?? back}
      secondaryAction={handOut && back}
    >
      <EmptyState
        icon={mdiCheck}
        title={t('cases.verify.finished')}
        body={t('cases.verify.tally', { verified, skipped })}
      />
      {justSaved}
    </Screen>
  );
}
