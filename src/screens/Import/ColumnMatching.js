/** @import { ImportField, ImportPreview, Matching } from '../../../domain/imports/import-schemas.js' */
/** @import { Tone } from '../../components/theme/theme' */
import { useState } from 'react';
import { IMPORT_FIELDS, takesSeveralColumns } from '../../../domain/imports/import-schemas.js';
import { needsColumns } from '../../../domain/imports/match-columns.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { ChoiceDialog } from '../../components/dialogs/ChoiceDialog';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { StatusChip } from '../../components/text/StatusChip';
import { useT } from '../../i18n/translate';

/**
 * Which column fills which field. Folded to one line while there is nothing to decide.
 * @param {{ preview: ImportPreview, busy: boolean, onChange: (matching: Matching) => void }} props
 */
export function ColumnMatching({ preview, busy, onChange }) {
  const { columns, undecided, remembered } = preview;
  const isUnsettled = needsColumns(preview);
  const t = useT();
  const [open, setOpen] = useState(false);
  const [editing, setEditing] = useState(/** @type {number | null} */ (null));

  /** @param {number} at */
  const nameOf = (at) => columns[at].heading || t('imports.columns.numbered', { number: at + 1 });
  /** @param {ImportField | null} field */
  const labelOf = (field) => (field ? t(`imports.fields.${field}`) : t('imports.columns.ignored'));
  const filled = [...columns.keys()].filter((at) => columns[at].heading || columns[at].sample);
  const ignored = filled.filter((at) => !columns[at].field && columns[at].sample);

  /** @param {ImportField | null} chosen */
  function assign(chosen) {
    const moves = chosen && !takesSeveralColumns(chosen);
    onChange({
      columns: columns.map(({ field }, at) => {
        if (at === editing) return chosen;
        return moves && field === chosen ? null : field;
      }),
      undecided: undecided.filter((at) => at !== editing),
    });
  }

  const sendToNotes = () =>
    onChange({
      columns: columns.map(({ field }, at) => (ignored.includes(at) ? 'accessNotes' : field)),
      undecided: [],
    });

  /** @param {number} at */
  function edit(at) {
    setOpen(true);
    setEditing(at);
  }

  if (!open && !isUnsettled) {
    const leftOut = t('imports.columns.leftOut', { columns: ignored.map(nameOf).join(', ') });
    return (
      <Section>
        <Row
          title={t('imports.columns.review')}
          description={[
            remembered && t('imports.columns.remembered'),
            ignored.length > 0 ? leftOut : t('imports.columns.allMatched'),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => setOpen(true)}
        />
        {ignored.length > 0 && (
          <ActionButton
            label={t('imports.columns.toNotes', { count: ignored.length })}
            loading={busy}
            onPress={sendToNotes}
          />
        )}
      </Section>
    );
  }
  /** @type {(at: number) => { tone: Tone, label: string }} */
  function chipOf(at) {
    const { field } = columns[at];
    if (undecided.includes(at)) return { tone: 'warning', label: t('imports.columns.undecided') };
    return { tone: field ? 'info' : 'neutral', label: labelOf(field) };
  }
  const fold = { label: t('imports.columns.hide'), loading: busy, onPress: () => setOpen(false) };
  return (
    <>
      <Section title={t('imports.columns.title')} action={!isUnsettled && fold}>
        {filled.map((at) => (
          <Row
            key={at}
            title={nameOf(at)}
            description={columns[at].sample}
            // A disabled row would drop the keyboard's focus while the choice is applied.
            onPress={() => busy || edit(at)}
          >
            <StatusChip {...chipOf(at)} />
          </Row>
        ))}
      </Section>
      {editing !== null && (
        <ChoiceDialog
          title={t('imports.columns.question', { column: nameOf(editing) })}
          options={[...IMPORT_FIELDS, null].map((value) => ({ value, label: labelOf(value) }))}
          value={undecided.includes(editing) ? undefined : columns[editing].field}
          onChoose={assign}
          onDismiss={() => setEditing(null)}
        />
      )}
    </>
  );
}
