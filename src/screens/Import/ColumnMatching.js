/** @import { ImportColumns, ImportField, ImportPreview } from '../../../domain/imports/import-schemas.js' */
import { useState } from 'react';
import { IMPORT_FIELDS, takesSeveralColumns } from '../../../domain/imports/import-schemas.js';
import { ChoiceDialog } from '../../components/dialogs/ChoiceDialog';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { StatusChip } from '../../components/text/StatusChip';
import { useT } from '../../i18n/translate';

/**
 * Which column fills which field. Folded to one line while there is nothing to decide.
 * @param {{ preview: ImportPreview, busy: boolean, onChange: (columns: ImportColumns) => void }} props
 */
export function ColumnMatching({ preview: { columns, missingFields }, busy, onChange }) {
  const t = useT();
  const [open, setOpen] = useState(missingFields.length > 0);
  const [editing, setEditing] = useState(/** @type {number | null} */ (null));

  /** @param {number} at */
  const nameOf = (at) => columns[at].heading || t('imports.columns.numbered', { number: at + 1 });
  /** @param {ImportField | null} field */
  const labelOf = (field) => (field ? t(`imports.fields.${field}`) : t('imports.columns.ignored'));
  const filled = [...columns.keys()].filter((at) => columns[at].heading || columns[at].sample);
  const ignored = filled.filter((at) => !columns[at].field).map(nameOf);

  /** @param {ImportField | null} chosen */
  function assign(chosen) {
    const moves = chosen && !takesSeveralColumns(chosen);
    onChange(
      columns.map(({ field }, at) => {
        if (at === editing) return chosen;
        return moves && field === chosen ? null : field;
      }),
    );
  }

  if (!open) {
    return (
      <Section>
        <Row
          title={t('imports.columns.review')}
          description={
            ignored.length > 0
              ? t('imports.columns.leftOut', { columns: ignored.join(', ') })
              : t('imports.columns.allMatched')
          }
          onPress={() => setOpen(true)}
        />
      </Section>
    );
  }
  const leftOutTone = missingFields.length > 0 ? 'warning' : 'neutral';
  const fold = { label: t('imports.columns.hide'), loading: busy, onPress: () => setOpen(false) };
  return (
    <>
      <Section title={t('imports.columns.title')} action={missingFields.length === 0 && fold}>
        {filled.map((at) => (
          <Row
            key={at}
            title={nameOf(at)}
            description={columns[at].sample}
            // A disabled row would drop the keyboard's focus while the choice is applied.
            onPress={() => busy || setEditing(at)}
          >
            <StatusChip
              tone={columns[at].field ? 'info' : leftOutTone}
              label={labelOf(columns[at].field)}
            />
          </Row>
        ))}
      </Section>
      {editing !== null && (
        <ChoiceDialog
          title={t('imports.columns.question', { column: nameOf(editing) })}
          options={[...IMPORT_FIELDS, null].map((value) => ({ value, label: labelOf(value) }))}
          value={columns[editing].field}
          onChoose={assign}
          onDismiss={() => setEditing(null)}
        />
      )}
    </>
  );
}
