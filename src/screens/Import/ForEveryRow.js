/** @import { ImportChanges, ImportDefaults, ImportPreview } from '../../../domain/imports/import-schemas.js' */
/** @import { TextInput } from 'react-native' */
import { useEffect, useRef, useState } from 'react';
import { DEFAULT_FIELDS } from '../../../domain/imports/import-schemas.js';
import { needsColumns } from '../../../domain/imports/match-columns.js';
import { LIMITS } from '../../../domain/limits.js';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Input } from '../../components/form/Input';
import { Offers } from '../../components/form/Offers';
import { hasMouse } from '../../components/keyboard/pointer';
import { Section } from '../../components/layout/Section';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCourts } from '../../data/queries/cases';
import { useCreditorNames } from '../../data/queries/creditors';
import { useT } from '../../i18n/translate';

const PAUSE_MS = 300;

/**
 * What is typed for the fields that no column fills. It reaches the preview when the typing pauses.
 * @param {ImportPreview} preview
 * @param {(changes: ImportChanges) => void} send
 */
export function useDefaults(preview, send) {
  const [typed, setTyped] = useState(/** @type {ImportDefaults} */ ({}));
  const [areAllThatIsMissing] = useState(!needsColumns(preview));
  const fields = DEFAULT_FIELDS.filter(
    (name) => !preview.columns.some(({ field }) => field === name),
  );
  /** @type {(values: ImportDefaults, names: typeof fields) => string} */
  const asJson = (values, names) =>
    JSON.stringify(
      Object.fromEntries(names.map((name) => [name, values[name]?.trim() || undefined])),
    );
  const wanted = asJson(typed, fields);
  const applied = asJson(preview.defaults, DEFAULT_FIELDS);

  useEffect(() => {
    if (wanted === applied) return undefined;
    const timer = setTimeout(() => send({ defaults: JSON.parse(wanted) }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted, applied, send]);

  return {
    fields,
    typed,
    setTyped,
    areAllThatIsMissing,
    areApplied: wanted === applied,
    apply: () => send({ defaults: JSON.parse(wanted) }),
  };
}

/** @param {{ label: string, value: string, names: string[], autoFocus: boolean, onChange: (text: string) => void }} props */
function DefaultField({ label, value, names, autoFocus, onChange }) {
  const input = useRef(/** @type {TextInput | null} */ (null));
  /** @param {string} name */
  function pick(name) {
    onChange(name);
    if (hasMouse) input.current?.focus();
  }
  return (
    <FieldFrame label={label}>
      <Input
        ref={input}
        aria-label={label}
        autoFocus={autoFocus}
        maxLength={LIMITS.name}
        value={value}
        onChangeText={onChange}
      />
      <Offers typed={value} names={names} onPick={pick} />
    </FieldFrame>
  );
}

/** @param {{ defaults: ReturnType<typeof useDefaults> }} props */
export function ForEveryRow({ defaults: { fields, typed, setTyped, areAllThatIsMissing } }) {
  const t = useT();
  // On a phone the keyboard would cover the summary.
  const takesFocus = useIsWide() && areAllThatIsMissing;
  const inUse = {
    court: useCourts(),
    creditorName: useCreditorNames(typed.creditorName ?? '').names,
  };
  if (fields.length === 0) return null;
  return (
    <Section padded title={t('imports.everyRow')}>
      {fields.map((field, at) => (
        <DefaultField
          key={field}
          label={t(`imports.fields.${field}`)}
          autoFocus={takesFocus && at === 0}
          value={typed[field] ?? ''}
          names={inUse[field]}
          onChange={(text) => setTyped((before) => ({ ...before, [field]: text }))}
        />
      ))}
    </Section>
  );
}
