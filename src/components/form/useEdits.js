/** @import { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form' */
import isEqual from 'lodash/isEqual.js';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { mergeEdit } from '../../../domain/merge-edit.js';

/**
 * Keeps a form in step with a record that colleagues can change. A field follows the record until
 * it is typed in. One that both changed is a clash, and stays one until its user chooses.
 * @template {FieldValues} Values
 * @template Output
 * @param {UseFormReturn<Values, unknown, Output>} form
 * @param {Partial<NoInfer<Values>>} saved The record's latest values, for the fields that the form shows.
 * @param {Partial<NoInfer<Values>>} [startedFrom] What a restored draft was typed over.
 */
export function useEdits(form, saved, startedFrom) {
  const names = /** @type {FieldPath<Values>[]} */ (Object.keys(saved));
  /** @type {FieldValues} */
  const typed = useWatch({ control: form.control });
  const [seen, setSeen] = useState({ ...saved, ...startedFrom });

  /** @type {(name: FieldPath<Values>, value: unknown) => void} */
  function fill(name, value) {
    form.setValue(name, /** @type {never} */ (value));
    form.clearErrors(name);
  }

  const savedText = JSON.stringify(saved);
  const [merge, setMerge] = useState({ savedText: '', values: /** @type {FieldValues} */ ({}) });
  if (merge.savedText !== savedText) {
    const next = { ...saved };
    /** @type {FieldValues} */
    const values = {};
    for (const name of names.filter((it) => !isEqual(seen[it], saved[it]))) {
      const versions = { seen: seen[name], typed: typed[name], saved: saved[name] };
      const merged = name in seen ? mergeEdit(versions) : saved[name];
      if (merged === undefined) next[name] = seen[name];
      else values[name] = merged;
    }
    setSeen(next);
    setMerge({ savedText, values });
  }
  const showMerge = useEffectEvent(() =>
    names.filter((name) => name in merge.values).forEach((name) => fill(name, merge.values[name])),
  );
  useLayoutEffect(() => showMerge(), [merge]);

  const edited = names.filter((name) => !isEqual(typed[name], saved[name]));
  const name = edited.find((it) => !isEqual(seen[it], saved[it]));
  /** @param {FieldPath<Values>} field */
  const acknowledge = (field) => setSeen({ ...seen, [field]: saved[field] });

  return {
    typed,
    seen,
    edited,
    /** Clashes come one at a time, so that no answer covers one that was not read. */
    clash: name && {
      name,
      keepMine: () => acknowledge(name),
      takeTheirs() {
        fill(name, saved[name]);
        acknowledge(name);
      },
    },
    /** Drops all that was typed. */
    reset() {
      names.forEach((field) => fill(field, saved[field]));
      setSeen(saved);
    },
  };
}
