/** @import { ImportResult } from '../../../domain/imports/import-schemas.js' */
import { mdiCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/layout/States';
import { useGeocoder } from '../../data/queries/geocoder';
import { useT } from '../../i18n/translate';
import { useOpenTab } from '../useOpenTab';
import { useHandOut } from './useHandOut';

/** @param {{ result: ImportResult, onChoose: () => unknown }} props */
export function ImportDone({ result: { created, skipped, caseIds }, onChoose }) {
  const t = useT();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const handOut = useHandOut(caseIds);
  const all = Boolean(useGeocoder().apiKey);
  const verify = created > 0 && {
    label: t(all ? 'cases.verify.all' : 'imports.done.verify'),
    onPress: () => navigation.navigate('VerifyAddresses', { caseIds, all }),
  };
  const [mainAction, secondaryAction] = all || !handOut ? [verify, handOut] : [handOut, verify];
  const openRecords = () => openTab('Records', {});

  return (
    <Screen title={t('imports.title')} mainAction={mainAction} secondaryAction={secondaryAction}>
      <EmptyState
        icon={mdiCheck}
        title={t('imports.done.created', { count: created })}
        body={[skipped > 0 && t('imports.done.skipped', { count: skipped }), t('imports.done.next')]
          .filter(Boolean)
          .join(' ')}
      />
      <Section>
        <Row title={t('imports.done.records')} onPress={openRecords} />
        <Row title={t('imports.done.another')} onPress={onChoose} />
      </Section>
    </Screen>
  );
}
