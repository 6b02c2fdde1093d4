/** @import { ImportResult } from '../../../domain/imports/import-schemas.js' */
import { mdiCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../../domain/limits.js';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/layout/States';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

/** @param {{ result: ImportResult, onChoose: () => unknown }} props */
export function ImportDone({ result: { created, skipped, caseIds }, onChoose }) {
  const t = useT();
  const navigation = useNavigation();
  const canHandOut = useCan('task.assign') && created > 0 && created <= LIMITS.bulk;

  const handOut = {
    label: t('imports.done.handOut', { count: created }),
    onPress: () => navigation.navigate('TaskForm', { caseIds }),
  };
  /** @param {object} params */
  const openRecords = (params) =>
    navigation.navigate('Tabs', { screen: 'Records', params }, { pop: true });
  const verify = {
    label: t('imports.done.verify'),
    onPress() {
      openRecords({ addressToVerify: true });
      navigation.navigate('VerifyAddresses');
    },
  };

  return (
    <Screen
      title={t('imports.title')}
      mainAction={canHandOut ? handOut : verify}
      secondaryAction={canHandOut && verify}
    >
      <EmptyState
        icon={mdiCheck}
        title={t('imports.done.created', { count: created })}
        body={[skipped > 0 && t('imports.done.skipped', { count: skipped }), t('imports.done.next')]
          .filter(Boolean)
          .join(' ')}
      />
      <Section>
        <Row title={t('imports.done.records')} onPress={() => openRecords({})} />
        <Row title={t('imports.done.another')} onPress={onChoose} />
      </Section>
    </Screen>
  );
}
