/** @import { ReactNode } from 'react' */
/** @import { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form' */
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useFormState } from 'react-hook-form';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { ClashCallout } from '../../components/form/ClashCallout';
import { showRefusal } from '../../components/form/showRefusal';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { useEdits } from '../../components/form/useEdits';
import { showMessage } from '../../components/layout/messages';
import { Screen } from '../../components/layout/Screen';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';

/**
 * A patch that the server refuses if a colleague has changed one of its fields meanwhile.
 * @template {object} Edited
 * @template {object} Saved
 * @param {Edited} edited
 * @param {Saved} saved
 */
export const patchOver = (edited, saved) => ({ ...edited, seen: pick(saved, Object.keys(edited)) });

/**
 * A form that goes back once it is saved, and asks before unsaved changes are left.
 * @template {FieldValues} Values
 * @template {object} Output
 * @param {object} props
 * @param {UseFormReturn<Values, unknown, Output>} props.form
 * @param {Partial<Values>} [props.saved] The latest values of the record that is edited.
 * @param {(name: FieldPath<Values>) => [label: string, saved: string | null | undefined]} [props.describe] For a clash.
 * @param {string} props.title
 * @param {string} props.submitLabel
 * @param {(values: Output, edited: Partial<Output>) => Promise<string>} props.onSubmit Gives the
 *   message to show. Sending only what was `edited` leaves a colleague's recent change alone.
 * @param {ReactNode | ((leave: () => void) => ReactNode)} props.children
 */
export function FormScreen({ form, saved, describe, title, submitLabel, onSubmit, children }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const { edited, clash: found } = useEdits(form, saved ?? {});
  // The form's own save can be read back before it has closed.
  const clash = isSubmitting ? undefined : found;
  const [label = '', theirs] = (clash && describe?.(clash.name)) ?? [];
  const guard = useLeaveGuard(saved ? edited.length > 0 : isDirty);

  function leave() {
    guard.allowLeaving();
    navigation.goBack();
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      showMessage(await onSubmit(values, pick(values, edited)));
      leave();
    } catch (failure) {
      showRefusal(form, failure);
    }
  });

  return (
    <Screen
      title={title}
      mainAction={{
        label: submitLabel,
        onPress: submit,
        loading: isSubmitting,
        disabled: Boolean(clash),
      }}
      footer={
        clash ? (
          <ClashCallout label={label} theirs={theirs} {...clash} />
        ) : (
          errors.root && <ErrorCallout error={errors.root} />
        )
      }
    >
      <SubmitOnEnter value={() => isSubmitting || clash || submit()}>
        {typeof children === 'function' ? children(leave) : children}
      </SubmitOnEnter>
      {guard.dialog}
    </Screen>
  );
}
