/** @import { Address } from '../../../domain/cases/address-schemas.js' */
/** @import { Suggestion } from '../../../domain/cases/geocoder.js' */
/** @import { CaseForm } from './useCaseForm' */
import { useContext, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { acceptPlace } from '../../../domain/cases/address-match.js';
import { typedAddress } from '../../../domain/cases/case-form.js';
import { MIN_ADDRESS_QUERY } from '../../../domain/cases/geocoder.js';
import { Callout } from '../../components/layout/Callout';
import { AddressChip } from '../../components/cases/AddressChip';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { TextField } from '../../components/form/TextField';
import { Muted } from '../../components/text/Muted';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { useAddressSuggestions } from '../../data/queries/geocoder';
import { useT } from '../../i18n/translate';
import { Suggestions } from './Suggestions';

/**
 * An address is either picked from the suggestions, or kept as typed with a reason.
 * @param {object} props
 * @param {CaseForm} props.caseForm
 * @param {boolean} [props.suggestsAtOnce]
 * @param {string} [props.onFile] The text being verified, where typing only helps to find it.
 * @param {() => unknown} [props.onPicked]
 */
export function AddressField({
  caseForm: { form, fields },
  suggestsAtOnce = false,
  onFile,
  onPicked,
}) {
  const t = useT();
  // On a phone, focusing the field would raise a keyboard over the suggestions.
  const takesFocus = useIsWide();
  const submit = useContext(SubmitOnEnter);
  const { control } = form;
  const address = useWatch({ control, name: 'address' });
  const { errors } = useFormState({ control, name: 'address' });
  const [looking, setLooking] = useState(suggestsAtOnce);
  // A reason that is on file but restricted stays as it is, until the address changes.
  const [mayExplain, setMayExplain] = useState(useCan('case.view_parties'));
  const [moved, setMoved] = useState(/** @type {string | undefined} */ (undefined));
  const { status, suggestions, retry } = useAddressSuggestions(
    looking && !address.verified ? address.text : '',
  );

  /** @param {Address} next */
  function setAddress(next) {
    form.clearErrors('address');
    form.setValue('address', next);
    setLooking(!next.verified);
    setMayExplain(true);
    setMoved(undefined);
  }

  /** @param {Suggestion} suggestion */
  function pick(suggestion) {
    const accessNotes = fields.includes('accessNotes') ? form.getValues('accessNotes') : undefined;
    const picked = acceptPlace({ text: address.text, accessNotes, onFile }, suggestion);
    setAddress(picked.address);
    if (picked.accessNotes) form.setValue('accessNotes', picked.accessNotes);
    setMoved(picked.moved);
    if (takesFocus) form.setFocus('address.text');
    onPicked?.();
  }

  const isUnverified = !address.verified && address.text.trim() !== '';
  const hasNothingToPick = status === 'unavailable' || (status === 'ready' && !suggestions.length);
  const asksWhy =
    isUnverified &&
    (errors.address?.unverifiedReason || (mayExplain && (!looking || hasNothingToPick)));

  return (
    <>
      {/* Enter, pressed to search, must not save the address unverified. */}
      <SubmitOnEnter value={address.verified ? submit : null}>
        <TextField
          control={control}
          name="address.text"
          label={t('cases.field.address')}
          hint={address.text ? undefined : t('cases.address.hint', { limit: MIN_ADDRESS_QUERY })}
          autoCorrect={false}
          autoFocus={takesFocus && suggestsAtOnce}
          blurOnSubmit={!takesFocus}
          onChangeText={(text) => setAddress(typedAddress(text, address.unverifiedReason))}
        />
      </SubmitOnEnter>
      {address.verified && <AddressChip address={address} />}
      {moved && address.verified ? <Muted>{t('cases.address.moved', { moved })}</Muted> : null}
      {address.approximate && <Muted>{t('cases.address.approximateHint')}</Muted>}
      {status === 'unavailable' && (
        <Callout
          tone="warning"
          title={t('cases.address.unavailable')}
          action={retry && { label: t('common.retry'), onPress: retry }}
        >
          {t('cases.address.unavailableHint')}
        </Callout>
      )}
      {(status === 'searching' || status === 'ready') && (
        <Suggestions
          suggestions={suggestions}
          searching={status === 'searching'}
          onPick={pick}
          onKeep={() => setLooking(false)}
        />
      )}
      {isUnverified && !looking && (
        <Callout
          tone="warning"
          title={t('cases.address.notVerified')}
          action={{ label: t('cases.address.lookUp'), onPress: () => setLooking(true) }}
        >
          {t('cases.address.consequence')}
        </Callout>
      )}
      {asksWhy ? (
        <TextField
          control={control}
          name="address.unverifiedReason"
          label={t('cases.field.unverifiedReason')}
          hint={t('cases.address.reasonHint')}
        />
      ) : null}
    </>
  );
}
