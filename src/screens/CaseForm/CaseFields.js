/** @import { LayoutChangeEvent } from 'react-native' */
/** @import { TextField as FieldName } from '../../../domain/cases/case-fields.js' */
/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { CaseForm } from './useCaseForm' */
import { View } from 'react-native';
import {
  isOptional,
  isPhone,
  isRestrictedField,
  OPTIONAL_FIELDS,
} from '../../../domain/cases/case-fields.js';
import { FieldFrame } from '../../components/form/FieldFrame';
import { AmountField, TextField } from '../../components/form/TextField';
import { Restricted } from '../../components/text/Restricted';
import { Section } from '../../components/layout/Section';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { AddressField } from './AddressField';
import { CourtField, CreditorField } from './OfferingFields';

const NAME_INPUT = /** @type {const} */ ({ autoCapitalize: 'words', autoCorrect: false });
const PHONE_INPUT = /** @type {const} */ ({ inputMode: 'tel', autoComplete: 'off' });

/**
 * @param {object} props
 * @param {CaseForm} props.caseForm
 * @param {Case} [props.theCase]
 * @param {boolean} props.opensAtAddress
 * @param {(event: LayoutChangeEvent) => void} props.onAddressLayout
 */
export function CaseFields({ caseForm, theCase, opensAtAddress, onAddressLayout }) {
  const t = useT();
  const actor = useActor();
  const { form } = caseForm;
  const { control } = form;

  /** @param {FieldName} name */
  function unlessRestricted(name) {
    const field = { control, name, label: t(`cases.field.${name}`) };
    if (theCase && isRestrictedField(actor, name)) {
      return (
        <FieldFrame key={name} label={field.label}>
          <Restricted />
        </FieldFrame>
      );
    }
    if (isOptional(name)) {
      const input = isPhone(name) ? PHONE_INPUT : { multiline: true };
      return <TextField key={name} {...field} hint={t(`cases.hint.${name}`)} {...input} />;
    }
    if (name === 'amountDue') return <AmountField {...field} />;
    if (name === 'creditorName') return <CreditorField form={form} {...NAME_INPUT} />;
    return <TextField {...field} {...NAME_INPUT} />;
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
          <AddressField caseForm={caseForm} suggestsAtOnce={opensAtAddress} />
        </Section>
      </View>
      <Section title={t('cases.reaching')} padded>
        {OPTIONAL_FIELDS.map(unlessRestricted)}
      </Section>
    </>
  );
}
