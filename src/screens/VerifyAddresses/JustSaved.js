import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useCase } from '../../data/queries/cases';
import { useT } from '../../i18n/translate';

/**
 * A pick saves at once, so its result stays in view, one tap from its correction.
 * @param {{ id: string }} props
 */
export function JustSaved({ id }) {
  const t = useT();
  const navigation = useNavigation();
  const theCase = useCase(id).data;
  if (!theCase) return null;
  const { reference, address, accessNotes } = theCase;
  return (
    <Section>
      <Row
        title={t('cases.verify.previous', { reference })}
        description={[address.text, accessNotes].filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('CaseForm', { id, at: 'address' })}
      />
    </Section>
  );
}
