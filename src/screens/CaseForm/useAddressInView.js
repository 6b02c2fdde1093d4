/** @import { LayoutChangeEvent, ScrollView } from 'react-native' */
/** @import { CaseForm } from './useCaseForm' */
import { useEffect, useRef } from 'react';

/**
 * Brings the address to the top of the page whenever its section changes size under the person's
 * typing. The suggestions would otherwise open below the fold, or behind the keyboard.
 * @param {CaseForm['form']} form
 * @param {boolean} opensAtAddress
 */
export function useAddressInView(form, opensAtAddress) {
  const page = useRef(/** @type {ScrollView | null} */ (null));
  const follows = useRef(opensAtAddress);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          if (name) follows.current = name.startsWith('address');
        },
      }),
    [form],
  );

  // A refused save shows its first mistake instead.
  const { submitCount } = form.formState;
  useEffect(() => {
    if (submitCount > 0) follows.current = false;
  }, [submitCount]);

  /** @param {LayoutChangeEvent} event */
  function onAddressLayout({ nativeEvent }) {
    if (follows.current) page.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return { page, onAddressLayout };
}
