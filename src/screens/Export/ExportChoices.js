/** @import { CsvDialect, SheetFormat, SheetScope } from '../../../domain/exports/export-schemas.js' */
import { CSV_DIALECTS } from '../../../domain/exports/export-schemas.js';
import { ChoiceList } from '../../components/dialogs/ChoiceDialog';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Section } from '../../components/layout/Section';
import { Segments } from '../../components/controls/Segments';
import { useT } from '../../i18n/translate';

/** @param {{ scopes: SheetScope[], value: SheetScope, onChange: (scope: SheetScope) => void }} props */
export function ScopeChoice({ scopes, value, onChange }) {
  const t = useT();
  return (
    <FieldFrame label={t('finance.export.content')}>
      <Segments
        label={t('finance.export.content')}
        options={scopes.map((scope) => ({ value: scope, label: t(`finance.scope.${scope}`) }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

/** @typedef {{ format: SheetFormat, dialect: CsvDialect }} FileKind */

/**
 * One list offers the workbook and both dialects of CSV.
 * @param {FileKind} kind
 */
export const nameOfKind = ({ format, dialect }) => (format === 'csv' ? dialect : format);

/** @param {{ value: FileKind, onChange: (change: Partial<FileKind>) => void }} props */
export function FormatChoice({ value, onChange }) {
  const t = useT();
  return (
    <FieldFrame label={t('finance.export.format')}>
      <Section>
        <ChoiceList
          label={t('finance.export.format')}
          options={
            /** @type {const} */ (['xlsx', ...CSV_DIALECTS]).map((name) => ({
              value: name,
              label: t(`finance.export.${name}`),
              description: t(`finance.export.${name}Means`),
            }))
          }
          value={nameOfKind(value)}
          onChoose={(name) =>
            onChange(name === 'xlsx' ? { format: name } : { format: 'csv', dialect: name })
          }
        />
      </Section>
    </FieldFrame>
  );
}
