/** @import { InputProps } from '../../components/form/Input' */
/** @import { CaseForm } from './useCaseForm' */
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Offers } from '../../components/form/Offers';
import { TextField } from '../../components/form/TextField';
import { hasMouse } from '../../components/keyboard/pointer';
import { useCourts } from '../../data/queries/cases';
import { useCreditorNames } from '../../data/queries/creditors';
import { useT } from '../../i18n/translate';

/** @typedef {{ form: CaseForm['form'] }} Props */

/** @param {Props & InputProps & { name: 'court' | 'creditorName', names: string[] }} props */
function OfferingField({ form, name, names, ...input }) {
  const t = useT();
  const typed = useWatch({ control: form.control, name }) ?? '';
  /** @param {string} picked */
  function pick(picked) {
    form.setValue(name, picked, { shouldValidate: true });
    // The offer goes away, and Tab must go on from here.
    if (hasMouse) form.setFocus(name);
  }
  return (
    <View>
      <TextField control={form.control} name={name} label={t(`cases.field.${name}`)} {...input} />
      <Offers typed={typed} names={names} onPick={pick} />
    </View>
  );
}

/** @param {Props} props */
export const CourtField = ({ form }) => (
  <OfferingField form={form} name="court" names={useCourts()} />
);

/** @param {Props & InputProps} props */
export function CreditorField({ form, ...input }) {
  const { names } = useCreditorNames(
    useWatch({ control: form.control, name: 'creditorName' }) ?? '',
  );
  return <OfferingField form={form} name="creditorName" names={names} {...input} />;
}
