/** @import { LayoutChangeEvent } from 'react-native' */
/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { CaseForm } from './useCaseForm' */
import { View } from 'react-native';
import { FieldFrame } from '../../components/form/FieldFrame';
import { AmountField, TextField } from '../../components/form/TextField';
import { Restricted } from '../../components/text/Restricted';
import { Section } from '../../components/layout/Section';
import { useT } from '../../i18n/translate';
import { AddressField } from './AddressField';
import { CourtField } from './CourtField';

/**
 * @param {object} props
 * @param {CaseForm['form']} props.form
 * @param {Case} [props.record]
 * @param {boolean} props.opensAtAddress
 * @param {(event: LayoutChangeEvent) => void} props.onAddressLayout
 */
export function CaseFields({ form, record, opensAtAddress, onAddressLayout }) {
  const t = useT();
  const { control } = form;

  /** @param {'debtorName' | 'creditorName' | 'amountDue'} name */
  function unlessRestricted(name) {
    const field = { control, name, label: t(`cases.field.${name}`) };
    if (record?.[name] === null) {
      return (
        <FieldFrame label={field.label}>
          <Restricted />
        </FieldFrame>
      );
    }
    if (name === 'amountDue') return <AmountField {...field} />;
    return <TextField {...field} autoCapitalize="words" autoCorrect={false} />;
  }

  return (
    <>
      <Section padded>
        <TextField
          control={control}
          name="reference"
          label={t('cases.field.reference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <CourtField form={form} />
      </Section>
      <Section title={t('cases.parties')} padded>
        {unlessRestricted('creditorName')}
        {unlessRestricted('debtorName')}
        {unlessRestricted('amountDue')}
      </Section>
      <View onLayout={onAddressLayout}>
        <Section title={t('cases.place')} padded>
          <AddressField form={form} suggestsAtOnce={opensAtAddress} />
        </Section>
      </View>
    </>
  );
}
