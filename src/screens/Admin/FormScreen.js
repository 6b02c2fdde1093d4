/** @import { ReactNode } from 'react' */
/** @import { FieldValues, UseFormReturn } from 'react-hook-form' */
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useFormState } from 'react-hook-form';
import { ErrorCallout } from '../../components/layout/Callout';
import { showRefusal } from '../../components/form/showRefusal';
import { SubmitOnEnter } from '../../components/form/SubmitOnEnter';
import { showMessage } from '../../components/layout/messages';
import { Screen } from '../../components/layout/Screen';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';

/**
 * Options for `useForm`: the fields that have not been edited follow what the server says.
 * @template Values
 * @param {Values} values
 */
export const followSaved = (values) => ({ values, resetOptions: { keepDirtyValues: true } });

/**
 * A form that goes back once it is saved, and asks before unsaved changes are left.
 * @template {FieldValues} Values
 * @template {object} Output
 * @param {object} props
 * @param {UseFormReturn<Values, unknown, Output>} props.form
 * @param {string} props.title
 * @param {string} props.submitLabel
 * @param {(values: Output, edited: Partial<Output>) => Promise<string>} props.onSubmit Gives the
 *   message to show. Sending only what was `edited` leaves a colleague's recent change alone.
 * @param {ReactNode | ((leave: () => void) => ReactNode)} props.children
 */
export function FormScreen({ form, title, submitLabel, onSubmit, children }) {
  const navigation = useNavigation();
  const { isDirty, dirtyFields, isSubmitting, errors } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty);

  function leave() {
    guard.allowLeaving();
    navigation.goBack();
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      showMessage(await onSubmit(values, pick(values, Object.keys(dirtyFields))));
      leave();
    } catch (failure) {
      showRefusal(form, failure);
    }
  });

  return (
    <Screen
      title={title}
      mainAction={{ label: submitLabel, onPress: submit, loading: isSubmitting }}
      footer={errors.root && <ErrorCallout error={errors.root} />}
    >
      <SubmitOnEnter value={() => isSubmitting || submit()}>
        {typeof children === 'function' ? children(leave) : children}
      </SubmitOnEnter>
      {guard.dialog}
    </Screen>
  );
}
